import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { createStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** Read by screen readers, which skip `trailingIcon`. */
  hint?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  trailingIcon,
  hint,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      aria-selected={isSelected}
      accessibilityHint={hint}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
