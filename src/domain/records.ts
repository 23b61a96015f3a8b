import { getMonthDay, type CalendarDate } from './calendarDate';
import type { PlantCount, PlantRange, Verdict } from './emergence';
import type { LocalizedText } from './language';
import type { CropPair, ProfitMode, ProfitResult } from './profit';
import { isInWindow, type Band, type SowingWindow } from './sowingBand';

export const STEPS = ['order', 'sowing', 'emergence', 'profit'] as const;
export type Step = (typeof STEPS)[number];

export type StandardFigures = SowingWindow & PlantRange & { targetSeedsM2: number };

/** What a record was calculated from. History and reports read this, not the reference data. */
export type InputSnapshot = {
  regionId: string;
  regionName: string;
  varietyId: string;
  varietyName: LocalizedText;
  areaHa: number;
  rowSpacingCm: number | null;
  standard: StandardFigures;
  referenceVersion: number;
};

export type RecordBase = {
  id: string;
  projectId: string;
  savedAt: string;
  inputSnapshot: InputSnapshot;
};

export type OrderInputs = {
  band: Band;
  targetSeedsM2: number;
  marginPct: number;
  seedsPerUnit: number;
  unitPrice: number;
};

export type OrderPlan = RecordBase &
  OrderInputs & { step: 'order'; seedsNeeded: number; unitsToOrder: number; totalCost: number };

export type SowingSetup = RecordBase & {
  step: 'sowing';
  sowingDate: CalendarDate;
  band: Band;
  targetSeedsM2: number;
  tgwG: number;
  widthM: number;
  /** For a test by area, the distance that equals `testAreaM2`. */
  testDistanceM: number;
  /** `null` for a test by distance. */
  testAreaM2: number | null;
  targetKgHa: number;
  targetGrams: number;
  measuredGrams: number | null;
  deviationPct: number | null;
  currentSetting: number | null;
};

export type EmergenceInputs = {
  countDate: CalendarDate;
  band: Band;
  counts: PlantCount[];
  rowSpacingCm: number;
};

export type EmergenceCheck = RecordBase &
  EmergenceInputs & {
    step: 'emergence';
    plantsM2: number;
    verdict: Verdict;
    advice: LocalizedText;
    /** The density of the current sowing when the check was saved. */
    sownSeedsM2: number | null;
  };

export type ProfitInputs = CropPair & {
  mode: ProfitMode;
  /** `null` in a region without a line variety. */
  lineVarietyId: string | null;
  lineVarietyName: LocalizedText | null;
};

export type ProfitBalance = RecordBase &
  ProfitInputs &
  ProfitResult & {
    step: 'profit';
    /** The cost per hectare of the current order when the balance was saved. */
    orderCostPerHa: number | null;
  };

export type StepRecord = OrderPlan | SowingSetup | EmergenceCheck | ProfitBalance;
export type RecordOf<S extends Step> = Extract<StepRecord, { step: S }>;

export function isSownInWindow({ sowingDate, inputSnapshot }: SowingSetup): boolean {
  return isInWindow(getMonthDay(sowingDate), inputSnapshot.standard);
}
