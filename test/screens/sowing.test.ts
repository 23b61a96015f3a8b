import { screen } from '@testing-library/react-native';

import { createSampleForecast } from '../../dev/servers/sampleWeather';
import {
  createServices,
  fill,
  getControl,
  getField,
  launchApp,
  openStep,
  press,
  readStoredRecords,
} from '../support/appDriver';
import { buildDocument, buildOrder, buildSowing } from '../support/builders';

describe('the date', () => {
  test('in another band resets the density', async () => {
    await openStep(buildDocument({}, buildOrder({ targetSeedsM2: 140 })), 'Sowing');

    await press('Sowing date', '28 October 2026');

    expect(getField('Density')).toHaveDisplayValue('150');
  });

  test('in the same band keeps an edited density', async () => {
    await openStep(buildDocument(), 'Sowing');
    await fill({ Density: '142' });

    await press('Sowing date', '20 October 2026');

    expect(getField('Density')).toHaveDisplayValue('142');
  });

  test('outside every window gets a warning and the nearest density', async () => {
    await openStep(buildDocument(), 'Sowing');

    await press('Sowing date', 'Next month', '20 November 2026');

    expect(screen.getByText(/outside recommended window/)).toBeOnTheScreen();
    expect(getField('Density')).toHaveDisplayValue('150');
  });

  test('outside the season gets a warning', async () => {
    await openStep(buildDocument({}, buildSowing({ sowingDate: '2025-10-14' })), 'Sowing');

    expect(screen.getByText(/not in the season of harvest 2027/)).toBeOnTheScreen();
  });

  test('is stored as the day that was picked', async () => {
    const services = await openStep(buildDocument(), 'Sowing');
    await fill({ 'Drill width': '3' });

    await press('Sowing date', '21 October 2026', 'Save');

    expect(await readStoredRecords(services)).toMatchObject([
      { sowingDate: '2026-10-21', measuredGrams: null },
    ]);
  });
});

describe('the calibration', () => {
  async function fillAreaTest() {
    await press('By area', '1/40 ha');
    await fill({ Density: '150', 'Grain weight (TGW)': '46', 'Drill width': '3' });
  }

  test('by area gives the weight and the equivalent distance', async () => {
    await openStep(buildDocument(), 'Sowing');

    await fillAreaTest();

    expect(screen.getByText('1,725 g')).toBeOnTheScreen();
    expect(screen.getByLabelText('Equals a distance of: 83.33 m')).toBeOnTheScreen();
  });

  test('suggests a setting and another test', async () => {
    await openStep(buildDocument(), 'Sowing');
    await fillAreaTest();

    await fill({ 'Weight collected': '1840', 'Current setting': '40' });

    expect(screen.getByText(/Try 37\.5 and test again/)).toBeOnTheScreen();
  });

  test('by area saves although the hidden distance is invalid', async () => {
    const services = await openStep(buildDocument(), 'Sowing');
    await fill({ 'Test distance': '' });
    await fillAreaTest();

    await press('Save');

    expect(await readStoredRecords(services)).toMatchObject([
      { testAreaM2: 250, targetGrams: 1725 },
    ]);
  });

  test('lists the steps of its method', async () => {
    await openStep(buildDocument(), 'Sowing');

    await press('By area', 'How to run the test');

    expect(screen.getByText(/Turn the crank/)).toBeOnTheScreen();
  });

  test('starts with the drill of the previous plot', async () => {
    await launchApp(buildDocument(), buildDocument({ name: 'Mill Field' }));
    await press('Long Meadow', 'Sowing', 'By area', '1/20 ha');
    await fill({ 'Drill width': '2,5' });

    await press('Save', 'Back', 'Mill Field', 'Sowing');

    expect(getField('Drill width')).toHaveDisplayValue('2.5');
    expect(getControl('1/20 ha')).toBeChecked();
  });
});

test('the seed rate includes the seeds per metre of row', async () => {
  await openStep(buildDocument(), 'Sowing');

  expect(screen.getByLabelText('Per metre of row: 16.3 seeds')).toBeOnTheScreen();
});

test('a density above the order warns of the missing units', async () => {
  await openStep(
    buildDocument({ areaHa: 42.3 }, buildOrder({ targetSeedsM2: 150, marginPct: 3 })),
    'Sowing',
  );

  await fill({ Density: '190' });

  expect(screen.getByText('30 units short')).toBeOnTheScreen();
  expect(screen.getByText(/covers 34\.5 ha of 42\.3 ha/)).toBeOnTheScreen();
});

describe('the forecast', () => {
  test('picks the sowing date when a day is tapped', async () => {
    const document = buildDocument();
    const services = createServices(document);
    const days = createSampleForecast(new Date(2026, 9, 12));
    services.api.fetchForecast.mockResolvedValue({
      status: 'received',
      days,
      attribution: 'Sample forecast',
    });
    await openStep(document, 'Sowing', services);

    await press('15 October 2026');

    expect(getControl('Sowing date: 15 Oct 2026')).toBeOnTheScreen();
    expect(screen.getByText(/Sample forecast/)).toBeOnTheScreen();
  });

  test('does not delay the calculator', async () => {
    const document = buildDocument();
    const services = createServices(document);
    services.api.fetchForecast.mockReturnValue(new Promise(() => undefined));

    await openStep(document, 'Sowing', services);

    expect(screen.getByText('Loading the forecast…')).toBeOnTheScreen();
    expect(screen.getByLabelText('62.4 kg/ha')).toBeOnTheScreen();
  });
});
