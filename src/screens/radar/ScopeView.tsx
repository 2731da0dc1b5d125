import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { RadarScope } from '@/components/radar/RadarScope';
import type { RangeNm } from '@/core/traffic/filters';
import type { Position } from '@/core/traffic/geometry';
import { CardList } from '@/ui/Card';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { AltitudeLegend } from './AltitudeLegend';
import { TargetDetails } from './TargetDetails';
import { TargetRow } from './TargetRow';
import type { TrafficListProps } from './TrafficList';
import { useScopeSize } from './useScopeSize';

const NEAREST_ROW_COUNT = 2;
/** The scope shrinks at most to this size to fit above the card. */
const MIN_FITTED_SIZE = 200;

function NearestTargets({ traffic, headingDeg, onSelect }: TrafficListProps): ReactNode {
  const targets = traffic.visibleTargets.slice(0, NEAREST_ROW_COUNT);
  if (targets.length === 0 && traffic.feed.status === 'loading') {
    return <ListSkeleton rowCount={NEAREST_ROW_COUNT} hasIcons />;
  }
  return (
    <CardList>
      {targets.map((estimate) => (
        <TargetRow
          key={estimate.target.icao24}
          estimate={estimate}
          headingDeg={headingDeg}
          onSelect={onSelect}
        />
      ))}
    </CardList>
  );
}

type ScopeViewProps = TrafficListProps & {
  center: Position;
  rangeNm: RangeNm;
  rotationDeg: SharedValue<number>;
  /** On a short screen, these scroll out of view while a card is open. */
  controls: ReactNode;
};

/** The scope, above the selected target's card or the nearest targets. */
export function ScopeView({ traffic, controls, ...scopeProps }: ScopeViewProps): ReactNode {
  const { headingDeg, selectedId, onSelect } = scopeProps;
  const targets = traffic.visibleTargets;
  const selected = targets.find(({ target }) => target.icao24 === selectedId);
  const isCardOpen = selected !== undefined;

  const fullSize = useScopeSize();
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [panelHeight, setPanelHeight] = useState(0);
  const fittedSize = Math.max(Math.floor(viewportHeight - panelHeight), MIN_FITTED_SIZE);
  const size = isCardOpen ? Math.min(fullSize, fittedSize) : fullSize;

  const scrollViewRef = useRef<ScrollViewInstance>(null);
  useEffect(() => {
    if (!isCardOpen) scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [isCardOpen]);

  // The resize of the scope would interrupt an animated scroll.
  function scrollToCard(): void {
    if (isCardOpen) scrollViewRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={scrollToCard}
    >
      {controls}
      <RadarScope {...scopeProps} size={size} targets={targets} />
      <Column
        gap="sm"
        style={styles.panel}
        onLayout={({ nativeEvent }) => setPanelHeight(nativeEvent.layout.height)}
      >
        {selected ? (
          <CardList>
            <TargetDetails
              estimate={selected}
              headingDeg={headingDeg}
              onClose={() => onSelect(null)}
            />
          </CardList>
        ) : (
          <>
            <AltitudeLegend />
            <NearestTargets {...scopeProps} traffic={traffic} />
          </>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
