import type { ReferencePayload, RegionalStandard } from '@/api/types.gen';

import { createCatalog } from './catalog';
import { hasDuplicates } from './collections';
import { BANDS, isInWindow } from './sowingBand';

export function hasEveryBandOnce(standards: readonly Pick<RegionalStandard, 'band'>[]): boolean {
  return standards.length === BANDS.length && !hasDuplicates(standards.map(({ band }) => band));
}

function hasOverlappingWindows(standards: readonly RegionalStandard[]): boolean {
  return standards.some((standard) =>
    standards.some((other) => other !== standard && isInWindow(standard.windowStart, other)),
  );
}

/** Checks the rules between rows, which the generated schema cannot express. */
export function isReferenceConsistent(payload: ReferencePayload): boolean {
  const regionIds = payload.regions.map(({ id }) => id);
  const varietyIds = payload.varieties.map(({ id }) => id);
  const standardGroups = [...createCatalog(payload).standardsByKey.values()];

  return (
    !hasDuplicates(regionIds) &&
    !hasDuplicates(varietyIds) &&
    payload.standards.every(
      (standard) =>
        regionIds.includes(standard.regionId) &&
        varietyIds.includes(standard.varietyId) &&
        standard.minPlantsM2 <= standard.maxPlantsM2,
    ) &&
    standardGroups.every((group) => hasEveryBandOnce(group) && !hasOverlappingWindows(group))
  );
}
