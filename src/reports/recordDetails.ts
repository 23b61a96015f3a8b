// A record as labelled rows, for its history entry and for the PDF.
import { getHectareDenominator } from '@/domain/drill';
import { calculateEstablishmentPct } from '@/domain/emergence';
import { calculateCostPerHa } from '@/domain/order';
import { calculateBreakEvenYieldDelta, type CropInput } from '@/domain/profit';
import {
  isSownInWindow,
  type EmergenceCheck,
  type OrderPlan,
  type ProfitBalance,
  type SowingSetup,
  type StepRecord,
} from '@/domain/records';
import type { Localizer } from '@/i18n/localizer';

import {
  describeCalibration,
  describeUnits,
  formatBreakEven,
  formatDifference,
  formatPlantsM2,
  formatSeedRate,
  formatYieldDelta,
} from './resultText';

export type DetailRow = [label: string, value: string];
export type DetailSection = { title: string; rows: DetailRow[] };

function createSection(title: string, rows: readonly (DetailRow | false)[]): DetailSection {
  return { title, rows: rows.filter((row) => row !== false) };
}

function describeBand(
  { t, dates }: Localizer,
  { inputSnapshot: { standard } }: StepRecord,
): string {
  return `${t(`bands.${standard.band}`)} (${dates.formatWindow(standard)})`;
}

function listOrderSections(localizer: Localizer, order: OrderPlan): DetailSection[] {
  const { t, numbers } = localizer;
  const { areaHa } = order.inputSnapshot;
  return [
    createSection(t('record.inputs'), [
      [t('fields.area'), numbers.formatQuantity(areaHa, 'hectares')],
      [t('sowing.window'), describeBand(localizer, order)],
      [t('fields.density'), numbers.formatQuantity(order.targetSeedsM2, 'seedsM2')],
      [t('fields.margin'), numbers.formatPercent(order.marginPct)],
      [t('fields.unitPrice'), numbers.formatEuros(order.unitPrice)],
    ]),
    createSection(t('record.results'), [
      [t('order.seedsNeeded'), numbers.formatNumber(order.seedsNeeded)],
      [t('order.toOrder'), describeUnits(localizer, order.unitsToOrder, order.seedsPerUnit)],
      [t('order.totalCost'), numbers.formatEuros(order.totalCost)],
      [t('order.perHectare'), numbers.formatEuros(calculateCostPerHa(order.totalCost, areaHa))],
    ]),
  ];
}

function listSowingSections(localizer: Localizer, sowing: SowingSetup): DetailSection[] {
  const { t, numbers, dates } = localizer;
  const { measuredGrams, currentSetting, testAreaM2 } = sowing;
  const calibration =
    measuredGrams !== null && describeCalibration(localizer, { ...sowing, measuredGrams });
  return [
    createSection(t('record.inputs'), [
      [t('fields.sowingDate'), dates.formatDate(sowing.sowingDate)],
      [t('fields.density'), numbers.formatQuantity(sowing.targetSeedsM2, 'seedsM2')],
      [t('fields.tgw'), numbers.formatQuantity(sowing.tgwG, 'grams')],
      [t('fields.width'), numbers.formatQuantity(sowing.widthM, 'metres')],
      testAreaM2 !== null && [t('fields.testArea'), `1/${getHectareDenominator(testAreaM2)} ha`],
      [
        t('fields.testDistance'),
        numbers.formatQuantity(sowing.testDistanceM, 'metres', { decimals: 2 }),
      ],
      measuredGrams !== null && [
        t('fields.measuredGrams'),
        numbers.formatQuantity(measuredGrams, 'grams'),
      ],
      currentSetting !== null && [t('fields.currentSetting'), numbers.formatNumber(currentSetting)],
    ]),
    createSection(t('record.results'), [
      [
        t('sowing.window'),
        isSownInWindow(sowing) ? describeBand(localizer, sowing) : t('sowing.outsideWindow'),
      ],
      [t('sowing.seedRate'), formatSeedRate(localizer, sowing.targetKgHa)],
      [
        t('calibration.targetWeight'),
        numbers.formatQuantity(sowing.targetGrams, 'grams', { decimals: 1 }),
      ],
      [t('calibration.deviation'), calibration ? calibration.verdict : t('calibration.notTested')],
      calibration && [t('calibration.factor'), calibration.factor],
      calibration &&
        calibration.suggestedSetting !== null && [
          t('calibration.suggestedSetting'),
          calibration.suggestedSetting,
        ],
    ]),
  ];
}

function listEmergenceSections(localizer: Localizer, check: EmergenceCheck): DetailSection[] {
  const { t, numbers, dates } = localizer;
  const { sownSeedsM2, plantsM2 } = check;
  return [
    createSection(t('record.inputs'), [
      [t('fields.countDate'), dates.formatDate(check.countDate)],
      [t('fields.rowSpacing'), numbers.formatQuantity(check.rowSpacingCm, 'centimetres')],
      [t('sowing.window'), describeBand(localizer, check)],
      sownSeedsM2 !== null && [
        t('emergence.sownDensity'),
        numbers.formatQuantity(sownSeedsM2, 'seedsM2'),
      ],
    ]),
    createSection(t('record.results'), [
      [t('emergence.stand'), formatPlantsM2(localizer, plantsM2, check.inputSnapshot.standard)],
      [t('emergence.verdict'), t(`emergence.verdictCaptions.${check.verdict}`)],
      sownSeedsM2 !== null && [
        t('emergence.established'),
        numbers.formatPercent(calculateEstablishmentPct(plantsM2, sownSeedsM2), { decimals: 0 }),
      ],
    ]),
    createSection(
      t('emergence.counts'),
      check.counts.map(({ plants, rowLengthM }, index) => [
        t('emergence.countName', { number: index + 1 }),
        t('emergence.plantsOnLength', {
          count: plants,
          length: numbers.formatQuantity(rowLengthM, 'metres'),
        }),
      ]),
    ),
  ];
}

function listCropRows({ t, numbers }: Localizer, crop: CropInput, margin: number): DetailRow[] {
  return [
    [t('fields.grainT'), numbers.formatYield(crop.grainT)],
    [t('fields.grainPrice'), `${numbers.formatEuros(crop.grainPrice)}/t`],
    [t('fields.strawT'), numbers.formatYield(crop.strawT)],
    [t('fields.strawPrice'), `${numbers.formatEuros(crop.strawPrice)}/t`],
    [t('fields.seedCost'), `${numbers.formatEuros(crop.seedCost)}/ha`],
    [t('fields.otherCost'), `${numbers.formatEuros(crop.otherCost)}/ha`],
    [t('profit.margin'), `${numbers.formatEuros(margin)}/ha`],
  ];
}

function listProfitSections(localizer: Localizer, balance: ProfitBalance): DetailSection[] {
  const { t, numbers, translate } = localizer;
  const { lineVarietyName, inputSnapshot } = balance;
  const area = numbers.formatQuantity(inputSnapshot.areaHa, 'hectares');
  return [
    createSection(
      `${t('profit.hybrid')} · ${translate(inputSnapshot.varietyName)}`,
      listCropRows(localizer, balance.hybrid, balance.marginHybrid),
    ),
    createSection(
      lineVarietyName ? `${t('profit.line')} · ${translate(lineVarietyName)}` : t('profit.line'),
      listCropRows(localizer, balance.line, balance.marginLine),
    ),
    createSection(t('record.results'), [
      [t('profit.differencePerHa'), formatDifference(localizer, balance.diffHa)],
      [t('profit.onArea', { area }), formatDifference(localizer, balance.diffFarm)],
      [t('profit.breakEvenLong'), formatBreakEven(localizer, balance.breakEvenT)],
      [
        t('profit.paysFromLong'),
        formatYieldDelta(localizer, calculateBreakEvenYieldDelta(balance)),
      ],
    ]),
  ];
}

export function listRecordSections(localizer: Localizer, record: StepRecord): DetailSection[] {
  switch (record.step) {
    case 'order':
      return listOrderSections(localizer, record);
    case 'sowing':
      return listSowingSections(localizer, record);
    case 'emergence':
      return listEmergenceSections(localizer, record);
    case 'profit':
      return listProfitSections(localizer, record);
  }
}

export function describeRecordOrigin(
  { t, dates, translate }: Localizer,
  record: StepRecord,
): string {
  const { varietyName, regionName, referenceVersion } = record.inputSnapshot;
  return t('record.origin', {
    date: dates.formatDate(record.savedAt),
    variety: translate(varietyName),
    region: regionName,
    version: referenceVersion,
  });
}
