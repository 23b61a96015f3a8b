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
import {
  readProjects,
  removeProject,
  writeProject,
  type StoredProjects,
} from '@/storage/projectRepository';
import { createTaskQueue } from '@/storage/taskQueue';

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
  // A task reads its documents inside the queue, so that concurrent changes build on each other.
  const enqueue = createTaskQueue();

  return createStore<ProjectState>((set, get) => {
    function findSnapshot(settings: ProjectSettings): ReferenceSnapshot | null {
      return createReferenceSnapshot(reference.getState().catalog, settings);
    }

    function touchDocument({ project, records }: ProjectDocument): ProjectDocument {
      const referenceSnapshot = findSnapshot(project) ?? project.referenceSnapshot;
      const updatedAt = getNow().toISOString();
      return { project: { ...project, referenceSnapshot, updatedAt }, records };
    }

    function updateDocument(
      projectId: string,
      transform: (document: ProjectDocument) => ProjectDocument,
    ): Promise<ProjectDocument> {
      return enqueue(async () => {
        const documents = [...get().documents];
        const index = documents.findIndex(({ project }) => project.id === projectId);
        const storedDocument = documents[index];
        if (storedDocument === undefined) throw new Error(`No project has projectId=${projectId}`);

        const document = transform(storedDocument);
        await writeProject(storage, document);
        documents[index] = document;
        set({ documents });
        return document;
      });
    }

    return {
      documents: [],
      unreadableIds: [],

      async load() {
        set(await readProjects(storage));
      },

      createProject: (settings) =>
        enqueue(async () => {
          const referenceSnapshot = findSnapshot(settings);
          if (referenceSnapshot === null) {
            throw new Error(
              `varietyId=${settings.varietyId} has no standards in regionId=${settings.regionId}`,
            );
          }
          const id = createId();
          const createdAt = getNow().toISOString();
          const project = { ...settings, id, referenceSnapshot, createdAt, updatedAt: createdAt };
          const document = { project, records: [] };
          await writeProject(storage, document);
          set({ documents: [...get().documents, document] });
          return id;
        }),

      async updateProject(projectId, settings) {
        await updateDocument(projectId, ({ project, records }) =>
          touchDocument({ project: { ...project, ...settings }, records }),
        );
      },

      deleteProject: (projectId) =>
        enqueue(async () => {
          // The draft goes first, so that an interruption leaves no draft without a project.
          await drafts.remove(projectId);
          await removeProject(storage, projectId);
          set({ documents: get().documents.filter(({ project }) => project.id !== projectId) });
        }),

      async addRecord(projectId, createRecord) {
        const { records } = await updateDocument(projectId, (storedDocument) => {
          const document = touchDocument(storedDocument);
          const { referenceSnapshot, updatedAt } = document.project;
          const context = {
            document,
            reference: referenceSnapshot,
            id: createId(),
            savedAt: updatedAt,
          };
          return appendRecord(document, createRecord(context));
        });
        // The record is stored. Failing to keep a pre-filled value must not report it as lost.
        await preferences
          .getState()
          .update((current) => applyRecordToPreferences(current, records.at(-1)))
          .catch(() => undefined);
      },

      async deleteRecord(projectId, recordId) {
        await updateDocument(projectId, (document) =>
          touchDocument(removeRecord(document, recordId)),
        );
      },

      restore: (plan) =>
        enqueue(async () => {
          const documentById = new Map(
            get().documents.map((document) => [document.project.id, document]),
          );
          try {
            for (const backup of plan.documents) {
              const stored = documentById.get(backup.project.id);
              const document = stored ? mergeDocuments(stored, backup) : backup;
              await writeProject(storage, document);
              documentById.set(document.project.id, document);
            }
          } finally {
            // One state change, because each one renders every list of projects again.
            set({ documents: [...documentById.values()] });
          }
        }),
    };
  });
}
