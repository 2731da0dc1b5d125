import { useState, type ReactNode } from 'react';

import { sortLabels, type ListingSort } from '@/core/listings/filters';
import { TextButton } from '@/ui/Button';
import { RadioList } from '@/ui/RadioList';
import { Sheet } from '@/ui/Sheet';

type SortButtonProps = { sort: ListingSort; onChange: (sort: ListingSort) => void };

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={sortLabels[sort]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sort" onClose={() => setIsOpen(false)}>
          <RadioList
            labels={sortLabels}
            value={sort}
            onChange={(option) => {
              setIsOpen(false);
              onChange(option);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
