import type { KeyValueStorage } from '@/services/types';
import { PROJECT_KEY_PREFIX, REFERENCE_KEY } from '@/storage/keys';

import { createMemoryStorage } from '../memoryStorage';
import { createLargeFarm, createSampleFarm, createStoredValues } from '../sampleProjects';

/** Sample projects live in memory, so they never mix with those in the browser's storage. */
function selectStorage(deviceStorage: KeyValueStorage, projects: string | null): KeyValueStorage {
  switch (projects) {
    case 'sample':
      return createMemoryStorage(createStoredValues(createSampleFarm()));
    case 'large':
      return createMemoryStorage(createStoredValues(createLargeFarm(500, 8, 20)));
    case 'corrupt':
      return createMemoryStorage(
        createStoredValues(createSampleFarm())
          .set(`${PROJECT_KEY_PREFIX}corrupt`, '{')
          .set(REFERENCE_KEY, '{'),
      );
    default:
      return deviceStorage;
  }
}

export function createScenarioStorage(
  deviceStorage: KeyValueStorage,
  scenario: URLSearchParams,
): KeyValueStorage {
  const storage = selectStorage(deviceStorage, scenario.get('projects'));
  const fault = scenario.get('storage');
  const reject = (): Promise<never> =>
    Promise.reject(new Error(`The scenario storage=${fault} rejects this call`));

  switch (fault) {
    case 'unreadable':
      return { ...storage, getAllKeys: reject };
    case 'pending':
      return { ...storage, getAllKeys: () => new Promise(() => undefined) };
    case 'full':
      return { ...storage, setItem: reject };
    default:
      return storage;
  }
}
