import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SELECTION_RADIUS } from '@/core/traffic/labelLayout';
import type { Marker } from '@/core/traffic/projection';
import { scopeColors } from '@/ui/radarColors';
import { colorsByScheme } from '@/ui/theme';

import { Anchor, getCenteredStyle } from './scopeLayers';
import { getTargetColor } from './targetColor';

const STALE_OPACITY = 0.4;
const GROUND_SCALE = 0.6;
const ARROWHEAD_PATH = 'M0 -9.5L7.5 8.5L0 4.5L-7.5 8.5Z';

type TargetSymbolProps = {
  size: number;
  color: string;
  trackDeg: number | null;
  vectorLength: number;
};

/** An arrowhead with its motion vector, or a dot if the track is unknown. */
export const TargetSymbol = memo(function TargetSymbol({
  size,
  color,
  trackDeg,
  vectorLength,
}: TargetSymbolProps): ReactNode {
  const hasVector = trackDeg !== null && vectorLength > size / 2;
  return (
    <View
      style={[getCenteredStyle(size, size), { transform: [{ rotate: `${trackDeg ?? 0}deg` }] }]}
    >
      {hasVector && (
        <View style={[styles.vector, { height: vectorLength, backgroundColor: color }]} />
      )}
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        {trackDeg === null ? (
          <Circle r={5.5} fill={color} stroke={scopeColors.face} />
        ) : (
          <Path d={ARROWHEAD_PATH} fill={color} stroke={scopeColors.face} strokeLinejoin="round" />
        )}
      </Svg>
    </View>
  );
});

type TargetMarkerProps = {
  marker: Marker;
  size: number;
  transitionMs: number;
  isSelected: boolean;
};

export function TargetMarker({
  marker,
  size,
  transitionMs,
  isSelected,
}: TargetMarkerProps): ReactNode {
  const { target, isStale } = marker.estimate;
  return (
    <Anchor
      testID={`marker-${marker.id}`}
      point={marker.point}
      transitionMs={transitionMs}
      opacity={isStale ? STALE_OPACITY : 1}
    >
      <TargetSymbol
        size={target.onGround ? size * GROUND_SCALE : size}
        color={getTargetColor(target)}
        trackDeg={target.trackDeg}
        vectorLength={marker.vectorLength}
      />
      {isSelected && <View style={styles.selectionRing} />}
    </Anchor>
  );
}

const styles = StyleSheet.create({
  vector: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    width: 1,
    marginLeft: -0.5,
    opacity: 0.7,
  },
  selectionRing: {
    ...getCenteredStyle(2 * SELECTION_RADIUS, 2 * SELECTION_RADIUS),
    borderWidth: 1.5,
    borderRadius: SELECTION_RADIUS,
    borderColor: colorsByScheme.dark.text,
  },
});
