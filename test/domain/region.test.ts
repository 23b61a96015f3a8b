import type { Region } from '@/api/types.gen';
import { findRegion } from '@/domain/region';

import { CATALOG } from '../support/builders';

test.each([
  ['Amiens', 49.894, 2.296, 'FR-HDF'],
  ['Rennes, west of Greenwich', 48.117, -1.678, 'FR-BRE'],
  ['Berlin, a hole in Brandenburg', 52.52, 13.405, 'DE-BE'],
  ['Cottbus', 51.756, 14.333, 'DE-BB'],
  ['Rügen, a second polygon', 54.417, 13.433, 'DE-MV'],
  ['Madrid', 40.417, -3.704, undefined],
  ['the North Sea', 55, 4, undefined],
])('%s (%d, %d) is in %s', (_name, lat, lon, expectedId) => {
  expect(findRegion({ lat, lon }, CATALOG.regions)?.id).toBe(expectedId);
});

test('every region contains its centroid', () => {
  expect(CATALOG.regions.map(({ centroid }) => findRegion(centroid, CATALOG.regions)?.id)).toEqual(
    CATALOG.regions.map(({ id }) => id),
  );
});

test.each([
  [0, true],
  [-2, false],
])('a ray through a vertex from lon=%d gives isInside=%s', (lon, isInside) => {
  const diamond: Region = {
    ...CATALOG.regions[0]!,
    boundary: {
      type: 'Polygon',
      coordinates: [
        [
          [0, 1],
          [1, 0],
          [0, -1],
          [-1, 0],
          [0, 1],
        ],
      ],
    },
  };

  expect(findRegion({ lat: 0, lon }, [diamond]) !== null).toBe(isInside);
});
