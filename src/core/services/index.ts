import { createContext, use } from 'react';

import type { BillingService } from './billing';
import type { CompassService } from './compass';
import type { DialogService } from './dialogs';
import type { ImageFileService } from './imageFiles';
import type { PdfService } from './pdf';
import type { SecureStorage } from './secureStorage';

/** The dependencies that an entry point hands to App. */
export type Services = {
  serverUrl: string;
  billing: BillingService;
  secureStorage: SecureStorage;
  Compass: CompassService;
  dialogs: DialogService;
  imageFiles: ImageFileService;
  pdf: PdfService;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSettings: () => Promise<void>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
