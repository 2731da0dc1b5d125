import { useState, type ReactNode } from 'react';

import { LightStatusBar } from '@/ui/LightStatusBar';

import { PhotoCapture } from './PhotoCapture';
import { PhotoReview } from './PhotoReview';
import { TailNumberSheet } from './TailNumberSheet';
import { useScanPhoto } from './useScanPhoto';

export function ScanScreen(): ReactNode {
  const photo = useScanPhoto();
  // The initial text of the tail number sheet, or null while it is closed.
  const [sheetText, setSheetText] = useState<string | null>(null);
  return (
    <>
      <LightStatusBar />
      {photo.uri ? (
        <PhotoReview photoUri={photo.uri} onRetake={photo.discardPhoto} onEdit={setSheetText} />
      ) : (
        <PhotoCapture photo={photo} onManualEntry={() => setSheetText('')} />
      )}
      {sheetText !== null && (
        <TailNumberSheet initialText={sheetText} onClose={() => setSheetText(null)} />
      )}
    </>
  );
}
