import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { MIN_TOUCH_SIZE, radius, spacing, tones, useColors, type ColorRole } from './theme';
import { Touchable } from './Touchable';

const variants = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: tones.accent,
  danger: tones.danger,
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Shares a Row's width equally with its siblings. */
  fill?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  disabled = false,
  fill = false,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = variants[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, fill && styles.fill, { backgroundColor: colors[background] }]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="headline" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type TextButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { color?: ColorRole };

export function TextButton({
  label,
  onPress,
  disabled,
  color = 'accent',
}: TextButtonProps): ReactNode {
  return (
    <Touchable disabled={disabled} onPress={() => onPress()} style={styles.textButton}>
      <Text variant="bodyStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  fill: { flex: 1 },
  label: { flexShrink: 1 },
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
