import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReferencePayload } from '@/api/types.gen';
import { createCatalog, type Catalog } from '@/domain/catalog';
import type { Services } from '@/services/types';
import { readReference, writeReference, type StoredReference } from '@/storage/referenceRepository';

export type RefreshStatus = 'idle' | 'pending' | 'current' | 'updated' | 'failed';

export type ReferenceState = StoredReference & {
  catalog: Catalog;
  refreshStatus: RefreshStatus;
  load(): Promise<void>;
  refresh(): Promise<void>;
};

export function createReferenceStore(
  { storage, api, getNow }: Services,
  bundledPayload: ReferencePayload,
): StoreApi<ReferenceState> {
  return createStore<ReferenceState>((set, get) => {
    function setReference(reference: StoredReference): void {
      const isSamePayload = reference.payload === get().payload;
      set({
        ...reference,
        catalog: isSamePayload ? get().catalog : createCatalog(reference.payload),
      });
    }

    async function updateCache(): Promise<RefreshStatus> {
      const currentPayload = get().payload;
      const result = await api.fetchReference(currentPayload.version);
      if (result.status === 'failed') return 'failed';

      const payload = result.status === 'received' ? result.payload : currentPayload;
      if (payload.version < currentPayload.version) return 'failed';

      const fetchedAt = getNow().toISOString();
      await writeReference(storage, payload, fetchedAt);
      setReference({ payload, fetchedAt, isCacheCorrupt: false });
      return payload.version > currentPayload.version ? 'updated' : 'current';
    }

    return {
      payload: bundledPayload,
      catalog: createCatalog(bundledPayload),
      fetchedAt: null,
      isCacheCorrupt: false,
      refreshStatus: 'idle',

      async load() {
        setReference(await readReference(storage, bundledPayload));
      },

      async refresh() {
        if (get().refreshStatus === 'pending') return;
        set({ refreshStatus: 'pending' });
        set({ refreshStatus: await updateCache().catch(() => 'failed' as const) });
      },
    };
  });
}
