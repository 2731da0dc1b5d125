import type { ReactNode } from 'react';
import { View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing, useColors } from '@/ui/theme';

const CORNERS_PATH = [
  'M4 36V20Q4 4 20 4H40',
  'M280 4H300Q316 4 316 20V36',
  'M316 104V120Q316 136 300 136H280',
  'M40 136H20Q4 136 4 120V104',
].join(' ');

export function FramingGuide(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column align="center" gap="lg">
      <Svg aria-hidden width="100%" height={140} viewBox="0 0 320 140">
        <G fill="none" strokeLinecap="round">
          {/* The outline keeps the corners visible on a white fuselage. */}
          <Path d={CORNERS_PATH} stroke={colors.scrim} strokeWidth={7} />
          <Path d={CORNERS_PATH} stroke={colors.onPrimary} strokeWidth={4} />
        </G>
      </Svg>
      <View style={styles.hint}>
        <Text variant="captionStrong" color="onPrimary" align="center">
          Fit the tail number in the frame
        </Text>
      </View>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  hint: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.scrim,
  },
}));
