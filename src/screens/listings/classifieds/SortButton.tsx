import { useState, type ReactNode } from 'react';

import { sortLabels, type ListingSort } from '@/core/listings/filters';
import { TextButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

type SortButtonProps = { sort: ListingSort; onChange: (sort: ListingSort) => void };

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <TextButton label={sortLabels[sort]} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="Sort" onClose={() => setIsOpen(false)}>
          <CardList>
            {(Object.keys(sortLabels) as ListingSort[]).map((option) => (
              <ChoiceRow
                key={option}
                role="radio"
                title={sortLabels[option]}
                isChecked={option === sort}
                onPress={() => {
                  setIsOpen(false);
                  onChange(option);
                }}
              />
            ))}
          </CardList>
        </Sheet>
      )}
    </>
  );
}
