import { useState } from 'react';

import { useEntitlement } from '@/core/accounts/hooks';
import {
  emptySearch,
  freeTierFilters,
  trimSearch,
  type DirectiveSearch,
} from '@/core/directives/search';
import { useDebouncedValue } from '@/core/useDebouncedValue';

/** Longer than the default, because a skeleton replaces the results at every change. */
const TYPING_DELAY_MS = 300;

export type DirectiveSearchState = {
  /** What the form shows. */
  values: DirectiveSearch;
  /** What to request: the values, with the text as it was when typing paused. */
  search: DirectiveSearch;
  changeValues: (changes: Partial<DirectiveSearch>) => void;
};

export function useDirectiveSearch(): DirectiveSearchState {
  const [storedValues, setStoredValues] = useState(emptySearch);
  const { make, model, q } = useDebouncedValue(storedValues, TYPING_DELAY_MS);
  // The subscription can end while a paid filter is selected.
  const values = useEntitlement().isPaid ? storedValues : { ...storedValues, ...freeTierFilters };
  return {
    values,
    search: trimSearch({ ...values, make, model, q }),
    changeValues: (changes) => setStoredValues((previous) => ({ ...previous, ...changes })),
  };
}
