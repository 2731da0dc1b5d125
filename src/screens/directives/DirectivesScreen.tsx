import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DatasetNotice } from '@/components/DatasetNotice';
import { DirectiveFooter } from '@/components/DirectiveFooter';
import { DirectiveRow } from '@/components/DirectiveRow';
import { QueryPlaceholder, QueryState } from '@/components/QueryState';
import { TabScreen } from '@/components/TabScreen';
import type { DirectiveListItem } from '@/core/api/generated';
import { listUniqueItems, loadNextPage } from '@/core/api/pages';
import { describeDataset } from '@/core/datasets';
import { useDirectiveSearchQuery, type DirectiveSearchQuery } from '@/core/directives/queries';
import { hasSearchText } from '@/core/directives/search';
import { AddToReportButton } from '@/screens/report/AddToReportButton';
import { CardListItem, Divider } from '@/ui/Card';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { ResultsHeader } from './ResultsHeader';
import { SavedAircraftSection } from './SavedAircraftSection';
import { SearchForm } from './SearchForm';
import { TailNumberShortcut } from './TailNumberShortcut';
import { useDirectiveSearch } from './useDirectiveSearch';

/** Shows why a further page is missing, so that a partial list never looks complete. */
function NextPageState({ query }: { query: DirectiveSearchQuery }): ReactNode {
  if (!query.hasNextPage) return null;
  return (
    <Column style={styles.nextPage}>
      <QueryPlaceholder
        query={{ data: undefined, error: query.error, refetch: query.fetchNextPage }}
        skeleton={<ListSkeleton rowCount={2} />}
      />
    </Column>
  );
}

export function DirectivesScreen(): ReactNode {
  const state = useDirectiveSearch();
  const query = useDirectiveSearchQuery(state.search);
  const directives = query.data ? listUniqueItems(query.data) : [];
  const firstPage = query.data?.pages[0];
  const listRef = useRef<FlashListRef<DirectiveListItem>>(null);
  useScrollToTop(listRef);

  return (
    <TabScreen title="Directives">
      <FlashList
        ref={listRef}
        data={directives}
        keyExtractor={(directive) => directive.id}
        renderItem={({ item, index }) => (
          <CardListItem isFirst={index === 0} isLast={index === directives.length - 1}>
            <DirectiveRow
              directive={item}
              caption={item.productName}
              trailing={firstPage && <AddToReportButton directive={item} source={firstPage} />}
            />
          </CardListItem>
        )}
        ListHeaderComponent={
          <Column gap="md">
            <SearchForm {...state} />
            {!hasSearchText(state.search) && <SavedAircraftSection />}
            <TailNumberShortcut text={state.search.q} />
            <QueryState query={query} skeleton={<ListSkeleton />} />
            {firstPage && <DatasetNotice dataset={firstPage.dataset} />}
            {firstPage && <ResultsHeader page={firstPage} {...state} />}
          </Column>
        }
        ListFooterComponent={<NextPageState query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={2}
        // A new search must not keep a row of the previous one in view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Divider />
      <Column padding="xs">
        {firstPage && (
          <Text variant="footnote" color="textSecondary" align="center">
            {describeDataset(firstPage.dataset)}
          </Text>
        )}
        <DirectiveFooter />
      </Column>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  nextPage: { paddingTop: spacing.md },
});
