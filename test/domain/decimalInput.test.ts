import * as fc from 'fast-check';

import { parseDecimalInput, toggleSign } from '@/domain/decimalInput';
import { LIMITS } from '@/domain/limits';
import { createLocalizer } from '@/i18n/localizer';

describe.each(['.', ','] as const)('with the decimal separator "%s"', (separator) => {
  test.each([
    ['12,5', 'areaHa', 12.5],
    ['12.5', 'areaHa', 12.5],
    [' 12,50 ', 'areaHa', 12.5],
    ['2 400', 'measuredGrams', 2400],
    ['2\u202F400', 'measuredGrams', 2400],
    ['2,400', 'measuredGrams', 2400],
    ['2.400', 'measuredGrams', 2400],
    ['1.250,5', 'areaHa', 1250.5],
    ['1,250.5', 'areaHa', 1250.5],
    ['1.000.000', 'seedsPerUnit', 1_000_000],
    ['1,250', 'plants', 1250],
    ['0', 'plants', 0],
    ['12,', 'otherCost', 12],
    [',5', 'otherCost', 0.5],
    ['+15', 'otherCost', 15],
    ['−15', 'otherCost', -15],
    ['-0', 'otherCost', 0],
  ] as const)('"%s" as %s is %d', (text, quantity, value) => {
    expect(parseDecimalInput(text, LIMITS[quantity], separator)).toEqual({ value });
  });

  test.each([
    ['', 'plants', 'empty'],
    ['  ', 'plants', 'empty'],
    ['12abc', 'areaHa', 'notANumber'],
    ['1e3', 'areaHa', 'notANumber'],
    ['12,,5', 'areaHa', 'notANumber'],
    ['12 5', 'areaHa', 'notANumber'],
    ['0 050', 'areaHa', 'notANumber'],
    [',', 'otherCost', 'notANumber'],
    ['-', 'otherCost', 'notANumber'],
    ['0,050', 'areaHa', 'outOfRange'],
    ['14,5', 'plants', 'notAnInteger'],
    ['92', 'yieldTHa', 'outOfRange'],
  ] as const)('"%s" as %s is the error %s', (text, quantity, error) => {
    expect(parseDecimalInput(text, LIMITS[quantity], separator)).toEqual({ error });
  });
});

test('"1,250" ha is 1.25 where the comma is the decimal separator', () => {
  expect(parseDecimalInput('1,250', LIMITS.areaHa, ',')).toEqual({ value: 1.25 });
});

test('"1,250" ha is ambiguous where the point is the decimal separator', () => {
  expect(parseDecimalInput('1,250', LIMITS.areaHa, '.')).toEqual({
    error: 'ambiguous',
    candidates: [1.25, 1250],
  });
});

test.each(['en', 'fr', 'de'] as const)('a pre-filled decimal parses back in %s', (language) => {
  const { numbers } = createLocalizer(language);
  const amounts = fc
    .integer({ min: -2_000_000, max: 2_000_000 })
    .map((thousandths) => thousandths / 1000);

  fc.assert(
    fc.property(amounts, (value) => {
      expect(
        parseDecimalInput(
          numbers.formatEuroInput(value),
          LIMITS.otherCost,
          numbers.decimalSeparator,
        ),
      ).toEqual({ value });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  ['15', '-15'],
  ['-15', '15'],
  ['−15', '15'],
  ['+15', '-15'],
  ['', '-'],
])('toggleSign turns "%s" into "%s"', (text, expectedText) => {
  expect(toggleSign(text)).toBe(expectedText);
});
