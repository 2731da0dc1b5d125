import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { radius, spacing, tones, useColors, type Tone } from './theme';
import { COMPACT_FONT_SCALE } from './typography';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text
        variant="badge"
        color={foreground}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
