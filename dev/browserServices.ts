import type { Services } from '@/core/services';

import { browserImageFiles } from './browserImageFiles';
import { browserPdf } from './browserPdf';
import { SimulatedCompass } from './SimulatedCompass';

/** Stand-ins for the native modules that do not work in the browser preview. */
export const browserServices: Partial<Services> = {
  secureStorage: {
    getItem: (key) => window.localStorage.getItem(key),
    setItem: (key, value) => window.localStorage.setItem(key, value),
  },
  Compass: SimulatedCompass,
  dialogs: {
    confirmAction: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  imageFiles: browserImageFiles,
  pdf: browserPdf,
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
};
