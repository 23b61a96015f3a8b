import { createLocalizer } from '@/i18n/localizer';
import {
  describeCalibration,
  formatBreakEven,
  formatDifference,
  formatPlantsM2,
} from '@/reports/resultText';

const localizer = createLocalizer('en');

function describeWeight(measuredGrams: number) {
  return describeCalibration(localizer, {
    targetGrams: 10_000,
    measuredGrams,
    currentSetting: null,
  });
}

test.each([
  [10_502, '+5.02%: too much seed'],
  [9_500, '−5%: within tolerance'],
  [10_000, '0%: within tolerance'],
  [9_000, '−10%: too little seed'],
])('%d g against 10,000 g reads "%s"', (measuredGrams, expectedVerdict) => {
  expect(describeWeight(measuredGrams).verdict).toBe(expectedVerdict);
});

test.each([
  [15_000, false],
  [15_001, true],
  [10, true],
])('%d g against 10,000 g mentions the tare: %s', (measuredGrams, isMentioned) => {
  expect(describeWeight(measuredGrams).advice.includes('check the unit and the tare')).toBe(
    isMentioned,
  );
});

test.each([
  [89.6, '89.6'],
  [90.4, '90'],
  [145.04, '145.04'],
])('%d plants/m² against 90–145 is shown as %s', (plantsM2, expectedText) => {
  expect(formatPlantsM2(localizer, plantsM2, { minPlantsM2: 90, maxPlantsM2: 145 })).toBe(
    `${expectedText}\u00A0plants/m²`,
  );
});

test('a loss under a cent is not shown as 0', () => {
  expect(formatDifference(localizer, -0.004)).toBe('−€0.004');
});

test('a small break-even is not shown as 0', () => {
  expect(formatBreakEven(localizer, 0.002)).toBe('0.002\u00A0t/ha');
});
