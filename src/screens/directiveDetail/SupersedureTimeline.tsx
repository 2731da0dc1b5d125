import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DirectiveStatusBadge } from '@/components/DirectiveBadges';
import { useOpenDirective } from '@/components/useOpenDirective';
import { useEntitlement } from '@/core/accounts/hooks';
import type { SupersedureEntry } from '@/core/api/generated';
import { isInFreeTier } from '@/core/directives/labels';
import { formatDate, joinFacts } from '@/core/format';
import { CardList } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type TimelineRowProps = {
  entry: SupersedureEntry;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
};

function TimelineRow({ entry, isSelected, isFirst, isLast }: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const openDirective = useOpenDirective();
  const { isPaid } = useEntitlement();
  const { number, directive } = entry;
  const caption = joinFacts(
    isSelected && 'This directive',
    directive === null && 'No document in the FAA’s data',
    directive?.effectiveDate && formatDate(directive.effectiveDate),
  );
  const content = (
    <>
      <View style={styles.axis}>
        <View style={[styles.upperLine, !isFirst && styles.visibleLine]} />
        <View style={[styles.marker, isSelected && styles.selectedMarker]} />
        <View style={[styles.lowerLine, !isLast && styles.visibleLine]} />
      </View>
      <Column fill align="flex-start" style={styles.text}>
        <Text variant="identifier">{number}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
        {directive && <DirectiveStatusBadge directive={directive} />}
      </Column>
    </>
  );
  if (directive === null || isSelected) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable onPress={() => openDirective(directive)} style={styles.row}>
      {content}
      <Icon
        name={isPaid || isInFreeTier(directive) ? 'chevron-right' : 'lock-outline'}
        color="muted"
      />
    </Touchable>
  );
}

type SupersedureTimelineProps = {
  /** Oldest first. */
  entries: SupersedureEntry[];
  selectedId: string;
};

export function SupersedureTimeline({ entries, selectedId }: SupersedureTimelineProps): ReactNode {
  return (
    <CardList>
      <View style={useStyles().timeline}>
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.directive?.id ?? entry.number}
            entry={entry}
            isSelected={entry.directive?.id === selectedId}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </CardList>
  );
}

const useStyles = createStyles((colors) => ({
  timeline: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { gap: 2, paddingVertical: spacing.sm },
  axis: { alignSelf: 'stretch', alignItems: 'center' },
  upperLine: { width: 2, height: spacing.md },
  lowerLine: { width: 2, flex: 1 },
  visibleLine: { backgroundColor: colors.border },
  marker: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  selectedMarker: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
