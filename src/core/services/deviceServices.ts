import { openSettings } from 'expo-linking';

import type { Services } from '.';
import { billingWithoutPlans } from './billing';
import { DeviceCompass } from './compass';
import { nativeDialogs } from './dialogs';
import { nativeImageFiles } from './imageFiles';
import { nativePdf } from './pdf';
import { nativeSecureStorage } from './secureStorage';

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    billing: billingWithoutPlans,
    secureStorage: nativeSecureStorage,
    Compass: DeviceCompass,
    dialogs: nativeDialogs,
    imageFiles: nativeImageFiles,
    pdf: nativePdf,
    openSettings,
  };
}
