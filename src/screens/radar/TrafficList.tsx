import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CardListItem } from '@/ui/Card';
import { ListSkeleton } from '@/ui/Skeleton';
import { spacing } from '@/ui/theme';

import { TargetDetails } from './TargetDetails';
import { TargetRow } from './TargetRow';
import type { Traffic } from './useTraffic';

export type TrafficListProps = {
  traffic: Traffic;
  headingDeg: number | null;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
};

/** The visible targets, nearest first. The selected row expands to its details. */
export function TrafficList({
  traffic,
  headingDeg,
  selectedId,
  onSelect,
}: TrafficListProps): ReactNode {
  const targets = traffic.visibleTargets;
  return (
    <FlashList
      data={targets}
      keyExtractor={({ target }) => target.icao24}
      // Following a row as the order changes would scroll the nearest targets out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListEmptyComponent={traffic.feed.status === 'loading' ? <ListSkeleton hasIcons /> : null}
      renderItem={({ item, index }) => (
        <CardListItem isFirst={index === 0} isLast={index === targets.length - 1}>
          {item.target.icao24 === selectedId ? (
            <TargetDetails estimate={item} headingDeg={headingDeg} onClose={() => onSelect(null)} />
          ) : (
            <TargetRow estimate={item} headingDeg={headingDeg} onSelect={onSelect} />
          )}
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
