import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/core/services';
import { createDeviceServices } from '@/core/services/deviceServices';

import { createFakeBilling, type FakeBilling } from './billing.fake';
import { browserServices } from './browserServices';

const SERVER_PORT = 8000;

/** By default the server is on the machine that serves the bundle. `hostUri` is unset in a browser. */
function getServerUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return process.env.EXPO_PUBLIC_SERVER_URL ?? `http://${host}:${SERVER_PORT}`;
}

export type DevelopmentServices = Services & { billing: FakeBilling };

export function createDevelopmentServices(): DevelopmentServices {
  const services = {
    ...createDeviceServices(getServerUrl()),
    ...(Platform.OS === 'web' && browserServices),
  };
  return { ...services, billing: createFakeBilling(services.secureStorage) };
}
