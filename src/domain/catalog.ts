import type { ReferencePayload, Region, RegionalStandard, Variety } from '@/api/types.gen';

import { groupBy } from './collections';
import { createLocalizedText, type LocalizedText, type Translations } from './language';
import { listRecords, type Project, type ProjectDocument, type ReferenceSnapshot } from './project';

/** The reference payload with an index of its standards. */
export type Catalog = ReferencePayload & { standardsByKey: Map<string, RegionalStandard[]> };

/** The reference data that applies to one project. */
export type ProjectReference = ReferenceSnapshot & { isWithdrawn: boolean };

function getStandardsKey(regionId: string, varietyId: string): string {
  return `${regionId}\n${varietyId}`;
}

export function createCatalog(payload: ReferencePayload): Catalog {
  const standardsByKey = groupBy(payload.standards, (standard) =>
    getStandardsKey(standard.regionId, standard.varietyId),
  );
  return { ...payload, standardsByKey };
}

export function findRegionById(catalog: Catalog, regionId: string): Region | undefined {
  return catalog.regions.find((region) => region.id === regionId);
}

/** Returns the three standards, or none if the variety is not allowed in the region. */
export function listStandards(
  catalog: Catalog,
  regionId: string,
  varietyId: string,
): RegionalStandard[] {
  return catalog.standardsByKey.get(getStandardsKey(regionId, varietyId)) ?? [];
}

export function listVarieties(
  catalog: Catalog,
  regionId: string,
  type: Variety['type'],
): Variety[] {
  return catalog.varieties.filter(
    (variety) => variety.type === type && listStandards(catalog, regionId, variety.id).length > 0,
  );
}

function pickTranslations(translations: Translations, texts: readonly string[]): Translations {
  return Object.fromEntries(
    Object.entries(translations).map(([language, translationByText]) => [
      language,
      Object.fromEntries(
        Object.entries(translationByText).filter(([text]) => texts.includes(text)),
      ),
    ]),
  );
}

/** Returns `null` if `catalog` does not list the hybrid `varietyId` in `regionId`. */
export function createReferenceSnapshot(
  catalog: Catalog,
  { regionId, varietyId }: Pick<Project, 'regionId' | 'varietyId'>,
): ReferenceSnapshot | null {
  const region = findRegionById(catalog, regionId);
  const variety = listVarieties(catalog, regionId, 'hybrid').find(({ id }) => id === varietyId);
  if (region === undefined || variety === undefined) return null;

  const standards = listStandards(catalog, regionId, varietyId);
  const adviceTexts = standards.flatMap((item) => [item.adviceLow, item.adviceOk, item.adviceHigh]);
  const translations = pickTranslations(catalog.translations, [variety.name, ...adviceTexts]);
  return { version: catalog.version, regionName: region.name, variety, standards, translations };
}

/** Falls back on the project's own snapshot when `catalog` no longer lists its variety. */
export function resolveProjectReference(catalog: Catalog, project: Project): ProjectReference {
  const snapshot = createReferenceSnapshot(catalog, project);
  return { ...(snapshot ?? project.referenceSnapshot), isWithdrawn: snapshot === null };
}

export function getVarietyName({ variety, translations }: ReferenceSnapshot): LocalizedText {
  return createLocalizedText(variety.name, translations);
}

/** Falls back on the name in an earlier balance when `catalog` no longer lists `varietyId`. */
export function findLineVarietyName(
  catalog: Catalog,
  document: ProjectDocument,
  varietyId: string | null,
): LocalizedText | null {
  const variety = catalog.varieties.find(({ id }) => id === varietyId);
  if (variety) return createLocalizedText(variety.name, catalog.translations);

  const balance = listRecords(document, 'profit').find((item) => item.lineVarietyId === varietyId);
  return balance?.lineVarietyName ?? null;
}
