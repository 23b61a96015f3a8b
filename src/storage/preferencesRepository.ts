import * as z from 'zod';

import { LANGUAGES } from '@/domain/language';
import { DEFAULT_PREFERENCES, type Preferences } from '@/domain/preferences';
import type { KeyValueStorage } from '@/services/types';

import { PREFERENCES_KEY } from './keys';
import { drillSchema } from './projectSchema';
import { parseValue, serializeValue } from './storedValue';

const preferencesSchema: z.ZodType<Preferences> = z.object({
  language: z.enum(LANGUAGES).nullable(),
  drill: drillSchema.nullable(),
  quoteByVarietyId: z.record(
    z.string(),
    z.object({ seedsPerUnit: z.number(), unitPrice: z.number() }),
  ),
});

export async function readPreferences(storage: KeyValueStorage): Promise<Preferences> {
  const text = await storage.getItem(PREFERENCES_KEY);
  return parseValue(text ?? '', preferencesSchema) ?? DEFAULT_PREFERENCES;
}

export function writePreferences(
  storage: KeyValueStorage,
  preferences: Preferences,
): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, serializeValue(preferences));
}
