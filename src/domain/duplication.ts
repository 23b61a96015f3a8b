import { createReferenceSnapshot, findRegionById, type Catalog } from './catalog';
import type { Project, ProjectSettings } from './project';

export type DuplicateTarget = 'sameSeason' | 'nextSeason';

/**
 * Returns the settings that a copy of `project` starts with. Left empty for the user to fill in are
 * the name of a second plot in the same season, and a region or variety that is no longer listed.
 */
export function duplicateSettings(
  catalog: Catalog,
  project: Project,
  target: DuplicateTarget,
): ProjectSettings {
  const isNextSeason = target === 'nextSeason';
  return {
    name: isNextSeason ? project.name : '',
    harvestYear: project.harvestYear + (isNextSeason ? 1 : 0),
    areaHa: project.areaHa,
    rowSpacingCm: project.rowSpacingCm,
    regionId: findRegionById(catalog, project.regionId)?.id ?? '',
    regionSource: 'manual',
    varietyId: createReferenceSnapshot(catalog, project)?.variety.id ?? '',
  };
}
