import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DirectiveSummary } from '@/core/api/generated';
import { formatDate } from '@/core/format';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { DirectiveBadges, type SerialMatch } from './DirectiveBadges';
import { useOpenDirective } from './useOpenDirective';

type DirectiveRowProps = {
  directive: DirectiveSummary;
  serialMatch?: SerialMatch;
  /** A line below the subject, such as the affected product. */
  caption?: string | null;
  /** Badges after the directive's own. */
  badges?: ReactNode;
  /** A control beside the row, with its own touch target. */
  trailing?: ReactNode;
};

/** Opens Directive Detail when pressed. */
export function DirectiveRow({
  directive,
  serialMatch,
  caption,
  badges,
  trailing,
}: DirectiveRowProps): ReactNode {
  const openDirective = useOpenDirective();
  const effectiveDate = directive.effectiveDate && formatDate(directive.effectiveDate);
  return (
    <Row>
      <Touchable onPress={() => openDirective(directive)} style={styles.content}>
        <Row wrap justify="space-between" style={styles.heading}>
          <Text variant="identifier">{directive.number}</Text>
          {effectiveDate ? (
            <Text aria-label={`Effective ${effectiveDate}`} variant="caption" color="textSecondary">
              {effectiveDate}
            </Text>
          ) : null}
        </Row>
        <Text numberOfLines={3}>{directive.subject}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </Text>
        ) : null}
        <View style={styles.badges}>
          <DirectiveBadges directive={directive} serialMatch={serialMatch}>
            {badges}
          </DirectiveBadges>
        </View>
      </Touchable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { columnGap: spacing.sm },
  badges: { marginTop: spacing.xs },
  trailing: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
