import { screen } from '@testing-library/react-native';

import { colors } from '@/constants/theme';

import {
  fill,
  getControl,
  getField,
  openStep,
  press,
  readStoredRecords,
} from '../support/appDriver';
import { buildBalance, buildDocument, buildOrder, HYBRID } from '../support/builders';

const BALANCED_DOCUMENT = buildDocument({}, buildBalance());

test('the seed costs start from the order and from a line variety', async () => {
  await openStep(buildDocument({ areaHa: 24.5 }, buildOrder({ marginPct: 3 })), 'Profitability');

  expect(getField('Hybrid: Seed cost')).toHaveDisplayValue('161.63');
  expect(getField('Line: Seed cost')).toHaveDisplayValue('86.40');
});

test('choosing a line variety fills in its seed cost', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');

  await press('Line variety', 'KWS Extase');

  expect(getField('Line: Seed cost')).toHaveDisplayValue('86.40');
  expect(getControl('Line variety: KWS Extase')).toBeOnTheScreen();
});

test('a pre-filled cost that is out of range is marked at once', async () => {
  await openStep(buildDocument({ areaHa: 0.1 }, buildOrder({ unitPrice: 300 })), 'Profitability');

  expect(screen.getByText('Hybrid – Enter 0 to 2,000 €/ha')).toBeOnTheScreen();
});

test('a price is copied to the other column while it is typed', async () => {
  await openStep(buildDocument(), 'Profitability');

  await fill({ 'Hybrid: Grain price': '1' });
  await fill({ 'Hybrid: Grain price': '190' });

  expect(getField('Line: Grain price')).toHaveDisplayValue('190');
});

test('a price that the user has edited is not overwritten', async () => {
  await openStep(buildDocument(), 'Profitability');

  await fill({ 'Hybrid: Grain price': '190', 'Line: Grain price': '180' });
  await fill({ 'Hybrid: Grain price': '195' });

  expect(getField('Line: Grain price')).toHaveDisplayValue('180');
});

test('a yield of 92 is explained as quintals', async () => {
  await openStep(buildDocument(), 'Profitability');

  await fill({ 'Hybrid: Grain yield': '92' });

  expect(screen.getByText(/Enter 0 to 20 t\/ha\. 92 q\/ha is 9\.2 t\/ha/)).toBeOnTheScreen();
});

test('the sign button makes other costs negative', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');
  await fill({ 'Hybrid: Other costs': '15' });

  await press('Hybrid: Other costs, change the sign');

  expect(screen.getByLabelText('Hybrid margin: €1,565')).toBeOnTheScreen();
});

test('a loss is coloured as a loss', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');

  expect(screen.getByText('−€70/ha')).toHaveStyle({ color: colors.error });
});

test('a tie has no sign', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');

  await fill({ 'Hybrid: Seed cost': '180' });

  expect(screen.getByLabelText('Both earn the same: €0 per ha')).toBeOnTheScreen();
});

test('a hybrid grain price of 0 shows a dash as the break-even', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');

  await fill({ 'Hybrid: Grain price': '0' });

  expect(screen.getByLabelText('Break-even: –')).toBeOnTheScreen();
});

test('the what-if grid marks the user’s own case among 15', async () => {
  await openStep(BALANCED_DOCUMENT, 'Profitability');

  expect(screen.getAllByLabelText(/t\/ha at €\d+\/t/)).toHaveLength(15);
  expect(screen.getByLabelText('Your case, +0.5 t/ha at €200/t: −€70 per ha')).toBeOnTheScreen();
});

test('recalculating after a newer order takes its cost', async () => {
  const document = buildDocument({}, buildOrder(), buildBalance(), buildOrder({ unitPrice: 70 }));

  await openStep(document, 'Profitability, Out of date');

  expect(getField('Hybrid: Seed cost')).toHaveDisplayValue('182');
});

describe('the harvest mode', () => {
  test('starts from the forecast as it is typed', async () => {
    await openStep(BALANCED_DOCUMENT, 'Profitability');
    await press('Harvest', 'Forecast');
    await fill({ 'Hybrid: Grain yield': '9.4' });

    await press('Harvest');

    expect(getField('Hybrid: Grain yield')).toHaveDisplayValue('9.4');
  });

  test('keeps its own changes across a switch', async () => {
    await openStep(BALANCED_DOCUMENT, 'Profitability');
    await press('Harvest');
    await fill({ 'Hybrid: Grain yield': '10' });

    await press('Forecast');
    expect(getField('Hybrid: Grain yield')).toHaveDisplayValue('9');
    await press('Harvest');

    expect(getField('Hybrid: Grain yield')).toHaveDisplayValue('10');
  });

  test('saves a record of its own', async () => {
    const services = await openStep(BALANCED_DOCUMENT, 'Profitability');

    await press('Harvest');
    await fill({ 'Hybrid: Grain yield': '10' });
    await press('Save');

    expect(await readStoredRecords(services)).toMatchObject([
      { mode: 'forecast', diffHa: -70 },
      { mode: 'harvest', diffHa: 130 },
    ]);
  });

  test('returns to an unsaved forecast after saving', async () => {
    await openStep(BALANCED_DOCUMENT, 'Profitability');
    await fill({ 'Hybrid: Grain yield': '9.4' });

    await press('Harvest', 'Save');

    expect(screen.getByText(/Your changes to the forecast are not saved yet/)).toBeOnTheScreen();
    expect(getField('Hybrid: Grain yield')).toHaveDisplayValue('9.4');
  });

  test('leaves once both modes are saved', async () => {
    await openStep(BALANCED_DOCUMENT, 'Profitability');
    await fill({ 'Hybrid: Grain yield': '9.4' });
    await press('Harvest');
    await fill({ 'Hybrid: Grain yield': '10' });

    await press('Save', 'Save');

    expect(getControl('Profitability, Done')).toBeOnTheScreen();
  });

  test('is shown beside the forecast', async () => {
    const harvest = buildBalance({ mode: 'harvest', hybrid: { ...HYBRID, grainT: 10 } });

    await openStep(buildDocument({}, buildBalance(), harvest), 'Profitability');

    expect(screen.getByLabelText('Forecast, Difference/ha: −€70')).toBeOnTheScreen();
    expect(screen.getByLabelText('Harvest, Difference/ha: +€130')).toBeOnTheScreen();
  });
});
