import type { StoreApi } from 'zustand/vanilla';

import type { ReferencePayload } from '@/api/types.gen';
import type { Services } from '@/services/types';

import { createDraftStore, type DraftStore } from './draftStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createProjectStore, type ProjectState } from './projectStore';
import { createReferenceStore, type ReferenceState } from './referenceStore';
import bundledReference from '../../assets/reference.json';

export type Stores = {
  reference: StoreApi<ReferenceState>;
  preferences: StoreApi<PreferencesState>;
  projects: StoreApi<ProjectState>;
  drafts: DraftStore;
};

// The server validates this file when it generates it. TypeScript widens JSON literals and tuples.
export const BUNDLED_PAYLOAD = bundledReference as unknown as ReferencePayload;

export function createStores(services: Services): Stores {
  const reference = createReferenceStore(services, BUNDLED_PAYLOAD);
  const preferences = createPreferencesStore(services);
  const drafts = createDraftStore(services);
  const projects = createProjectStore(services, { reference, preferences, drafts });
  return { reference, preferences, projects, drafts };
}

export async function loadStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.preferences.getState().load(),
    stores.reference.getState().load(),
    stores.projects.getState().load(),
    stores.drafts.load(),
  ]);
}
