import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { tones, useColors, type Tone } from './theme';

type IconTileProps = {
  icon?: IconName;
  /** A drawing to show instead of `icon`. */
  children?: ReactNode;
  tone?: Tone;
  size?: number;
};

export function IconTile({ icon, children, tone = 'accent', size = 40 }: IconTileProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = tones[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors[background],
      }}
    >
      {icon ? <Icon name={icon} size={size * 0.55} color={foreground} /> : children}
    </Column>
  );
}
