import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { formatBadgeCount } from '@/core/messages/format';
import { Text } from '@/ui/Text';
import { createStyles, radius } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

type UnreadBadgeProps = Pick<ViewProps, 'style'> & { count: number };

/** Hidden from screen readers: the control that it marks has the count in its label. */
export function UnreadBadge({ count, style }: UnreadBadgeProps): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
