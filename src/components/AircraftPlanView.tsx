import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { AircraftShape } from './aircraftShapes';

// The halves overlap slightly, or antialiasing leaves a seam on the centerline.
const MIRROR_TRANSFORM = 'translate(0.3 0) scale(-1 1)';

function MirroredPaths({ paths }: { paths: string[] }): ReactNode {
  return paths.map((path) => (
    <G key={path}>
      <Path d={path} />
      <Path d={path} transform={MIRROR_TRANSFORM} />
    </G>
  ));
}

type AircraftPlanViewProps = {
  shape: AircraftShape;
  fill: string;
  stroke: string;
  strokeWidth: number;
};

/** Draws both halves of `shape`, in its own coordinates, inside an Svg. */
export function AircraftPlanView({
  shape,
  fill,
  stroke,
  strokeWidth,
}: AircraftPlanViewProps): ReactNode {
  return (
    <G stroke={stroke} strokeWidth={strokeWidth} strokeLinejoin="round" strokeLinecap="round">
      <G fill={fill}>
        <MirroredPaths paths={shape.outlines} />
      </G>
      <G fill="none" strokeWidth={strokeWidth * 0.7}>
        <MirroredPaths paths={shape.details} />
      </G>
    </G>
  );
}
