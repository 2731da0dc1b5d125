import type { ReactNode } from 'react';

import { LockedState } from '@/components/LockedState';
import { useOpenOfficialDocument } from '@/components/useOpenOfficialDocument';
import type { AircraftDirectives } from '@/core/api/generated';
import { describeLockedComponent, describeNoMatch } from '@/core/research/messages';
import { isProductResearched, type Product } from '@/core/research/products';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

type ResearchEmptyStateProps = {
  directives: AircraftDirectives;
  product: Product;
  onClearFilter: () => void;
};

/** Says why a product has no rows. The ComponentCard explains one that is not identified. */
export function ResearchEmptyState({
  directives,
  product,
  onClearFilter,
}: ResearchEmptyStateProps): ReactNode {
  const openOfficialDocument = useOpenOfficialDocument();
  const openDrsAction = {
    label: 'Search the FAA’s site',
    onPress: () => openOfficialDocument(null),
  };
  const { state, isLocked, directiveCount } = directives[product];
  if (state === 'not_loaded') return <Button variant="secondary" {...openDrsAction} />;
  if (isLocked && product !== 'airframe') {
    return <LockedState {...describeLockedComponent(directives, product)} />;
  }
  if (directiveCount > 0) {
    return (
      <EmptyState
        tone="neutral"
        icon="filter-variant"
        title="Nothing matches this filter"
        action={{ label: 'Clear filter', onPress: onClearFilter }}
      />
    );
  }
  if (!isProductResearched(directives, product)) return null;
  return (
    <EmptyState
      tone="warning"
      icon="file-search-outline"
      {...describeNoMatch(directives, product)}
      action={openDrsAction}
    />
  );
}
