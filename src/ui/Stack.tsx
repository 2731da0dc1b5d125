import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './theme';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  padding?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
};

export function Column({
  gap,
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: StackProps): ReactNode {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    padding: padding && spacing[padding],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: StackProps & { wrap?: boolean }): ReactNode {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align="center" style={[direction, style]} {...props} />;
}
