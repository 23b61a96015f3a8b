import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';

import { createApiClient } from './apiClient';
import { fileService } from './files';
import { locationService } from './location';
import { mailService } from './mail';
import { pdfService } from './pdf';
import type { Services } from './types';

export function createDeviceServices(apiUrl: string | undefined): Services {
  return {
    storage: AsyncStorage,
    api: createApiClient(apiUrl),
    location: locationService,
    pdf: pdfService,
    mail: mailService,
    files: fileService,
    getNow: () => new Date(),
    createId: () => randomUUID(),
    getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
    playSuccessHaptic: () =>
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  };
}
