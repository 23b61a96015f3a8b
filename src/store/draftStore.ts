import type { Services } from '@/services/types';
import {
  readDrafts,
  removeDraft,
  writeDraft,
  type EmergenceDraft,
} from '@/storage/draftRepository';
import { createTaskQueue } from '@/storage/taskQueue';

export type { EmergenceDraft };

/** Not a zustand store: a draft is read once when its form opens, and nothing renders from it. */
export type DraftStore = {
  load(): Promise<void>;
  find(projectId: string): EmergenceDraft | undefined;
  save(projectId: string, draft: EmergenceDraft): Promise<void>;
  remove(projectId: string): Promise<void>;
};

export function createDraftStore({ storage }: Services): DraftStore {
  const enqueue = createTaskQueue();
  let draftByProjectId = new Map<string, EmergenceDraft>();

  return {
    async load() {
      draftByProjectId = await readDrafts(storage);
    },

    find: (projectId) => draftByProjectId.get(projectId),

    save: (projectId, draft) =>
      enqueue(async () => {
        await writeDraft(storage, projectId, draft);
        draftByProjectId.set(projectId, draft);
      }),

    remove: (projectId) =>
      enqueue(async () => {
        await removeDraft(storage, projectId);
        draftByProjectId.delete(projectId);
      }),
  };
}
