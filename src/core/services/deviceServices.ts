import { openSettings } from 'expo-linking';

import type { Services } from '.';
import { nativeDialogs } from './dialogs';
import { nativeImageFiles } from './imageFiles';

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    dialogs: nativeDialogs,
    imageFiles: nativeImageFiles,
    openSettings,
  };
}
