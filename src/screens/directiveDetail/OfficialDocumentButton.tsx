import { openBrowserAsync } from 'expo-web-browser';
import type { ReactNode } from 'react';

import { Button } from '@/ui/Button';
import { useShowToast } from '@/ui/Toast';

const DRS_HOME_URL = 'https://drs.faa.gov/';

export function OfficialDocumentButton({ documentUrl }: { documentUrl: string | null }): ReactNode {
  const showToast = useShowToast();
  return (
    <Button
      fill
      icon="open-in-new"
      label={documentUrl ? 'Official document' : 'Search the FAA’s site'}
      onPress={() => {
        openBrowserAsync(documentUrl ?? DRS_HOME_URL).catch(() =>
          showToast({ message: 'Couldn’t open a browser on this device.' }),
        );
      }}
    />
  );
}
