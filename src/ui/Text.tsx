import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors, type ColorRole } from './theme';
import { textVariants, type TextVariant } from './typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'left' | 'center' | 'right';
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
