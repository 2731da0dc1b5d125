import type { ReactNode } from 'react';

import { useEntitlement, useRequirePaidTier } from '@/core/accounts/hooks';
import { kindLabels } from '@/core/directives/labels';
import { freeTierFilters, MAX_SEARCH_TEXT_LENGTH } from '@/core/directives/search';
import { SearchField } from '@/ui/SearchField';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Column } from '@/ui/Stack';

import { ProductFields } from './ProductFields';
import type { DirectiveSearchState } from './useDirectiveSearch';

const statusLabels = { current: 'Current', historical: 'Historical' };

type FilterProps<Value extends string> = {
  label: string;
  labels: Record<Value, string>;
  value: Value;
  /** Every other value needs the paid tier. */
  freeValue: Value;
  onChange: (value: Value) => void;
};

function Filter<Value extends string>({
  label,
  labels,
  value,
  freeValue,
  onChange,
}: FilterProps<Value>): ReactNode {
  const { isPaid } = useEntitlement();
  const requirePaidTier = useRequirePaidTier();
  const segments = (Object.keys(labels) as Value[]).map((option) => ({
    value: option,
    label: labels[option],
    isLocked: !isPaid && option !== freeValue,
  }));
  return (
    <SegmentedControl
      label={label}
      segments={segments}
      value={value}
      onChange={(option) => {
        if (option === freeValue) onChange(option);
        else requirePaidTier(() => onChange(option));
      }}
    />
  );
}

export function SearchForm(state: DirectiveSearchState): ReactNode {
  const { values, changeValues } = state;
  return (
    <Column gap="sm">
      <SearchField
        label="Directive number or keyword"
        placeholder="AD number or keyword"
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        value={values.q}
        onChangeText={(q) => changeValues({ q })}
      />
      <Filter
        label="Kind"
        labels={kindLabels}
        value={values.kind}
        freeValue={freeTierFilters.kind}
        onChange={(kind) => changeValues({ kind })}
      />
      <ProductFields {...state} />
      <Filter
        label="Status"
        labels={statusLabels}
        value={values.status}
        freeValue={freeTierFilters.status}
        onChange={(status) => changeValues({ status })}
      />
    </Column>
  );
}
