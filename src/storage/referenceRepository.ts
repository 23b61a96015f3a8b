import * as z from 'zod';

import type { ReferencePayload } from '@/api/types.gen';
import { zReferencePayload } from '@/api/zod.gen';
import { isReferenceConsistent } from '@/domain/referenceIntegrity';
import type { KeyValueStorage } from '@/services/types';

import { REFERENCE_KEY } from './keys';
import { parseValue, serializeValue } from './storedValue';

const cacheSchema = z.object({
  meta: z.object({ version: z.int(), fetchedAt: z.iso.datetime() }),
  payload: z.unknown(),
});

const payloadSchema = zReferencePayload.refine(isReferenceConsistent);

export type StoredReference = {
  payload: ReferencePayload;
  /** `null` until a refresh has confirmed or replaced the bundled payload. */
  fetchedAt: string | null;
  isCacheCorrupt: boolean;
};

/** Returns the higher version of the cache and `bundledPayload`, which is not validated again. */
export async function readReference(
  storage: KeyValueStorage,
  bundledPayload: ReferencePayload,
): Promise<StoredReference> {
  const bundled = { payload: bundledPayload, fetchedAt: null, isCacheCorrupt: false };
  const text = await storage.getItem(REFERENCE_KEY);
  if (text === null) return bundled;

  const cache = parseValue(text, cacheSchema);
  if (cache === null) return { ...bundled, isCacheCorrupt: true };

  const { version, fetchedAt } = cache.meta;
  if (version < bundledPayload.version) return bundled;
  if (version === bundledPayload.version) return { ...bundled, fetchedAt };

  const payload = payloadSchema.safeParse(cache.payload).data;
  if (payload === undefined) return { ...bundled, isCacheCorrupt: true };
  return { payload, fetchedAt, isCacheCorrupt: false };
}

export function writeReference(
  storage: KeyValueStorage,
  payload: ReferencePayload,
  fetchedAt: string,
): Promise<void> {
  const meta = { version: payload.version, fetchedAt };
  return storage.setItem(REFERENCE_KEY, serializeValue({ meta, payload }));
}
