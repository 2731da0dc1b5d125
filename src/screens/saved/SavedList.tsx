import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OfflineBanner } from '@/components/QueryState';
import { useIsOnline } from '@/core/deviceState';
import { formatCount } from '@/core/format';
import { useUpdateRecord } from '@/db/recordHooks';
import type { RecordStore } from '@/db/recordStore';
import type { SortedRecords } from '@/db/sortedRecords';
import { Banner } from '@/ui/Banner';
import { CardListItem } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useContentPadding } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { SwipeableRow } from '@/ui/SwipeableRow';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useShowToast } from '@/ui/Toast';

type SavedListProps<Value> = {
  store: RecordStore<Value>;
  list: SortedRecords<Value>;
  getId: (value: Value) => string;
  /** Names the record in the undo message. */
  getName: (value: Value) => string;
  renderRow: (value: Value) => ReactNode;
  onOpen: (value: Value) => void;
  emptyState: ReactNode;
};

function ListNotices({ unreadableCount }: { unreadableCount: number }): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && unreadableCount === 0) return null;
  return (
    <Column gap="sm" style={styles.notices}>
      {!isOnline && <OfflineBanner message="Everything saved here still opens." />}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          icon="file-alert-outline"
          title={`${formatCount(unreadableCount, 'saved item')} can’t be opened`}
          message="Nothing was deleted. Updating Tailscope may fix this."
        />
      )}
    </Column>
  );
}

/** One segment of the Saved tab, with swipe to delete and undo. */
export function SavedList<Value>({
  store,
  list,
  getId,
  getName,
  renderRow,
  onOpen,
  emptyState,
}: SavedListProps<Value>): ReactNode {
  const contentPadding = useContentPadding();
  const showToast = useShowToast();
  const { mutate } = useUpdateRecord(store);
  const { records, unreadableCount, status, reloadRecords } = list;

  function deleteRecord(value: Value): void {
    const id = getId(value);
    const action = { label: 'Undo', onPress: () => mutate({ id, update: () => value }) };
    mutate(
      { id, update: () => null },
      { onSuccess: () => showToast({ message: `Deleted ${getName(value)}`, action }) },
    );
  }

  const placeholders = {
    pending: <ListSkeleton rowCount={3} hasIcons />,
    error: (
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title="Couldn’t read this device’s storage"
        action={{ label: 'Retry', onPress: reloadRecords }}
      />
    ),
    success: <>{emptyState}</>,
  };

  return (
    <FlashList
      data={records}
      keyExtractor={getId}
      contentContainerStyle={contentPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<ListNotices unreadableCount={unreadableCount} />}
      ListEmptyComponent={placeholders[status]}
      ListFooterComponent={
        records.length > 0 ? (
          <Text variant="caption" color="textSecondary" align="center" style={styles.hint}>
            Kept on this device. Swipe left to delete.
          </Text>
        ) : null
      }
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === records.length - 1}>
          {/* The key keeps a recycled row from inheriting another's open state. */}
          <SwipeableRow
            key={getId(item)}
            onPress={() => onOpen(item)}
            onDelete={() => deleteRecord(item)}
          >
            {renderRow(item)}
          </SwipeableRow>
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  notices: { marginBottom: spacing.lg },
  hint: { marginTop: spacing.md },
});
