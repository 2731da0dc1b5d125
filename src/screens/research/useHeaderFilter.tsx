import { useState, type RefObject } from 'react';

import { emptyFilter, type DirectiveFilter } from '@/core/research/sections';
import { IconButton } from '@/ui/IconButton';
import { useHeaderRight } from '@/ui/useHeaderRight';

type FilterState = [DirectiveFilter | null, (filter: DirectiveFilter | null) => void];

/**
 * Puts the filter button in the navigation header. The filter is null while it is closed, so that a
 * filter that is not on screen never hides a directive.
 */
export function useHeaderFilter(
  listRef: RefObject<{ scrollToTop: () => void } | null>,
): FilterState {
  const [filter, setFilter] = useState<DirectiveFilter | null>(null);
  const isOpen = filter !== null;
  useHeaderRight(
    <IconButton
      icon={isOpen ? 'filter-variant-remove' : 'filter-variant'}
      label={isOpen ? 'Close filter' : 'Filter'}
      color={isOpen ? 'accent' : 'text'}
      onPress={() => {
        setFilter(isOpen ? null : emptyFilter);
        listRef.current?.scrollToTop();
      }}
    />,
  );
  return [filter, setFilter];
}
