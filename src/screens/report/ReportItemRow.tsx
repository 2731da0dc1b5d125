import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DirectiveStatusBadge, SerialMatchBadge } from '@/components/DirectiveBadges';
import {
  describeCompliance,
  getItemState,
  itemStateLabels,
  type DueReference,
} from '@/core/reports/compliance';
import { getItemKey } from '@/core/reports/editing';
import type { ReportItem } from '@/core/reports/schema';
import { describeRevision } from '@/core/reports/sections';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

const stateTones = {
  complied: 'success',
  not_applicable: 'neutral',
  open: 'warning',
  overdue: 'danger',
} as const;

type ReportItemRowProps = DueReference & {
  reportId: string;
  sectionId: string;
  item: ReportItem;
  /** How the server's data differs from the snapshot. */
  updateLabel: string | undefined;
  isSelected: boolean;
  onToggle: (itemKey: string) => void;
};

/** Its props keep their identity across edits of other items, so that an edit renders one row. */
export const ReportItemRow = memo(function ReportItemRow({
  reportId,
  sectionId,
  item,
  updateLabel,
  isSelected,
  onToggle,
  ...reference
}: ReportItemRowProps): ReactNode {
  const navigation = useNavigation();
  const { directive, compliance, serialMatch } = item;
  const state = getItemState(compliance, reference);
  const summary = describeCompliance(compliance, reference);
  const isOutOfRange = serialMatch === 'out_of_range' && state === 'open';
  const isHistorical = directive.status !== 'current';
  return (
    <Row align="stretch">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={`Select ${directive.number}`}
        onPress={() => onToggle(getItemKey(sectionId, directive.id))}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'check-circle' : 'circle-outline'}
          color={isSelected ? 'accent' : 'muted'}
        />
      </Touchable>
      <Touchable
        onPress={() =>
          navigation.navigate('ReportItem', { reportId, sectionId, directiveId: directive.id })
        }
        style={styles.content}
      >
        <Row wrap gap="xs" justify="space-between">
          <Text variant="identifier">{directive.number}</Text>
          <Badge label={itemStateLabels[state]} tone={stateTones[state]} />
        </Row>
        <Text numberOfLines={2}>{directive.subject}</Text>
        <Text variant="caption" color="textSecondary">
          {describeRevision(directive)}
        </Text>
        {summary !== '' && (
          <Text
            variant="captionStrong"
            color={state === 'overdue' ? 'danger' : 'textSecondary'}
            numberOfLines={2}
          >
            {summary}
          </Text>
        )}
        {(updateLabel !== undefined || isHistorical || isOutOfRange) && (
          <Row wrap gap="xs" style={styles.badges}>
            {updateLabel !== undefined && <Badge tone="warning" label={updateLabel} />}
            {isHistorical && <DirectiveStatusBadge directive={directive} />}
            {isOutOfRange && <SerialMatchBadge serialMatch="out_of_range" />}
          </Row>
        )}
      </Touchable>
    </Row>
  );
});

const styles = StyleSheet.create({
  checkbox: { width: 48, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, gap: 1, paddingRight: spacing.lg, paddingVertical: spacing.md },
  badges: { marginTop: spacing.xs },
});
