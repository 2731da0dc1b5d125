import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { RadarScope } from '@/components/radar/RadarScope';
import type { Position } from '@/core/traffic/geometry';
import { Banner } from '@/ui/Banner';
import { CardList } from '@/ui/Card';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { AltitudeLegend } from './AltitudeLegend';
import { NoTargets } from './NoTargets';
import { TargetDetails } from './TargetDetails';
import { TargetRow } from './TargetRow';
import type { TrafficListProps } from './TrafficList';
import { useScopeSize } from './useScopeSize';

const NEAREST_ROW_COUNT = 2;

type ScopeViewProps = TrafficListProps & {
  center: Position;
  rotationDeg: SharedValue<number>;
  needsCalibration: boolean;
};

/** The scope, above the selected target's card or the nearest targets. */
export function ScopeView({ traffic, needsCalibration, ...scopeProps }: ScopeViewProps): ReactNode {
  const { rangeNm, headingDeg, selectedId, onSelect } = scopeProps;
  const size = useScopeSize();
  const scrollView = useRef<ScrollViewInstance>(null);
  const targets = traffic.visibleTargets;
  const selected = targets.find(({ target }) => target.icao24 === selectedId);

  return (
    <ScrollView ref={scrollView} alwaysBounceVertical={false}>
      <RadarScope {...scopeProps} size={size} targets={targets} />
      <Column gap="sm" style={styles.panel}>
        {selected ? (
          // On a short screen the card opens below the visible area.
          <View key={selectedId} onLayout={() => scrollView.current?.scrollToEnd()}>
            <CardList>
              <TargetDetails
                estimate={selected}
                headingDeg={headingDeg}
                onClose={() => onSelect(null)}
              />
            </CardList>
          </View>
        ) : (
          <>
            <AltitudeLegend />
            {needsCalibration && headingDeg !== null && (
              <Banner
                tone="warning"
                icon="compass-outline"
                title="The compass may be off"
                message="Move your phone in a figure eight, away from metal."
              />
            )}
            {targets.length === 0 && <NoTargets traffic={traffic} rangeNm={rangeNm} />}
            <CardList>
              {targets.slice(0, NEAREST_ROW_COUNT).map((estimate) => (
                <TargetRow
                  key={estimate.target.icao24}
                  estimate={estimate}
                  headingDeg={headingDeg}
                  onSelect={onSelect}
                />
              ))}
            </CardList>
          </>
        )}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
