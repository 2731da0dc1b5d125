import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { Marker } from '@/core/traffic/projection';

import { ScopeSvg } from './scopeLayers';
import { getTargetColor } from './targetColor';

/** Draws all trails of one color as one path, in which a dot is a short line with round caps. */
export function TargetTrails({ size, markers }: { size: number; markers: Marker[] }): ReactNode {
  const pathsByColor = new Map<string, string>();
  for (const { estimate, trail } of markers) {
    const color = getTargetColor(estimate.target);
    const dots = trail.map(({ x, y }) => `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`).join('');
    if (dots) pathsByColor.set(color, (pathsByColor.get(color) ?? '') + dots);
  }
  return (
    <ScopeSvg size={size}>
      {Array.from(pathsByColor, ([color, path]) => (
        <Path
          key={color}
          d={path}
          stroke={color}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeOpacity={0.4}
        />
      ))}
    </ScopeSvg>
  );
}
