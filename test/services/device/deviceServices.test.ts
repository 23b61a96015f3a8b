import * as Haptics from 'expo-haptics';
import * as Localization from 'expo-localization';

import { createDeviceServices } from '@/services/deviceServices';
import { readProjects, writeProject } from '@/storage/projectRepository';

import { buildCompleteDocument } from '../../support/builders';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-haptics');
jest.mock('expo-localization');

const services = createDeviceServices(undefined);

test('a project written to AsyncStorage reads back', async () => {
  const document = buildCompleteDocument();

  await writeProject(services.storage, document);

  expect((await readProjects(services.storage)).documents).toEqual([document]);
});

test('getLanguageCodes keeps the order of the device’s locales', () => {
  jest
    .mocked(Localization.getLocales)
    .mockReturnValue([
      { languageCode: 'de' },
      { languageCode: null },
      { languageCode: 'fr' },
    ] as never);

  expect(services.getLanguageCodes()).toEqual(['de', 'fr']);
});

test('playSuccessHaptic plays the success notification', () => {
  services.playSuccessHaptic();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});
