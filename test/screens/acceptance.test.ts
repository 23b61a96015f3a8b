import { screen } from '@testing-library/react-native';

import { LocationError } from '@/services/locationError';
import { writeReference } from '@/storage/referenceRepository';

import { NEXT_PAYLOAD } from '../../dev/servers/fakeApi';
import {
  createServices,
  fill,
  getControl,
  launchApp,
  mountApp,
  openStep,
  press,
  readStoredRecords,
  restartApp,
} from '../support/appDriver';
import { buildCompleteDocument, buildDocument, buildOrder } from '../support/builders';

const ACCEPTANCE_PAYLOAD = {
  ...NEXT_PAYLOAD,
  varieties: NEXT_PAYLOAD.varieties.map((variety) => ({ ...variety, seedsPerUnit: 1_000_000 })),
  standards: NEXT_PAYLOAD.standards.map((standard) => ({
    ...standard,
    targetSeedsM2: 150,
    minPlantsM2: 120,
    maxPlantsM2: 180,
  })),
};

/** Opens a step of a 10 ha project, with the reference figures that the checks assume. */
async function openAcceptanceStep(stepName: string) {
  const document = buildDocument();
  const services = createServices(document);
  await writeReference(services.storage, ACCEPTANCE_PAYLOAD, '2026-09-01T00:00:00.000Z');
  return openStep(document, stepName, services);
}

async function fillProfitExample() {
  await fill({
    'Hybrid: Grain yield': '9',
    'Hybrid: Grain price': '200',
    'Hybrid: Seed cost': '250',
    'Line: Grain yield': '8.5',
    'Line: Seed cost': '80',
  });
}

test('1. a fresh install shows the empty state', async () => {
  await launchApp();

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
});

test('2. 10 ha at 150 seeds/m² saves an order of 15,000,000 seeds and 15 units', async () => {
  const services = await openAcceptanceStep('Order');

  await press('Save');

  expect(getControl('Order, Done, 15 units')).toBeOnTheScreen();
  expect(await readStoredRecords(services)).toMatchObject([
    { seedsNeeded: 15_000_000, unitsToOrder: 15 },
  ]);
});

test('3. a margin of 5% gives 15,750,000 seeds and 16 units', async () => {
  await openAcceptanceStep('Order');

  await fill({ 'Safety margin': '5' });

  expect(screen.getByLabelText('Seeds needed: 15,750,000')).toBeOnTheScreen();
  expect(screen.getByLabelText('To order: 16 units of 1,000,000 seeds')).toBeOnTheScreen();
});

test('4. collecting 2,400 g against 2,250 g at 75 kg/ha is +6.7% and not within tolerance', async () => {
  await openAcceptanceStep('Sowing');

  await fill({
    'Grain weight (TGW)': '50',
    'Drill width': '3',
    'Test distance': '100',
    'Weight collected': '2400',
  });

  expect(screen.getByLabelText('75 kg/ha')).toBeOnTheScreen();
  expect(screen.getByText('2,250 g')).toBeOnTheScreen();
  expect(screen.getByText('+6.7%: too much seed')).toBeOnTheScreen();
  expect(screen.queryByText(/within tolerance/)).toBeNull();
});

test('5. counts of 14 and 16 plants at 12.5 cm are 120 plants/m² and ok', async () => {
  await openAcceptanceStep('Emergence');

  await press('Add a count');
  await fill({ 'Count 1: Plants': '14', 'Count 2: Plants': '16' });

  expect(screen.getByLabelText('120 plants/m²')).toBeOnTheScreen();
  expect(screen.getByText('OK')).toBeOnTheScreen();
});

test('6. the profit example is a loss of €70 a hectare with a break-even of 0.35 t', async () => {
  await openAcceptanceStep('Profitability');

  await fillProfitExample();

  expect(screen.getByLabelText('Hybrid margin: €1,550')).toBeOnTheScreen();
  expect(screen.getByLabelText('Line margin: €1,620')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hybrid earns less: −€70 per ha')).toBeOnTheScreen();
  expect(screen.getByLabelText('On 10 ha: −€700')).toBeOnTheScreen();
  expect(screen.getByLabelText('Break-even: 0.35 t/ha')).toBeOnTheScreen();
  expect(screen.getByLabelText('Pays from: +0.85 t/ha')).toBeOnTheScreen();
});

test('7. a denied location permission shows a message and the region list', async () => {
  const services = createServices();
  services.location.locate.mockRejectedValue(new LocationError('denied'));
  await mountApp(services);

  await press('Create a project', 'Use my location');

  expect(screen.getByText('Location access was not allowed')).toBeOnTheScreen();
  expect(getControl('Normandie')).toBeOnTheScreen();
});

test('8. offline, every calculator saves and the forecast is unavailable', async () => {
  const services = await openAcceptanceStep('Order');

  await press('Save', 'Sowing');
  expect(screen.getByText('Forecast unavailable')).toBeOnTheScreen();
  await fill({ 'Drill width': '3' });
  await press('Save', 'Emergence');
  await fill({ 'Count 1: Plants': '15' });
  await press('Save', 'Profitability');
  await fillProfitExample();
  await press('Save');

  expect((await readStoredRecords(services)).map(({ step }) => step)).toEqual([
    'order',
    'sowing',
    'emergence',
    'profit',
  ]);
});

test('9. an area of 0 marks the field and keeps Save disabled', async () => {
  await launchApp(buildDocument());
  await press('Long Meadow', 'Edit project');

  await fill({ Area: '0' });

  expect(screen.getByRole('alert', { name: 'Enter 0.1 to 10,000 ha' })).toBeOnTheScreen();
  expect(getControl('Save')).toBeDisabled();
});

test('10. "Send by e-mail" opens the composer with a PDF that lists every step', async () => {
  const services = await launchApp(buildCompleteDocument());

  await press('Long Meadow', 'Export', 'Send by e-mail');

  expect(services.mail.compose).toHaveBeenCalledWith({
    subject: 'Tillera 2027 – Long Meadow',
    body: expect.stringContaining('Long Meadow'),
    attachment: expect.objectContaining({ name: 'Tillera 2027 - Long Meadow.pdf' }),
  });
  expect(services.pdf.createPdf.mock.calls[0]?.[0]).toMatch(
    /Order.*26 units.*Sowing.*62\.4\skg\/ha.*Emergence.*112\splants.*Profitability.*−€70/s,
  );
});

test('11. a deleted project and its records are still gone after a restart', async () => {
  const services = await launchApp(buildCompleteDocument());

  await press('Long Meadow', 'More actions', 'Delete project', 'Delete project');
  await restartApp(services);

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('12. changing the variety marks the Order card out of date', async () => {
  await launchApp(buildDocument({}, buildOrder()));

  await press('Long Meadow', 'Edit project', 'Variety', 'Hyligo', 'Save');

  expect(getControl('Order, Out of date, 26 units, The variety has changed')).toBeOnTheScreen();
});
