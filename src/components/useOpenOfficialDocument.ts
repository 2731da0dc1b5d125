import { openBrowserAsync } from 'expo-web-browser';

import { useShowToast } from '@/ui/Toast';

const DRS_HOME_URL = 'https://drs.faa.gov/';

/** Returns a function that opens a document at the FAA, or the FAA's search for a null URL. */
export function useOpenOfficialDocument(): (documentUrl: string | null) => void {
  const showToast = useShowToast();
  return (documentUrl) => {
    openBrowserAsync(documentUrl ?? DRS_HOME_URL).catch(() =>
      showToast({ message: 'Couldn’t open a browser on this device.' }),
    );
  };
}
