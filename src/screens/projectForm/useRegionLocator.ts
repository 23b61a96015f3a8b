import { useEffect, useEffectEvent, useState } from 'react';

import type { Region } from '@/api/types.gen';
import { findRegion } from '@/domain/region';
import { LocationError, type LocationFailure } from '@/services/locationError';
import type { LocationService } from '@/services/types';
import { useCatalog, useServices } from '@/store/context';

export type LocatorFailure = LocationFailure | 'outsideRegions' | 'unavailable';
export type LocatorResult = { regionId: string } | { failure: LocatorFailure };

/** The only function that sees the coordinates. They do not leave it. */
async function locateRegion(
  location: LocationService,
  regions: readonly Region[],
): Promise<LocatorResult> {
  try {
    const region = findRegion(await location.locate(), regions);
    return region ? { regionId: region.id } : { failure: 'outsideRegions' };
  } catch (error) {
    return { failure: error instanceof LocationError ? error.reason : 'unavailable' };
  }
}

type RegionLocator = { isLocating: boolean; start(): void; cancel(): void };

/** A position that arrives after `cancel` or after unmounting does not reach `onResult`. */
export function useRegionLocator(onResult: (result: LocatorResult) => void): RegionLocator {
  const { location } = useServices();
  const { regions } = useCatalog();
  const [isLocating, setIsLocating] = useState(false);
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (!isLocating) return undefined;

    let isCancelled = false;
    void locateRegion(location, regions).then((result) => {
      if (isCancelled) return;
      setIsLocating(false);
      handleResult(result);
    });
    return () => {
      isCancelled = true;
    };
  }, [isLocating, location, regions]);

  return { isLocating, start: () => setIsLocating(true), cancel: () => setIsLocating(false) };
}
