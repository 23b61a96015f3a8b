import { act, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { MAX_STORED_VALUE_BYTES } from '@/constants/config';
import { PROJECT_KEY_PREFIX, REFERENCE_KEY } from '@/storage/keys';
import { serializeValue } from '@/storage/storedValue';

import {
  createServices,
  fill,
  getControl,
  getField,
  launchApp,
  mountApp,
  openStep,
  press,
  readStoredDocuments,
} from '../support/appDriver';
import { buildDocument, buildOrder } from '../support/builders';
import { createDeferred } from '../support/fakeServices';

const DISK_FULL = new Error('SQLITE_FULL');

test('a corrupt project gives a message, and the others open', async () => {
  const services = createServices(buildDocument());
  await services.storage.setItem(`${PROJECT_KEY_PREFIX}corrupt`, '{"schemaVersion":1,');

  await mountApp(services);

  expect(screen.getByText('One project could not be opened')).toBeOnTheScreen();
  expect(getControl('Long Meadow')).toBeOnTheScreen();
});

test('a corrupt reference cache gives a message, and the projects open', async () => {
  const services = createServices(buildDocument());
  await services.storage.setItem(REFERENCE_KEY, '{');

  await mountApp(services);

  expect(screen.getByText('The downloaded reference data is damaged')).toBeOnTheScreen();
  expect(getControl('Long Meadow')).toBeOnTheScreen();
});

test('a failed read shows Retry instead of the empty state', async () => {
  const services = createServices(buildDocument());
  services.storage.getAllKeys.mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await mountApp(services);
  expect(screen.queryByText('No projects yet')).toBeNull();

  await press('Retry');

  expect(getControl('Long Meadow')).toBeOnTheScreen();
});

test('a slow first read gives a message, and then the projects', async () => {
  const services = createServices(buildDocument());
  const storedKeys = await services.storage.getAllKeys();
  const keys = createDeferred<readonly string[]>();
  services.storage.getAllKeys.mockReturnValue(keys.promise);

  render(<App services={services} />);
  expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  await act(async () => keys.resolve(storedKeys));

  expect(getControl('Long Meadow')).toBeOnTheScreen();
});

test('a full disk shows "Not saved" and keeps the input and the stored data', async () => {
  const document = buildDocument({}, buildOrder());
  const services = await openStep(document, 'Order');
  services.storage.setItem.mockRejectedValue(DISK_FULL);
  await fill({ Density: '140' });

  await press('Save');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(getField('Density')).toHaveDisplayValue('140');
  expect(await readStoredDocuments(services)).toEqual([document]);
});

test('a failed save can be retried', async () => {
  const services = await openStep(buildDocument(), 'Order');
  services.storage.setItem.mockRejectedValueOnce(DISK_FULL);

  await press('Save', 'Save');

  expect(getControl('Order, Done')).toBeOnTheScreen();
});

test('a full disk warns that unsaved counts are not protected', async () => {
  const services = await openStep(buildDocument(), 'Emergence');
  services.storage.setItem.mockRejectedValue(DISK_FULL);

  await fill({ 'Count 1: Plants': '14' });

  expect(screen.getByText(/These counts will be lost if the app closes/)).toBeOnTheScreen();
});

test('a failed deletion says so and keeps the project', async () => {
  const services = await launchApp(buildDocument());
  services.storage.removeItem.mockRejectedValue(DISK_FULL);

  await press('Long Meadow', 'More actions', 'Delete project', 'Delete project');

  expect(screen.getByText(/could not be deleted/)).toBeOnTheScreen();
  expect(await readStoredDocuments(services)).toHaveLength(1);
});

test('a save that would pass 1.5 MB is refused with its own message', async () => {
  const { project, records } = buildDocument({}, buildOrder());
  const padding = 'x'.repeat(
    MAX_STORED_VALUE_BYTES - Buffer.byteLength(serializeValue({ project, records })) - 100,
  );
  await openStep({ project, records: [{ ...records[0]!, id: padding }] }, 'Order');

  await press('Save');

  expect(screen.getByText(/This project holds too many results/)).toBeOnTheScreen();
});

test('a crash shows a screen from which Retry recovers', async () => {
  const services = createServices(buildDocument());
  services.getNow.mockImplementation(() => {
    throw new Error('Render failure');
  });
  await mountApp(services);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  // React logs the error that the boundary caught.
  jest.mocked(console.error).mockClear();
  services.getNow.mockImplementation(() => new Date());

  await press('Retry');

  expect(getControl('Long Meadow')).toBeOnTheScreen();
});
