import { createStore, type StoreApi } from 'zustand/vanilla';

import { createReferenceSnapshot } from '@/domain/catalog';
import { applyRecordToPreferences } from '@/domain/preferences';
import {
  appendRecord,
  removeRecord,
  type ProjectDocument,
  type ProjectSettings,
  type ReferenceSnapshot,
} from '@/domain/project';
import type { RecordContext } from '@/domain/recordFactories';
import type { StepRecord } from '@/domain/records';
import { mergeDocuments, type RestorePlan } from '@/domain/restorePlan';
import type { Services } from '@/services/types';
import { createKeyedQueue } from '@/storage/keyedQueue';
import {
  readProjects,
  removeProject,
  writeProject,
  type StoredProjects,
} from '@/storage/projectRepository';

import type { DraftStore } from './draftStore';
import type { PreferencesState } from './preferencesStore';
import type { ReferenceState } from './referenceStore';

export { ProjectTooLargeError } from '@/storage/projectRepository';

/** Each action rejects if its write fails, and changes the state only after the write. */
export type ProjectState = StoredProjects & {
  load(): Promise<void>;
  /** Resolves to the new project's id. */
  createProject(settings: ProjectSettings): Promise<string>;
  updateProject(projectId: string, settings: ProjectSettings): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  addRecord(projectId: string, createRecord: (context: RecordContext) => StepRecord): Promise<void>;
  deleteRecord(projectId: string, recordId: string): Promise<void>;
  /** Stops at the first failed write. The projects written before it stay. */
  restore(plan: RestorePlan): Promise<void>;
};

type Dependencies = {
  reference: StoreApi<ReferenceState>;
  preferences: StoreApi<PreferencesState>;
  drafts: DraftStore;
};

export function findDocument(
  state: StoredProjects,
  projectId: string,
): ProjectDocument | undefined {
  return state.documents.find(({ project }) => project.id === projectId);
}

export function createProjectStore(
  { storage, getNow, createId }: Services,
  { reference, preferences, drafts }: Dependencies,
): StoreApi<ProjectState> {
  // A task reads its document inside the queue, so that concurrent changes build on each other.
  const enqueue = createKeyedQueue();

  return createStore<ProjectState>((set, get) => {
    function getDocument(projectId: string): ProjectDocument {
      const document = findDocument(get(), projectId);
      if (document === undefined) throw new Error(`No project has projectId=${projectId}`);
      return document;
    }

    function findSnapshot(settings: ProjectSettings): ReferenceSnapshot | null {
      return createReferenceSnapshot(reference.getState().catalog, settings);
    }

    function touchDocument({ project, records }: ProjectDocument): ProjectDocument {
      const referenceSnapshot = findSnapshot(project) ?? project.referenceSnapshot;
      const updatedAt = getNow().toISOString();
      return { project: { ...project, referenceSnapshot, updatedAt }, records };
    }

    async function saveDocument(document: ProjectDocument): Promise<void> {
      await writeProject(storage, document);
      const documents = [...get().documents];
      const index = documents.findIndex(({ project }) => project.id === document.project.id);
      documents[index === -1 ? documents.length : index] = document;
      set({ documents });
    }

    return {
      documents: [],
      unreadableIds: [],

      async load() {
        set(await readProjects(storage));
      },

      async createProject(settings) {
        const referenceSnapshot = findSnapshot(settings);
        if (referenceSnapshot === null) {
          throw new Error(
            `varietyId=${settings.varietyId} has no standards in regionId=${settings.regionId}`,
          );
        }
        const id = createId();
        const createdAt = getNow().toISOString();
        const project = { ...settings, id, referenceSnapshot, createdAt, updatedAt: createdAt };
        await saveDocument({ project, records: [] });
        return id;
      },

      updateProject: (projectId, settings) =>
        enqueue(projectId, () => {
          const { project, records } = getDocument(projectId);
          return saveDocument(touchDocument({ project: { ...project, ...settings }, records }));
        }),

      deleteProject: (projectId) =>
        enqueue(projectId, async () => {
          // The draft goes first, so that an interruption leaves no draft without a project.
          await drafts.remove(projectId);
          await removeProject(storage, projectId);
          set({ documents: get().documents.filter(({ project }) => project.id !== projectId) });
        }),

      addRecord: (projectId, createRecord) =>
        enqueue(projectId, async () => {
          const document = touchDocument(getDocument(projectId));
          const { referenceSnapshot, updatedAt } = document.project;
          const record = createRecord({
            document,
            reference: referenceSnapshot,
            id: createId(),
            savedAt: updatedAt,
          });
          await saveDocument(appendRecord(document, record));
          // The record is stored. Failing to keep a pre-filled value must not report it as lost.
          await preferences
            .getState()
            .update((current) => applyRecordToPreferences(current, record))
            .catch(() => undefined);
        }),

      deleteRecord: (projectId, recordId) =>
        enqueue(projectId, () =>
          saveDocument(touchDocument(removeRecord(getDocument(projectId), recordId))),
        ),

      async restore(plan) {
        for (const backup of plan.documents) {
          await enqueue(backup.project.id, () => {
            const stored = findDocument(get(), backup.project.id);
            return saveDocument(stored ? mergeDocuments(stored, backup) : backup);
          });
        }
      },
    };
  });
}
