import * as Location from 'expo-location';
import { Linking } from 'react-native';

import { LOCATION_TIMEOUT_MS } from '@/constants/config';

import { LocationError } from './locationError';
import type { LocationPermission, LocationService } from './types';

function toPermission(response: Location.LocationPermissionResponse): LocationPermission {
  if (response.granted) return 'granted';
  if (response.status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  return response.canAskAgain ? 'denied' : 'permanentlyDenied';
}

// getCurrentPositionAsync has no timeout of its own and can stay pending forever.
function readPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new LocationError('timeout')), LOCATION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export const locationService: LocationService = {
  async locate() {
    // Checked first, because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) throw new LocationError('servicesOff');

    const permission = toPermission(await Location.requestForegroundPermissionsAsync());
    if (permission === 'permanentlyDenied') throw new LocationError('permanentlyDenied');
    if (permission !== 'granted') throw new LocationError('denied');

    const { coords } = await readPosition();
    return { lat: coords.latitude, lon: coords.longitude };
  },

  async getPermission() {
    return toPermission(await Location.getForegroundPermissionsAsync());
  },

  openSystemSettings: () => Linking.openSettings(),
};
