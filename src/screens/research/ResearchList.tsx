import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectiveRow } from '@/components/DirectiveRow';
import { QueryPlaceholder } from '@/components/QueryState';
import type { AircraftDirectives } from '@/core/api/generated';
import type { Product } from '@/core/research/products';
import { buildListEntries, emptyFilter, type ListEntry } from '@/core/research/sections';
import type { AircraftResearch } from '@/db/equipment';
import { useNewDirectiveIds } from '@/db/savedAircraft';
import { AddToReportButton } from '@/screens/report/AddToReportButton';
import { Badge } from '@/ui/Badge';
import { CardListItem } from '@/ui/Card';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { SectionHeader } from '@/ui/Section';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { AirframeNotices } from './AirframeNotices';
import { ComponentCard } from './ComponentCard';
import { FilterBar } from './FilterBar';
import { ResearchEmptyState } from './ResearchEmptyState';
import { ResearchHeader } from './ResearchHeader';
import { useHeaderFilter } from './useHeaderFilter';

function renderEntry(
  { item, index }: ListRenderItemInfo<ListEntry>,
  directives: AircraftDirectives,
  newIds: string[],
): ReactElement {
  if (item.type === 'header') {
    return (
      <View style={index > 0 && styles.laterSection}>
        <SectionHeader title={item.title} count={item.count} />
      </View>
    );
  }
  return (
    <CardListItem isFirst={item.isFirst} isLast={item.isLast}>
      <DirectiveRow
        directive={item.directive}
        serialMatch={item.directive.serialMatch}
        badges={
          newIds.includes(item.directive.id) && (
            <Badge tone="warning" icon="bell-ring-outline" label="New" />
          )
        }
        trailing={<AddToReportButton directive={item.directive} source={directives} />}
      />
    </CardListItem>
  );
}

type ResearchListProps = {
  directives: AircraftDirectives;
  research: AircraftResearch;
  initialProduct: Product;
};

export function ResearchList({
  directives,
  research,
  initialProduct,
}: ResearchListProps): ReactNode {
  const { query } = research;
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [product, setProduct] = useState(initialProduct);
  const newIds = useNewDirectiveIds(directives);
  const [filter, setFilter] = useHeaderFilter(listRef);
  // After a change of equipment, `directives` is still the list for the previous equipment.
  const isUpdating = query.isPlaceholderData && product !== 'airframe';
  const entries = useMemo(
    () => (isUpdating ? [] : buildListEntries(directives, product, filter ?? emptyFilter)),
    [directives, product, filter, isUpdating],
  );
  const { state, isLocked } = directives[product];
  const isAvailable = state !== 'not_loaded' && !isLocked;

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={(info) => renderEntry(info, directives, newIds)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <ResearchHeader
            directives={directives}
            query={query}
            product={product}
            onChangeProduct={setProduct}
          />
          {filter && <FilterBar filter={filter} onChange={setFilter} />}
          {isAvailable &&
            (product === 'airframe' ? (
              <AirframeNotices directives={directives} />
            ) : (
              <ComponentCard directives={directives} component={product} research={research} />
            ))}
        </Column>
      }
      ListEmptyComponent={
        isUpdating ? (
          <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
        ) : (
          <ResearchEmptyState
            directives={directives}
            product={product}
            onClearFilter={() => setFilter(null)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  laterSection: { paddingTop: spacing.lg },
});
