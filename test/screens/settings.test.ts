import { screen } from '@testing-library/react-native';

import { NEXT_PAYLOAD } from '../../dev/servers/fakeApi';
import {
  createServices,
  getControl,
  getField,
  launchApp,
  mountApp,
  press,
  restartApp,
  returnToForeground,
} from '../support/appDriver';
import { buildBalance, buildDocument } from '../support/builders';

async function launchInLanguage(languageCode: string) {
  const services = createServices(buildDocument({}, buildBalance()));
  services.getLanguageCodes.mockReturnValue([languageCode]);
  await mountApp(services);
  return services;
}

describe('a refresh', () => {
  test('brings the new density to the Order Calculator', async () => {
    const services = await launchApp(buildDocument());
    services.api.fetchReference.mockResolvedValue({ status: 'received', payload: NEXT_PAYLOAD });

    await press('Settings', 'Refresh reference data', 'Projects', 'Long Meadow', 'Order');

    expect(getField('Density')).toHaveDisplayValue('135');
  });

  test('that finds nothing new shows the version and the date', async () => {
    const services = await launchApp();
    services.api.fetchReference.mockResolvedValue({ status: 'notModified' });

    await press('Settings', 'Refresh reference data');

    expect(screen.getByText('Version 1 · refreshed 12 Oct 2026')).toBeOnTheScreen();
  });

  test('that fails shows "Refresh failed"', async () => {
    await launchApp();

    await press('Settings', 'Refresh reference data');

    expect(screen.getByText('Refresh failed')).toBeOnTheScreen();
  });
});

test('the location permission is read again on returning to the app', async () => {
  const services = await launchApp();
  await press('Settings');
  services.location.getPermission.mockResolvedValue('granted');

  await returnToForeground();

  expect(screen.getByText('Allowed')).toBeOnTheScreen();
});

describe('the language', () => {
  test('follows the phone', async () => {
    await launchInLanguage('de');

    expect(screen.getByRole('heading', { name: 'Projekte' })).toBeOnTheScreen();
  });

  test('follows a change on the phone without a restart', async () => {
    const services = await launchApp();
    services.getLanguageCodes.mockReturnValue(['fr']);

    await returnToForeground();

    expect(getControl('Créer un projet')).toBeOnTheScreen();
  });

  test('chosen in Settings survives a restart', async () => {
    const services = await launchApp();
    await press('Settings', 'Language', 'Français');

    await restartApp(services);

    expect(getControl('Créer un projet')).toBeOnTheScreen();
  });

  test('French shows q/ha beside a yield', async () => {
    await launchInLanguage('fr');

    await press('Long Meadow', 'Rentabilité');

    expect(screen.getByText('= 85 q/ha')).toBeOnTheScreen();
  });

  test('German pre-fills a decimal with a comma', async () => {
    await launchInLanguage('de');

    await press('Long Meadow', 'Rentabilität');

    expect(getField('Liniensorte: Kornertrag')).toHaveDisplayValue('8,5');
  });
});
