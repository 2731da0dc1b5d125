import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DatasetNotice } from '@/components/DatasetNotice';
import { QueryState } from '@/components/QueryState';
import { useSearchQuery } from '@/core/aircraft/queries';
import {
  buildResultItems,
  getResultLimit,
  type ResultGroup,
  type ResultItem,
} from '@/core/aircraft/search';
import type { SearchResults } from '@/core/api/generated';
import { CardListItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ActionRow, NoteRow } from '@/ui/ListRow';
import { useContentPadding } from '@/ui/Screen';
import { SectionHeader } from '@/ui/Section';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { ModelRow, RegistrationRow } from './rows';
import { SourceNote } from './SourceNote';

/** The groups that "Show all" has expanded. A new query collapses them. */
function useExpandedGroups(queryText: string): [ResultGroup[], (group: ResultGroup) => void] {
  const [expansion, setExpansion] = useState({ queryText, groups: [] as ResultGroup[] });
  const groups = expansion.queryText === queryText ? expansion.groups : [];
  return [groups, (group) => setExpansion({ queryText, groups: [...groups, group] })];
}

type ResultNoticesProps = { results: SearchResults; onClear: () => void };

function ResultNotices({ results, onClear }: ResultNoticesProps): ReactNode {
  const { dataset, modelCount, registrationCount } = results;
  const hasNoMatch = modelCount + registrationCount === 0 && dataset.state !== 'not_loaded';
  return (
    <>
      <DatasetNotice dataset={dataset} />
      {hasNoMatch && (
        <EmptyState
          icon="airplane-search"
          title="No match — check spelling or try the tail number"
          action={{ label: 'Clear search', onPress: onClear }}
        />
      )}
    </>
  );
}

type SearchResultListProps = { queryText: string; onClear: () => void };

export function SearchResultList({ queryText, onClear }: SearchResultListProps): ReactNode {
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<ResultItem>>(null);
  const [expandedGroups, expandGroup] = useExpandedGroups(queryText);
  const query = useSearchQuery(queryText, getResultLimit(expandedGroups));
  const items = query.data ? buildResultItems(query.data, queryText, expandedGroups) : [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryText]);

  function renderItem({ item }: { item: ResultItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.groupHeader}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    return (
      <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
        {item.type === 'model' && <ModelRow model={item.model} queryText={queryText} />}
        {item.type === 'registration' && (
          <RegistrationRow registration={item.registration} queryText={queryText} />
        )}
        {item.type === 'showAll' && (
          <ActionRow
            label={item.label}
            isBusy={expandedGroups.includes(item.group)}
            onPress={() => expandGroup(item.group)}
          />
        )}
        {item.type === 'truncation' && <NoteRow text={item.label} />}
      </CardListItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // Each query has its own order, so no row should hold its position on screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{ ...contentPadding, paddingTop: 0 }}
      ListHeaderComponent={
        <Column gap="sm" style={styles.notices}>
          <QueryState query={query} skeleton={<ListSkeleton hasIcons />}>
            {(results) => <ResultNotices results={results} onClear={onClear} />}
          </QueryState>
        </Column>
      }
      ListFooterComponent={
        query.data && items.length > 0 ? <SourceNote dataset={query.data.dataset} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  notices: { paddingTop: spacing.xs },
  groupHeader: { paddingTop: spacing.md },
});
