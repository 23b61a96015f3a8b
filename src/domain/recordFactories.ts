import type { RegionalStandard } from '@/api/types.gen';

import type { CalendarDate } from './calendarDate';
import { getVarietyName } from './catalog';
import {
  calculateCalibration,
  calculateDrillRate,
  calculateDrillRateByArea,
  calculateTestDistance,
  type CalibrationTest,
} from './drill';
import { calculateEmergence, type Verdict } from './emergence';
import { createLocalizedText, type LocalizedText } from './language';
import { calculateOrder } from './order';
import { calculateProfit } from './profit';
import type { ProjectDocument, ReferenceSnapshot } from './project';
import type {
  EmergenceCheck,
  EmergenceInputs,
  OrderInputs,
  OrderPlan,
  ProfitBalance,
  ProfitInputs,
  RecordBase,
  SowingSetup,
} from './records';
import { findStandardByDate, getStandardByBand, type Band } from './sowingBand';
import { findCurrentRecord, findOrderCostPerHa, getOrderBand } from './staleness';

export type RecordContext = {
  document: ProjectDocument;
  reference: ReferenceSnapshot;
  id: string;
  savedAt: string;
};

export type SowingInputs = {
  sowingDate: CalendarDate;
  targetSeedsM2: number;
  tgwG: number;
  widthM: number;
  test: CalibrationTest;
  measuredGrams: number | null;
  currentSetting: number | null;
};

function createRecordBase(
  { document: { project }, reference, id, savedAt }: RecordContext,
  band: Band,
  rowSpacingCm = project.rowSpacingCm,
): RecordBase {
  const { windowStart, windowEnd, targetSeedsM2, minPlantsM2, maxPlantsM2 } = getStandardByBand(
    band,
    reference.standards,
  );
  return {
    id,
    projectId: project.id,
    savedAt,
    inputSnapshot: {
      regionId: project.regionId,
      regionName: reference.regionName,
      varietyId: project.varietyId,
      varietyName: getVarietyName(reference),
      areaHa: project.areaHa,
      rowSpacingCm,
      standard: { band, windowStart, windowEnd, targetSeedsM2, minPlantsM2, maxPlantsM2 },
      referenceVersion: reference.version,
    },
  };
}

export function createOrderPlan(inputs: OrderInputs, context: RecordContext): OrderPlan {
  return {
    step: 'order',
    ...createRecordBase(context, inputs.band),
    ...inputs,
    ...calculateOrder({ ...inputs, areaHa: context.document.project.areaHa }),
  };
}

export function calculateCalibrationTarget({
  test,
  ...drill
}: Pick<SowingInputs, 'targetSeedsM2' | 'tgwG' | 'widthM' | 'test'>): Pick<
  SowingSetup,
  'testDistanceM' | 'testAreaM2' | 'targetKgHa' | 'targetGrams'
> {
  if (test.method === 'distance') {
    const testDistanceM = test.distanceM;
    return { testDistanceM, testAreaM2: null, ...calculateDrillRate({ ...drill, testDistanceM }) };
  }
  return {
    testDistanceM: calculateTestDistance(test.areaM2, drill.widthM),
    testAreaM2: test.areaM2,
    ...calculateDrillRateByArea({ ...drill, testAreaM2: test.areaM2 }),
  };
}

export function createSowingSetup(inputs: SowingInputs, context: RecordContext): SowingSetup {
  const { sowingDate, targetSeedsM2, tgwG, widthM, measuredGrams, currentSetting } = inputs;
  const { band } = findStandardByDate(sowingDate, context.reference.standards).standard;
  const target = calculateCalibrationTarget(inputs);
  const calibration =
    measuredGrams === null ? null : calculateCalibration({ ...target, measuredGrams });

  return {
    step: 'sowing',
    ...createRecordBase(context, band),
    sowingDate,
    band,
    targetSeedsM2,
    tgwG,
    widthM,
    ...target,
    measuredGrams,
    deviationPct: calibration?.deviationPct ?? null,
    currentSetting,
  };
}

export function getAdvice(
  reference: ReferenceSnapshot,
  standard: RegionalStandard,
  verdict: Verdict,
): LocalizedText {
  const advice = { low: standard.adviceLow, ok: standard.adviceOk, high: standard.adviceHigh };
  return createLocalizedText(advice[verdict], reference.translations);
}

export function createEmergenceCheck(
  inputs: EmergenceInputs,
  context: RecordContext,
): EmergenceCheck {
  const standard = getStandardByBand(inputs.band, context.reference.standards);
  const result = calculateEmergence({ ...standard, ...inputs });
  return {
    step: 'emergence',
    ...createRecordBase(context, inputs.band, inputs.rowSpacingCm),
    ...inputs,
    ...result,
    advice: getAdvice(context.reference, standard, result.verdict),
    sownSeedsM2: findCurrentRecord(context.document, 'sowing')?.targetSeedsM2 ?? null,
  };
}

export function createProfitBalance(inputs: ProfitInputs, context: RecordContext): ProfitBalance {
  const { document } = context;
  return {
    step: 'profit',
    ...createRecordBase(context, getOrderBand(document)),
    ...inputs,
    ...calculateProfit({ ...inputs, areaHa: document.project.areaHa }),
    orderCostPerHa: findOrderCostPerHa(document),
  };
}
