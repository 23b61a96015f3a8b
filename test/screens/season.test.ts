import { screen } from '@testing-library/react-native';

import { createLargeFarm } from '../../dev/sampleProjects';
import { getControl, launchApp, press } from '../support/appDriver';
import { buildBalance, buildDocument, buildOrder, editProject, HYBRID } from '../support/builders';

const FARM = [
  buildDocument({ areaHa: 24.5 }, buildOrder({ marginPct: 3 })),
  buildDocument({ name: 'Mill Field', areaHa: 35.2 }, buildOrder({ marginPct: 5 })),
  editProject(buildDocument({ name: 'North Slope' }, buildOrder()), { areaHa: 14 }),
  buildDocument({ name: 'Old Orchard', harvestYear: 2026 }, buildOrder()),
];

test('without projects the tab shows its empty state', async () => {
  await launchApp();

  await press('Season');

  expect(screen.getByText('Nothing to add up yet')).toBeOnTheScreen();
});

test('the order sums the seeds before rounding up', async () => {
  await launchApp(...FARM);

  await press('Season');

  expect(screen.getByText('162 units of 500,000 seeds')).toBeOnTheScreen();
  expect(screen.getByText(/1 unit fewer than plot by plot/)).toBeOnTheScreen();
});

test('Home shows the same unit total', async () => {
  await launchApp(...FARM);

  expect(screen.getByLabelText('162 units planned')).toBeOnTheScreen();
});

test('a plot that is not counted links to its order and counts once saved', async () => {
  await launchApp(...FARM);

  await press('Season', 'North Slope, Its order is out of date', 'Save');

  expect(screen.getByText('199 units of 500,000 seeds')).toBeOnTheScreen();
});

test('another harvest year shows its own order', async () => {
  await launchApp(...FARM);

  await press('Season', 'Harvest year', 'Harvest 2026');

  expect(screen.getByText('26 units of 500,000 seeds')).toBeOnTheScreen();
});

test('the profit total says which plots are harvest and which forecast', async () => {
  const harvest = buildBalance({ mode: 'harvest', hybrid: { ...HYBRID, grainT: 10 } });
  await launchApp(
    buildDocument({}, harvest, buildBalance()),
    buildDocument({ name: 'Mill Field' }, buildBalance()),
  );

  await press('Season');

  expect(screen.getByLabelText('Hybrid earns more: +€600 on 20 ha')).toBeOnTheScreen();
  expect(screen.getByText('1 plot from its forecast · 1 plot from its harvest')).toBeOnTheScreen();
});

test('"Show more" reveals the plots beyond the first page', async () => {
  await launchApp(...createLargeFarm(12, 0));

  await press('Season', 'Show more (4)');

  expect(getControl('Plot 12')).toBeOnTheScreen();
});

test('the order is sent to the merchant as a PDF', async () => {
  const services = await launchApp(...FARM);

  await press('Season', 'Export the order', 'Send by e-mail');

  expect(services.mail.compose).toHaveBeenCalledWith(
    expect.objectContaining({
      subject: 'Seed order – harvest 2027',
      body: expect.stringContaining('162 units'),
    }),
  );
});

test('the CSV holds the plots of the chosen year', async () => {
  const services = await launchApp(...FARM);

  await press('Season', 'Export the order', 'Save CSV');

  expect(services.files.createTextFile).toHaveBeenCalledWith(
    expect.stringMatching(/\r\nLong Meadow,.*\r\nMill Field,.*\r\nNorth Slope,.*$/),
    'Tillera season 2027.csv',
    'text/csv',
  );
});
