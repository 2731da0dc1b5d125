import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTargetColor } from '@/components/radar/targetColor';
import { TargetSymbol } from '@/components/radar/TargetMarker';
import { formatNumber, joinFacts } from '@/core/format';
import {
  describeAircraftType,
  describeAltitude,
  describeStaleness,
  formatCallsign,
} from '@/core/traffic/format';
import { formatClockPosition, formatDirection } from '@/core/traffic/heading';
import type { TargetEstimate } from '@/core/traffic/tracking';
import { ListRow } from '@/ui/ListRow';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const SYMBOL_SIZE = 20;

type TargetRowProps = {
  estimate: TargetEstimate;
  headingDeg: number | null;
  onSelect: (id: string) => void;
};

export function TargetRow({ estimate, headingDeg, onSelect }: TargetRowProps): ReactNode {
  const { target, distanceNm, bearingDeg } = estimate;
  const distance = formatNumber(distanceNm, 1);
  const bearing = formatDirection(bearingDeg);
  const clockPosition = headingDeg === null ? null : formatClockPosition(bearingDeg, headingDeg);
  return (
    <ListRow
      title={formatCallsign(target)}
      titleVariant="identifier"
      subtitle={joinFacts(
        describeAltitude(target),
        describeStaleness(estimate) ?? describeAircraftType(target),
      )}
      hasChevron={false}
      onPress={() => onSelect(target.icao24)}
      leading={
        <View style={styles.symbol}>
          <TargetSymbol
            size={SYMBOL_SIZE}
            color={getTargetColor(target)}
            trackDeg={
              target.trackDeg === null ? null : Math.round(target.trackDeg - (headingDeg ?? 0))
            }
            vectorLength={0}
          />
        </View>
      }
      trailing={
        <Column align="flex-end">
          <Text variant="bodyStrong" aria-label={`${distance} nautical miles`}>
            {distance} NM
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            aria-label={clockPosition ?? `bearing ${bearing} true`}
          >
            {clockPosition ?? `${bearing}°T`}
          </Text>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ symbol: { width: SYMBOL_SIZE, height: SYMBOL_SIZE } });
