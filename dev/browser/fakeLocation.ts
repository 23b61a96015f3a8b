import { LocationError } from '@/services/locationError';
import type { LocationService } from '@/services/types';

import { showOutput } from './outputPanel';

const AMIENS = { lat: 49.89, lon: 2.3 };
const MADRID = { lat: 40.42, lon: -3.7 };

export function createFakeLocation(scenario: string | null): LocationService {
  return {
    async locate() {
      switch (scenario) {
        case 'denied':
        case 'permanentlyDenied':
        case 'servicesOff':
        case 'timeout':
          throw new LocationError(scenario);
        case 'pending':
          return new Promise(() => undefined);
        case 'outsideRegions':
          return MADRID;
        default:
          return AMIENS;
      }
    },
    getPermission: async () =>
      scenario === 'denied' || scenario === 'permanentlyDenied' ? scenario : 'granted',
    openSystemSettings: async () => showOutput(['System settings']),
  };
}
