import * as z from 'zod';

import { BANDS } from '@/domain/sowingBand';
import type { KeyValueStorage } from '@/services/types';

import { DRAFT_KEY_PREFIX } from './keys';
import { parseValue, readByPrefix, serializeValue } from './storedValue';

const draftSchema = z.object({
  countDate: z.iso.date(),
  band: z.enum(BANDS),
  rowSpacingCm: z.string(),
  counts: z.array(z.object({ plants: z.string(), rowLengthM: z.string() })).min(1),
});

/** The unsaved emergence form, as typed. */
export type EmergenceDraft = z.infer<typeof draftSchema>;

/** Returns the readable drafts by project id. */
export async function readDrafts(storage: KeyValueStorage): Promise<Map<string, EmergenceDraft>> {
  const drafts = new Map<string, EmergenceDraft>();
  for (const { id, text } of await readByPrefix(storage, DRAFT_KEY_PREFIX)) {
    const draft = parseValue(text, draftSchema);
    if (draft !== null) drafts.set(id, draft);
  }
  return drafts;
}

export function writeDraft(
  storage: KeyValueStorage,
  projectId: string,
  draft: EmergenceDraft,
): Promise<void> {
  return storage.setItem(DRAFT_KEY_PREFIX + projectId, serializeValue(draft));
}

export function removeDraft(storage: KeyValueStorage, projectId: string): Promise<void> {
  return storage.removeItem(DRAFT_KEY_PREFIX + projectId);
}
