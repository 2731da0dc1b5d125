import { openSettings } from 'expo-linking';

import type { Services } from '.';
import { nativeDialogs } from './dialogs';

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    dialogs: nativeDialogs,
    openSettings,
  };
}
