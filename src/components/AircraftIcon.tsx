import type { ReactNode } from 'react';
import { Svg } from 'react-native-svg';

import { IconTile } from '@/ui/IconTile';
import { useColors } from '@/ui/theme';

import { AircraftPlanView } from './AircraftPlanView';
import { aircraftShapes, type Configuration } from './aircraftShapes';

/** A shape is at most 100 units wide and long. The rest is the tile's padding. */
const VIEW_BOX_SIZE = 136;

type AircraftIconProps = { configuration: Configuration; size?: number };

export function AircraftIcon({ configuration, size = 40 }: AircraftIconProps): ReactNode {
  const { accent } = useColors();
  const shape = aircraftShapes[configuration];
  const viewBox = [
    -VIEW_BOX_SIZE / 2,
    (shape.length - VIEW_BOX_SIZE) / 2,
    VIEW_BOX_SIZE,
    VIEW_BOX_SIZE,
  ];
  return (
    <IconTile size={size}>
      <Svg aria-hidden width={size} height={size} viewBox={viewBox.join(' ')}>
        <AircraftPlanView shape={shape} fill={accent} stroke={accent} strokeWidth={2.5} />
      </Svg>
    </IconTile>
  );
}
