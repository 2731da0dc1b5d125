import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import { useColors, type ColorRole } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Hidden from screen readers: the control that contains the icon carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
