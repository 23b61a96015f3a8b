import type { Region } from '@/api/types.gen';

export type Coordinates = { lat: number; lon: number };

/** GeoJSON positions, each `[lon, lat]`; the last repeats the first. */
type Ring = readonly (readonly [number, number])[];

/** Casts a ray eastwards from the point: an odd number of edge crossings means inside. */
function isInRing({ lat, lon }: Coordinates, ring: Ring): boolean {
  let isInside = false;
  let start = ring[0];
  for (const end of ring) {
    if (start !== undefined && start[1] > lat !== end[1] > lat) {
      const crossingLon = start[0] + ((lat - start[1]) * (end[0] - start[0])) / (end[1] - start[1]);
      if (lon < crossingLon) isInside = !isInside;
    }
    start = end;
  }
  return isInside;
}

function isInPolygon(point: Coordinates, [exterior, ...holes]: readonly Ring[]): boolean {
  return (
    exterior !== undefined &&
    isInRing(point, exterior) &&
    !holes.some((hole) => isInRing(point, hole))
  );
}

export function findRegion(point: Coordinates, regions: readonly Region[]): Region | null {
  const region = regions.find(({ boundary }) => {
    const polygons = boundary.type === 'Polygon' ? [boundary.coordinates] : boundary.coordinates;
    return polygons.some((polygon) => isInPolygon(point, polygon));
  });
  return region ?? null;
}
