import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { QueryState } from '@/components/QueryState';
import type { ProductChoice } from '@/core/api/generated';
import { joinFacts } from '@/core/format';
import type { Equipment, InstalledProduct } from '@/core/research/equipment';
import type { ChoosableProduct } from '@/core/research/products';
import { useProductChoicesQuery } from '@/core/research/queries';
import { useDebouncedValue } from '@/core/useDebouncedValue';
import { Button } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ChoiceRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { Section } from '@/ui/Section';
import { Sheet } from '@/ui/Sheet';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';

/** The server's limit. */
const MAX_SEARCH_LENGTH = 80;

const textsByProduct = {
  engine: {
    title: 'Choose the engine',
    hint: 'Type it as on the data plate or in the logbook, such as Lycoming O-360-A4M.',
    resetLabel: 'Use the registry’s engine',
  },
  propeller: {
    title: 'Choose the propeller',
    hint: 'Type it as on the hub or in the logbook, such as Hartzell HC-C2YK-1BF.',
    resetLabel: 'Remove the propeller',
  },
};

type ProductPickerProps = {
  aircraftId: string;
  product: ChoosableProduct;
  equipment: Equipment;
  onChange: (changes: Partial<Equipment>) => void;
  onClose: () => void;
};

export function ProductPicker({
  aircraftId,
  product,
  equipment,
  onChange,
  onClose,
}: ProductPickerProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useProductChoicesQuery(aircraftId, product, searchText);
  // A sheet of constant height keeps the field still while the number of results changes.
  const minHeight = useWindowDimensions().height;
  const { title, hint, resetLabel } = textsByProduct[product];
  const chosenProduct = equipment[product];

  function chooseProduct(value: InstalledProduct | null): void {
    onChange({ [product]: value });
    onClose();
  }

  function renderChoice({ make, model, isListed }: ProductChoice): ReactNode {
    return (
      <ChoiceRow
        key={`${make} ${model}`}
        role="radio"
        title={model}
        subtitle={joinFacts(make, !isListed && 'As you typed it')}
        isChecked={chosenProduct?.make === make && chosenProduct.model === model}
        onPress={() => chooseProduct({ make, model })}
      />
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="lg" style={{ minHeight }}>
        <SearchField
          label={`Search ${product}s`}
          placeholder={`Search all ${product}s`}
          autoFocus={product === 'propeller'}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChangeText={setText}
        />
        {chosenProduct && (
          <Button variant="secondary" label={resetLabel} onPress={() => chooseProduct(null)} />
        )}
        <QueryState query={query} skeleton={<ListSkeleton />}>
          {(choices) =>
            choices.length === 0 ? (
              <EmptyState tone="neutral" icon="magnify" title="Enter the model" message={hint} />
            ) : (
              <Section title={searchText ? 'Models' : 'In the registry’s series'}>
                <CardList>{choices.map(renderChoice)}</CardList>
              </Section>
            )
          }
        </QueryState>
      </Column>
    </Sheet>
  );
}
