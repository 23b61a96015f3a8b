import { App } from '@/App';
import { createDeviceServices } from '@/services/deviceServices';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { createBrowserServices } from './browser/browserServices';

const isBrowser = Platform.OS === 'web';

// The API runs on the computer that serves this bundle, which a phone does not call `localhost`.
const host = isBrowser ? window.location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
const deviceServices = createDeviceServices(
  `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
);
const services = isBrowser
  ? createBrowserServices(deviceServices, new URLSearchParams(window.location.search))
  : deviceServices;

registerRootComponent(() => createElement(App, { services }));
