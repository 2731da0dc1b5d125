import type { ReactNode } from 'react';

import { useOpenOfficialDocument } from '@/components/useOpenOfficialDocument';
import { Button } from '@/ui/Button';

export function OfficialDocumentButton({ documentUrl }: { documentUrl: string | null }): ReactNode {
  const openOfficialDocument = useOpenOfficialDocument();
  return (
    <Button
      fill
      icon="open-in-new"
      label={documentUrl ? 'Official document' : 'Search the FAA’s site'}
      onPress={() => openOfficialDocument(documentUrl)}
    />
  );
}
