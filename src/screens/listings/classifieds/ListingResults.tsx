import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryBanner, QueryState } from '@/components/QueryState';
import type { ListingSummary, ListListingsParams } from '@/core/api/generated';
import { loadNextPage } from '@/core/api/pages';
import { formatCount, formatNumber } from '@/core/format';
import type { ListingSort } from '@/core/listings/filters';
import { useListingsQuery, useOwnListingsQuery } from '@/core/listings/queries';
import type { Action } from '@/ui/action';
import { Badge } from '@/ui/Badge';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { Icon } from '@/ui/Icon';
import { ListRow } from '@/ui/ListRow';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { ListingCard, ListingCardsSkeleton } from './ListingCard';
import { SortButton } from './SortButton';

type ListingResultsProps = {
  params: ListListingsParams;
  sort: ListingSort;
  onSortChange: (sort: ListingSort) => void;
  emptyAction: Action;
};

export function ListingResults({
  params,
  sort,
  onSortChange,
  emptyAction,
}: ListingResultsProps): ReactNode {
  const query = useListingsQuery({ ...params, sort });
  const listRef = useRef<FlashListRef<ListingSummary>>(null);
  useScrollToTop(listRef);
  const nextPageQuery = { data: query.data, error: query.error, refetch: query.fetchNextPage };
  return (
    <FlashList
      ref={listRef}
      data={query.data?.listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <ListingCard listing={item} />
        </View>
      )}
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={2}
      // By default a refresh inserts new listings above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <OwnListingsLink />
          <Row wrap justify="space-between" style={styles.summary}>
            <Text color="textSecondary" aria-live="polite">
              {query.data && formatCount(query.data.totalCount, 'aircraft', 'aircraft')}
            </Text>
            <SortButton sort={sort} onChange={onSortChange} />
          </Row>
          <QueryState query={query} skeleton={<ListingCardsSkeleton />} />
        </>
      }
      ListEmptyComponent={
        query.data && (
          <EmptyState
            icon="tag-search-outline"
            title="No aircraft for sale match these filters"
            action={emptyAction}
          />
        )
      }
      ListFooterComponent={
        query.hasNextPage ? (
          <View style={styles.item}>
            {query.isFetching ? <ListingCardsSkeleton /> : <QueryBanner query={nextPageQuery} />}
          </View>
        ) : null
      }
    />
  );
}

function OwnListingsLink(): ReactNode {
  const navigation = useNavigation();
  const listingCount = useOwnListingsQuery().data?.length;
  if (!listingCount) return null;
  return (
    <CardList>
      <ListRow
        leading={<Icon name="tag-multiple-outline" color="accent" />}
        title="My Listings"
        trailing={<Badge label={formatNumber(listingCount)} />}
        onPress={() => navigation.navigate('MyListings')}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  summary: { paddingHorizontal: spacing.xs },
  item: { paddingVertical: spacing.md / 2 },
});
