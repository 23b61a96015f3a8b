// The query parameters that choose a scenario are listed in docs/development.md.

import { createApiClient } from '@/services/apiClient';
import type { Services } from '@/services/types';
import { parseISO } from 'date-fns/parseISO';

import { createFakeFileServices } from './fakeFiles';
import { createFakeLocation } from './fakeLocation';
import { createScenarioStorage } from './scenarioStorage';

export function createBrowserServices(device: Services, scenario: URLSearchParams): Services {
  const apiUrl = scenario.get('api');
  const today = scenario.get('today');
  const language = scenario.get('language');

  return {
    ...device,
    ...createFakeFileServices(scenario),
    storage: createScenarioStorage(device.storage, scenario),
    api: apiUrl === null ? device.api : createApiClient(apiUrl === 'offline' ? undefined : apiUrl),
    location: createFakeLocation(scenario.get('location')),
    getLanguageCodes: () => (language ? [language] : device.getLanguageCodes()),
    getNow() {
      if (scenario.has('crash')) throw new Error('The crash scenario makes getNow throw');
      return today ? parseISO(`${today}T12:00`) : device.getNow();
    },
    // expo-crypto needs a secure context, which a page on the computer's LAN address is not.
    createId: () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`,
    playSuccessHaptic: () => undefined,
  };
}
