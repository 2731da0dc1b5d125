import { memo, type ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { convertPolarToPoint } from '@/core/traffic/geometry';
import { scopeColors } from '@/ui/radarColors';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { Anchor, getCenteredStyle, ScopeSvg, Upright } from './scopeLayers';

/** The space that the rose needs outside the outer ring. */
export const ROSE_WIDTH = 30;
const TEXT_OFFSET = 19;
const textBoxStyle = getCenteredStyle(24, 24);
const cardinalNames: Record<number, string> = { 0: 'N', 90: 'E', 180: 'S', 270: 'W' };

function listAnglesDeg(stepDeg: number): number[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg);
}

function buildTickPath(stepDeg: number, radius: number, length: number): string {
  return listAnglesDeg(stepDeg)
    .map((angleDeg) => {
      const start = convertPolarToPoint(angleDeg, radius);
      const end = convertPolarToPoint(angleDeg, radius + length);
      return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
    })
    .join('');
}

function DirectionText({ angleDeg }: { angleDeg: number }): ReactNode {
  const cardinalName = cardinalNames[angleDeg];
  const cardinalColor = angleDeg === 0 ? 'warning' : 'text';
  return (
    <Column align="center" justify="center" style={textBoxStyle}>
      <Text
        allowFontScaling={false}
        variant={cardinalName ? 'bodyStrong' : 'footnote'}
        color={cardinalName ? cardinalColor : 'textSecondary'}
      >
        {cardinalName ?? angleDeg / 10}
      </Text>
    </Column>
  );
}

type CompassRoseProps = { size: number; radius: number; rotationDeg: SharedValue<number> };

export const CompassRose = memo(function CompassRose({
  size,
  radius,
  rotationDeg,
}: CompassRoseProps): ReactNode {
  return (
    <>
      <ScopeSvg size={size}>
        <Path d={buildTickPath(5, radius, 4)} stroke={scopeColors.minorTick} />
        <Path d={buildTickPath(30, radius, 8)} stroke={scopeColors.majorTick} strokeWidth={1.5} />
      </ScopeSvg>
      {listAnglesDeg(30).map((angleDeg) => (
        <Anchor key={angleDeg} point={convertPolarToPoint(angleDeg, radius + TEXT_OFFSET)}>
          <Upright rotationDeg={rotationDeg}>
            <DirectionText angleDeg={angleDeg} />
          </Upright>
        </Anchor>
      ))}
    </>
  );
});
