import type { ReactNode } from 'react';

import { Sheet } from '@/ui/Sheet';

import { TailNumberForm } from './TailNumberForm';

type TailNumberSheetProps = { initialText: string; onClose: () => void };

export function TailNumberSheet({ initialText, onClose }: TailNumberSheetProps): ReactNode {
  return (
    <Sheet title={initialText ? 'Correct the reading' : 'Type the tail number'} onClose={onClose}>
      <TailNumberForm autoFocus initialText={initialText} onSubmit={onClose} />
    </Sheet>
  );
}
