import * as z from 'zod';

import type { KeyValueStorage } from '@/services/types';

/** The format version of every stored value and of backup files. See docs/stored-formats.md. */
export const SCHEMA_VERSION = 1;

export const versionedSchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION) });

export function serializeValue(value: object): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, ...value });
}

/** Returns `undefined` for malformed JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns `null` if `text` is malformed, has another `schemaVersion` or fails `schema`. */
export function parseValue<Value>(text: string, schema: z.ZodType<Value>): Value | null {
  const json = parseJson(text);
  if (!versionedSchema.safeParse(json).success) return null;
  return schema.safeParse(json).data ?? null;
}

/** Returns the text of every key that starts with `prefix`, with the rest of that key as `id`. */
export async function readByPrefix(
  storage: KeyValueStorage,
  prefix: string,
): Promise<{ id: string; text: string }[]> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = await storage.multiGet(keys);
  return entries.map(([key, text]) => ({ id: key.slice(prefix.length), text: text ?? '' }));
}
