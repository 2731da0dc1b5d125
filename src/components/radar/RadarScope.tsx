import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useReducedMotion, type SharedValue } from 'react-native-reanimated';

import type { RangeNm } from '@/core/traffic/filters';
import type { Position } from '@/core/traffic/geometry';
import { layOutLabels, type Label } from '@/core/traffic/labelLayout';
import {
  findTappedMarker,
  markerSizeByRange,
  projectMarkers,
  type Marker,
} from '@/core/traffic/projection';
import type { TargetEstimate } from '@/core/traffic/tracking';

import { CompassRose, ROSE_WIDTH } from './CompassRose';
import { listFaceBoxes, ScopeFace } from './ScopeFace';
import { RotatingLayer } from './scopeLayers';
import { TargetLabel } from './TargetLabel';
import { TargetMarker } from './TargetMarker';
import { TargetTrails } from './TargetTrails';

export const SCOPE_UPDATE_INTERVAL_MS = 1_000;
/** At a longer range an airliner moves less than a point per update, which needs no transition. */
const MAX_ANIMATED_RANGE_NM = 10;
/** Labels can cover the ticks of the rose, but not its text. */
const LABEL_OVERHANG = 10;

type RadarScopeProps = {
  size: number;
  center: Position;
  rangeNm: RangeNm;
  /** Nearest first. */
  targets: TargetEstimate[];
  /** The heading at the top of the scope. It changes on the UI thread, without a render. */
  rotationDeg: SharedValue<number>;
  /** `rotationDeg` at the time of this update, for the label layout. Null if north is up. */
  headingDeg: number | null;
  selectedId: string | null;
  onSelect: (id: string | null) => void;
};

type ScopeLayout = { props: RadarScopeProps; radius: number; markers: Marker[]; labels: Label[] };

function computeLayout(props: RadarScopeProps, previousLabels: Label[]): ScopeLayout {
  const { size, center, rangeNm, targets, headingDeg, selectedId } = props;
  const radius = size / 2 - ROSE_WIDTH;
  const markers = projectMarkers(targets, { center, rangeNm, radius });
  const labels = layOutLabels(markers, {
    headingDeg: headingDeg ?? 0,
    radius: radius + LABEL_OVERHANG,
    markerSize: markerSizeByRange[rangeNm],
    reservedBoxes: listFaceBoxes(radius),
    selectedId,
    previousLabels,
  });
  return { props, radius, markers, labels };
}

/** The layout is state because each one starts from the label slots of the previous one. */
function useScopeLayout(props: RadarScopeProps): ScopeLayout {
  const [layout, setLayout] = useState(() => computeLayout(props, []));
  if (layout.props !== props) setLayout(computeLayout(props, layout.labels));
  return layout;
}

export function RadarScope(props: RadarScopeProps): ReactNode {
  const { size, rangeNm, rotationDeg, headingDeg, selectedId, onSelect } = props;
  const { radius, markers, labels } = useScopeLayout(props);
  const isAnimated = !useReducedMotion() && rangeNm <= MAX_ANIMATED_RANGE_NM;
  const transitionMs = isAnimated ? SCOPE_UPDATE_INTERVAL_MS : 0;

  const tapGesture = useTapGesture({
    testID: 'scope-tap',
    runOnJS: true,
    onActivate: ({ x, y }) => {
      const tap = { x: x - size / 2, y: y - size / 2 };
      onSelect(findTappedMarker(markers, tap, rotationDeg.get())?.id ?? null);
    },
  });

  return (
    <GestureDetector gesture={tapGesture}>
      <View
        accessible
        role="img"
        aria-label={`Radar scope, ${rangeNm} nautical miles`}
        accessibilityHint="Choose Show list to hear each aircraft"
        style={[styles.scope, { width: size, height: size }]}
      >
        <ScopeFace size={size} radius={radius} rangeNm={rangeNm} hasHeading={headingDeg !== null} />
        {/* The key prevents a transition between the positions of two different scales. */}
        <RotatingLayer key={radius / rangeNm} rotationDeg={rotationDeg}>
          <CompassRose size={size} radius={radius} rotationDeg={rotationDeg} />
          <TargetTrails size={size} markers={markers} />
          {sortById(markers, (marker) => marker.id).map((marker) => (
            <TargetMarker
              key={marker.id}
              marker={marker}
              size={markerSizeByRange[rangeNm]}
              transitionMs={transitionMs}
              isSelected={marker.id === selectedId}
            />
          ))}
          {sortById(labels, (label) => label.marker.id).map((label) => (
            <TargetLabel
              key={label.marker.id}
              label={label}
              rotationDeg={rotationDeg}
              transitionMs={transitionMs}
            />
          ))}
        </RotatingLayer>
      </View>
    </GestureDetector>
  );
}

/** The distance order changes with every update, and each change would re-insert native views. */
function sortById<Item>(items: Item[], getId: (item: Item) => string): Item[] {
  return [...items].sort((first, second) => (getId(first) < getId(second) ? -1 : 1));
}

const styles = StyleSheet.create({
  // The corners of the rotating layer would otherwise cover the controls around the scope.
  scope: { alignSelf: 'center', overflow: 'hidden', pointerEvents: 'box-only' },
});
