import type { ReactNode } from 'react';
import { G, Path, Svg, Text as SvgText } from 'react-native-svg';

import { formatFeetAndInches } from '@/core/catalog/facts';
import { useColors } from '@/ui/theme';
import { fonts } from '@/ui/typography';

import { AircraftPlanView } from './AircraftPlanView';
import { aircraftShapes, type Configuration } from './aircraftShapes';

// In the units of a shape, which is at most 100 wide and long.
const DIMENSION_OFFSET = 8;
const LABEL_HALF_WIDTH = 17;
const VIEW_BOX_PADDING = 2;
const VIEW_BOX_MARGIN = 16;

/** A horizontal dimension line, centered on the origin, with its label in a gap. */
function DimensionLine({ extent, label }: { extent: number; label: string | null }): ReactNode {
  const colors = useColors();
  if (label === null) return null;
  const end = extent / 2;
  return (
    <>
      <Path
        d={`M${-end} -2.5v5m0 -2.5H${-LABEL_HALF_WIDTH}M${end} -2.5v5m0 -2.5H${LABEL_HALF_WIDTH}`}
        stroke={colors.muted}
        strokeWidth={0.5}
      />
      <SvgText
        y={2.8}
        textAnchor="middle"
        fontFamily={fonts.regular}
        fontSize={8}
        fill={colors.text}
      >
        {label}
      </SvgText>
    </>
  );
}

type AircraftDrawingProps = {
  configuration: Configuration;
  spanFt: number | null;
  lengthFt: number | null;
  width: number;
};

export function AircraftDrawing({
  configuration,
  spanFt,
  lengthFt,
  width,
}: AircraftDrawingProps): ReactNode {
  const colors = useColors();
  const shape = aircraftShapes[configuration];
  const viewWidth = 100 + VIEW_BOX_MARGIN;
  const viewHeight = shape.length + VIEW_BOX_MARGIN;
  const viewBox = [-50 - VIEW_BOX_PADDING, -VIEW_BOX_PADDING, viewWidth, viewHeight];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * viewHeight) / viewWidth}
      viewBox={viewBox.join(' ')}
    >
      <AircraftPlanView
        shape={shape}
        fill={colors.accentTint}
        stroke={colors.accent}
        strokeWidth={0.8}
      />
      <G transform={`translate(0 ${shape.length + DIMENSION_OFFSET})`}>
        <DimensionLine extent={shape.span} label={formatFeetAndInches(spanFt)} />
      </G>
      <G
        transform={`translate(${shape.span / 2 + DIMENSION_OFFSET} ${shape.length / 2}) rotate(-90)`}
      >
        <DimensionLine extent={shape.length} label={formatFeetAndInches(lengthFt)} />
      </G>
    </Svg>
  );
}
