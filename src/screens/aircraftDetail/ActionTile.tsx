import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

type ActionTileProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  isLocked?: boolean;
  onPress: () => void;
};

/** Two tiles share a line of a wrapping Row. */
export function ActionTile({
  icon,
  title,
  subtitle,
  isLocked = false,
  onPress,
}: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}${isLocked ? ', locked' : ''}`}
      onPress={() => onPress()}
      style={styles.tile}
    >
      <IconTile icon={icon} size={36} />
      <Column fill>
        <Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </Text>
        <Row gap="xs">
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.subtitle}
          >
            {subtitle}
          </Text>
          {isLocked && <Icon name="lock" size={13} color="textSecondary" />}
        </Row>
      </Column>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  subtitle: { flexShrink: 1 },
}));
