import { useState, type ReactNode } from 'react';

import { QueryState } from '@/components/QueryState';
import type { ListingFacet, ListListingsParams } from '@/core/api/generated';
import { formatNumber } from '@/core/format';
import {
  describeFacet,
  filterFacetsByMake,
  searchFacets,
  type ListingFilters,
} from '@/core/listings/filters';
import { useListingFacetsQuery } from '@/core/listings/queries';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow, NoteRow } from '@/ui/ListRow';
import { SearchField } from '@/ui/SearchField';
import { Sheet } from '@/ui/Sheet';
import { ListSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

/** The sheet's list is not virtualized. Searching reaches the other options. */
const MAX_ROW_COUNT = 50;

export type FacetTitle = 'Make' | 'Model';

type FacetSheetProps = {
  title: FacetTitle;
  params: ListListingsParams;
  onApply: (changes: ListingFilters) => void;
  onClose: () => void;
};

/** Offers the makes or the models that are for sale, most common first. */
export function FacetSheet({ title, params, onApply, onClose }: FacetSheetProps): ReactNode {
  const query = useListingFacetsQuery();
  const [searchText, setSearchText] = useState('');
  const searchLabel = `Find a ${title.toLowerCase()}`;
  return (
    <Sheet title={title} onClose={onClose}>
      <SearchField
        label={searchLabel}
        placeholder={searchLabel}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryState query={query} skeleton={<ListSkeleton />}>
        {({ makes, models }) => {
          const facets = title === 'Make' ? makes : filterFacetsByMake(models, params.make);
          return <FacetList facets={searchFacets(facets, searchText)} onApply={onApply} />;
        }}
      </QueryState>
    </Sheet>
  );
}

type FacetListProps = Pick<FacetSheetProps, 'onApply'> & { facets: ListingFacet[] };

function FacetList({ facets, onApply }: FacetListProps): ReactNode {
  if (facets.length === 0) {
    return (
      <EmptyState
        icon="tag-search-outline"
        title="None for sale right now"
        message="Check the spelling, or try again another day."
      />
    );
  }
  return (
    <CardList>
      {facets.slice(0, MAX_ROW_COUNT).map((facet) => (
        <ListRow
          key={`${facet.make}/${facet.model}`}
          title={describeFacet(facet)}
          trailing={<Text color="textSecondary">{formatNumber(facet.listingCount)}</Text>}
          hasChevron={false}
          onPress={() => onApply({ make: facet.make, model: facet.model ?? undefined })}
        />
      ))}
      {facets.length > MAX_ROW_COUNT && (
        <NoteRow text={`Search to find ${formatNumber(facets.length - MAX_ROW_COUNT)} more`} />
      )}
    </CardList>
  );
}
