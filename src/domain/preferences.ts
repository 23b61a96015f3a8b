import type { Language } from './language';
import type { OrderPlan, SowingSetup, StepRecord } from './records';

export type Preferences = {
  /** `null` follows the device. */
  language: Language | null;
  drill: Pick<SowingSetup, 'widthM' | 'testDistanceM' | 'testAreaM2'> | null;
  quoteByVarietyId: Record<string, Pick<OrderPlan, 'seedsPerUnit' | 'unitPrice'>>;
};

export const DEFAULT_PREFERENCES: Preferences = {
  language: null,
  drill: null,
  quoteByVarietyId: {},
};

/** Keeps the inputs of `record` that the next project will probably share. */
export function applyRecordToPreferences(
  preferences: Preferences,
  record: StepRecord | undefined,
): Preferences {
  if (record?.step === 'sowing') {
    const { widthM, testDistanceM, testAreaM2 } = record;
    return { ...preferences, drill: { widthM, testDistanceM, testAreaM2 } };
  }
  if (record?.step === 'order') {
    const { seedsPerUnit, unitPrice, inputSnapshot } = record;
    const quoteByVarietyId = {
      ...preferences.quoteByVarietyId,
      [inputSnapshot.varietyId]: { seedsPerUnit, unitPrice },
    };
    return { ...preferences, quoteByVarietyId };
  }
  return preferences;
}
