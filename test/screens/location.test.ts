import { act, screen } from '@testing-library/react-native';

import type { Coordinates } from '@/domain/region';
import { LocationError } from '@/services/locationError';

import {
  createServices,
  fill,
  getControl,
  launchApp,
  mountApp,
  press,
  queryControl,
} from '../support/appDriver';
import { AMIENS, createDeferred } from '../support/fakeServices';

async function requestLocation(locate: () => Promise<Coordinates>) {
  const services = createServices();
  services.location.locate.mockImplementation(locate);
  await mountApp(services);
  await press('Create a project', 'Use my location');
  return services;
}

test('opening the form does not request the position', async () => {
  const services = await launchApp();

  await press('Create a project');

  expect(services.location.locate).not.toHaveBeenCalled();
});

test('a position selects its region', async () => {
  await requestLocation(async () => AMIENS);

  expect(getControl('Region: Hauts-de-France, From your location')).toBeOnTheScreen();
});

test.each([
  [new LocationError('permanentlyDenied'), 'Location access is blocked for Tillera'],
  [new LocationError('servicesOff'), 'Location is switched off on this phone'],
  [new LocationError('timeout'), 'Finding your position took too long'],
  [new Error('Provider failure'), 'Your position could not be read'],
])('%s shows its own message above the region list', async (error, expectedMessage) => {
  await requestLocation(() => Promise.reject(error));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getControl('Normandie')).toBeOnTheScreen();
});

test('a position outside every region shows a message above the region list', async () => {
  await requestLocation(async () => ({ lat: 40.42, lon: -3.7 }));

  expect(screen.getByText('You are outside the regions that Tillera covers')).toBeOnTheScreen();
  expect(getControl('Normandie')).toBeOnTheScreen();
});

test('a permanent denial links to the system settings', async () => {
  const services = await requestLocation(() =>
    Promise.reject(new LocationError('permanentlyDenied')),
  );

  await press('Open the phone’s settings');

  expect(services.location.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a position that arrives after a manual choice changes nothing', async () => {
  const position = createDeferred<Coordinates>();
  await requestLocation(() => position.promise);
  await press('Choose a region', 'Bayern');

  await act(async () => position.resolve(AMIENS));

  expect(getControl('Region: Bayern, From the list')).toBeOnTheScreen();
});

test('a position that arrives after leaving does not reach the next form', async () => {
  const position = createDeferred<Coordinates>();
  await requestLocation(() => position.promise);
  await press('Back', 'Create a project');

  await act(async () => position.resolve(AMIENS));

  expect(queryControl('Region: Hauts-de-France')).toBeNull();
});

test('coordinates reach no storage, log, route parameter or request', async () => {
  const logSpies = (['log', 'info', 'debug', 'warn', 'error'] as const).map((method) =>
    jest.spyOn(console, method),
  );
  const services = await requestLocation(async () => AMIENS);
  await fill({ Name: 'Mill Field', Area: '10' });
  await press('Choose a variety', 'Hyligo', 'Save', 'Sowing');

  const routes = screen.root
    .findAll((node) => node.props.route?.key !== undefined)
    .map((node) => node.props.route);
  const output = JSON.stringify([
    services.storage.setItem.mock.calls,
    services.api.fetchForecast.mock.calls,
    services.api.fetchReference.mock.calls,
    logSpies.map((spy) => spy.mock.calls),
    routes,
  ]);

  expect(routes).toContainEqual(expect.objectContaining({ name: 'Sowing' }));
  expect(services.api.fetchForecast).toHaveBeenCalledWith('FR-HDF');
  expect(output).not.toMatch(/49\.89|2\.29|\b(lat|lon|latitude|longitude)\b/);
});
