import type { RegionalStandard, Variety } from '@/api/types.gen';

import type { Translations } from './language';
import type { ProfitMode } from './profit';
import type { ProfitBalance, RecordOf, Step, StepRecord } from './records';

/** Rewritten at each save, and read only when the reference data no longer lists the variety. */
export type ReferenceSnapshot = {
  version: number;
  regionName: string;
  variety: Variety;
  standards: RegionalStandard[];
  translations: Translations;
};

export type ProjectSettings = {
  name: string;
  areaHa: number;
  rowSpacingCm: number | null;
  harvestYear: number;
  regionId: string;
  regionSource: 'gps' | 'manual';
  varietyId: string;
};

export type Project = ProjectSettings & {
  id: string;
  referenceSnapshot: ReferenceSnapshot;
  createdAt: string;
  updatedAt: string;
};

/** The unit of storage: a project and all its records, oldest first. */
export type ProjectDocument = { project: Project; records: StepRecord[] };

export function listRecords<S extends Step>(document: ProjectDocument, step: S): RecordOf<S>[] {
  return document.records.filter((record): record is RecordOf<S> => record.step === step);
}

export function findLatestRecord<S extends Step>(
  document: ProjectDocument,
  step: S,
): RecordOf<S> | undefined {
  return listRecords(document, step).at(-1);
}

export function findLatestBalance(
  document: ProjectDocument,
  mode: ProfitMode,
): ProfitBalance | undefined {
  return listRecords(document, 'profit')
    .filter((balance) => balance.mode === mode)
    .at(-1);
}

/** An emergence check also stores its row spacing on the project. */
export function appendRecord(document: ProjectDocument, record: StepRecord): ProjectDocument {
  const rowSpacingCm =
    record.step === 'emergence' ? record.rowSpacingCm : document.project.rowSpacingCm;
  return { project: { ...document.project, rowSpacingCm }, records: [...document.records, record] };
}

export function removeRecord(document: ProjectDocument, recordId: string): ProjectDocument {
  return { ...document, records: document.records.filter(({ id }) => id !== recordId) };
}

/** Newest harvest year first, and within a year in order of creation. */
export function sortDocuments(documents: readonly ProjectDocument[]): ProjectDocument[] {
  return [...documents].sort(
    ({ project: left }, { project: right }) =>
      right.harvestYear - left.harvestYear ||
      Number(left.createdAt > right.createdAt) - Number(left.createdAt < right.createdAt),
  );
}
