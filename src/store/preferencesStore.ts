import { createStore, type StoreApi } from 'zustand/vanilla';

import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { Services } from '@/services/types';
import { readPreferences, writePreferences } from '@/storage/preferencesRepository';
import { createTaskQueue } from '@/storage/taskQueue';

export type PreferencesState = {
  preferences: Preferences;
  load(): Promise<void>;
  update(transform: (preferences: Preferences) => Preferences): Promise<void>;
};

export function createPreferencesStore({ storage }: Services): StoreApi<PreferencesState> {
  const enqueue = createTaskQueue();

  return createStore<PreferencesState>((set, get) => ({
    preferences: DEFAULT_PREFERENCES,

    async load() {
      set({ preferences: await readPreferences(storage) });
    },

    update: (transform) =>
      enqueue(async () => {
        const preferences = transform(get().preferences);
        if (preferences === get().preferences) return;
        await writePreferences(storage, preferences);
        set({ preferences });
      }),
  }));
}
