import { memo, type ReactNode } from 'react';
import { Circle, Defs, Path, RadialGradient, Stop, Text as SvgText } from 'react-native-svg';

import type { Box } from '@/core/traffic/boxIndex';
import { convertPolarToPoint } from '@/core/traffic/geometry';
import { scopeColors } from '@/ui/radarColors';
import { useColors } from '@/ui/theme';
import { fonts } from '@/ui/typography';

import { ScopeSvg } from './scopeLayers';

const VIEW_CONE_HALF_ANGLE_DEG = 25;
const CENTER_BOX: Box = { x: 0, y: 0, width: 16, height: 16 };

function getRingLabelBox(ringRadius: number): Box {
  return { x: 23, y: ringRadius - 11, width: 36, height: 12 };
}

/** The boxes of the center symbol and the ring labels. */
export function listFaceBoxes(radius: number): Box[] {
  return [CENTER_BOX, getRingLabelBox(radius / 2), getRingLabelBox(radius)];
}

function RangeRing({ radius, label }: { radius: number; label: string }): ReactNode {
  const box = getRingLabelBox(radius);
  return (
    <>
      <Circle r={radius} fill="none" stroke={scopeColors.ring} />
      <SvgText
        x={box.x - box.width / 2}
        y={box.y + box.height / 3}
        fill={useColors().textSecondary}
        fontFamily={fonts.regular}
        fontSize={11}
      >
        {label}
      </SvgText>
    </>
  );
}

function ViewCone({ radius }: { radius: number }): ReactNode {
  const { x, y } = convertPolarToPoint(VIEW_CONE_HALF_ANGLE_DEG, radius);
  return (
    <>
      <Defs>
        <RadialGradient id="viewCone" cx={0} cy={0} r={radius} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={scopeColors.viewCone} stopOpacity={0.22} />
          <Stop offset={1} stopColor={scopeColors.viewCone} stopOpacity={0.05} />
        </RadialGradient>
      </Defs>
      <Path d={`M0 0L${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}Z`} fill="url(#viewCone)" />
      <Path d={`M0 ${-radius}l6 -11h-12Z`} fill={useColors().text} />
    </>
  );
}

type ScopeFaceProps = { size: number; radius: number; rangeNm: number; hasHeading: boolean };

/** The parts of the scope that do not rotate. */
export const ScopeFace = memo(function ScopeFace({
  size,
  radius,
  rangeNm,
  hasHeading,
}: ScopeFaceProps): ReactNode {
  const colors = useColors();
  return (
    <ScopeSvg size={size}>
      <Circle testID="outer-ring" r={radius} fill={scopeColors.face} />
      <Path d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`} stroke={scopeColors.crosshair} />
      {hasHeading && <ViewCone radius={radius} />}
      <RangeRing radius={radius / 2} label={String(rangeNm / 2)} />
      <RangeRing radius={radius} label={`${rangeNm} NM`} />
      <Circle r={11} fill={colors.accent} opacity={0.22} />
      <Circle r={4.5} fill={colors.accent} stroke={colors.text} strokeWidth={1.5} />
    </ScopeSvg>
  );
});
