import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

type PhotoLabelProps = { text: string; side?: 'left' | 'right' };

/** Text over a bottom corner of a photo. */
export function PhotoLabel({ text, side = 'left' }: PhotoLabelProps): ReactNode {
  return (
    <View style={[useStyles().label, { [side]: spacing.sm }]}>
      <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
}));
