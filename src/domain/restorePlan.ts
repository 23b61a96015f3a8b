import type { ProjectDocument } from './project';
import type { StepRecord } from './records';

export type RestorePlan = {
  /** The backup's documents that add a project or a record. */
  documents: ProjectDocument[];
  projectCount: number;
  recordCount: number;
};

function listMissingRecords(stored: ProjectDocument, backup: ProjectDocument): StepRecord[] {
  const storedIds = new Set(stored.records.map(({ id }) => id));
  return backup.records.filter(({ id }) => !storedIds.has(id));
}

/** Inserts the records that `stored` lacks by `savedAt`, keeping its settings and record order. */
export function mergeDocuments(stored: ProjectDocument, backup: ProjectDocument): ProjectDocument {
  const records = [...stored.records];
  for (const record of listMissingRecords(stored, backup)) {
    const laterIndex = records.findIndex(({ savedAt }) => savedAt > record.savedAt);
    records.splice(laterIndex === -1 ? records.length : laterIndex, 0, record);
  }
  return { project: stored.project, records };
}

/**
 * An unreadable project keeps its storage key, so its backup is restored under another id. That
 * id is derived from the original, which makes a second restore find it.
 */
function assignAvailableId(
  document: ProjectDocument,
  unreadableIds: readonly string[],
): ProjectDocument {
  if (!unreadableIds.includes(document.project.id)) return document;

  const id = `${document.project.id}-restored`;
  const records = document.records.map((record) => ({ ...record, projectId: id }));
  return assignAvailableId({ project: { ...document.project, id }, records }, unreadableIds);
}

export function createRestorePlan(
  backupDocuments: readonly ProjectDocument[],
  storedDocuments: readonly ProjectDocument[],
  unreadableIds: readonly string[],
): RestorePlan {
  const storedById = new Map(storedDocuments.map((document) => [document.project.id, document]));
  const plan: RestorePlan = { documents: [], projectCount: 0, recordCount: 0 };

  for (const backupDocument of backupDocuments) {
    const document = assignAvailableId(backupDocument, unreadableIds);
    const stored = storedById.get(document.project.id);
    const missingRecords = stored ? listMissingRecords(stored, document) : document.records;
    if (stored && missingRecords.length === 0) continue;

    plan.documents.push(document);
    plan.projectCount += stored ? 0 : 1;
    plan.recordCount += missingRecords.length;
  }
  return plan;
}
