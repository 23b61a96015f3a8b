import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { locationService } from '@/services/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const location = jest.mocked(Location);

function createPermission(status: string, canAskAgain = true) {
  return {
    status,
    canAskAgain,
    granted: status === 'granted',
    expires: 'never',
  } as Location.LocationPermissionResponse;
}

beforeEach(() => {
  jest.clearAllMocks();
  location.hasServicesEnabledAsync.mockResolvedValue(true);
  location.requestForegroundPermissionsAsync.mockResolvedValue(createPermission('granted'));
});

test('locate reads one position at balanced accuracy', async () => {
  location.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 49.9, longitude: 2.3, altitude: 30 },
  } as Location.LocationObject);

  expect(await locationService.locate()).toEqual({ lat: 49.9, lon: 2.3 });
  expect(location.getCurrentPositionAsync.mock.calls).toEqual([
    [{ accuracy: Location.Accuracy.Balanced }],
  ]);
});

test.each([
  [true, 'denied'],
  [false, 'permanentlyDenied'],
])('a denial with canAskAgain=%s rejects with %s', async (canAskAgain, reason) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue(
    createPermission('denied', canAskAgain),
  );

  await expect(locationService.locate()).rejects.toMatchObject({ reason });
});

test('disabled services reject with servicesOff', async () => {
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(locationService.locate()).rejects.toMatchObject({ reason: 'servicesOff' });
});

test('a pending position rejects with timeout after 15 seconds', async () => {
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const onRejected = jest.fn();
  locationService.locate().catch(onRejected);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({ reason: 'timeout' }));
});

test('getPermission reads the status without prompting', async () => {
  location.getForegroundPermissionsAsync.mockResolvedValue(createPermission('undetermined'));

  expect(await locationService.getPermission()).toBe('undetermined');
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('openSystemSettings opens the app’s settings', async () => {
  await locationService.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
