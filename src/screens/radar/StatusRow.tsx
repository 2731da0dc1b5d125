import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { joinFacts } from '@/core/format';
import type { FeedState } from '@/core/traffic/feedState';
import { Badge } from '@/ui/Badge';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import type { Tone } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

import { HeadingReadout } from './HeadingReadout';
import type { Traffic } from './useTraffic';

const badgesByStatus: Record<FeedState['status'] | 'simulated', { label: string; tone: Tone }> = {
  live: { label: 'Live', tone: 'success' },
  simulated: { label: 'Simulated', tone: 'warning' },
  delayed: { label: 'Delayed', tone: 'warning' },
  unavailable: { label: 'No data', tone: 'danger' },
  loading: { label: 'Loading', tone: 'neutral' },
  offline: { label: 'Offline', tone: 'neutral' },
};

function FeedBadge({ traffic: { feed, latestResponse } }: { traffic: Traffic }): ReactNode {
  const isSimulated = feed.status === 'live' && latestResponse?.isSimulated;
  const { label, tone } = badgesByStatus[isSimulated ? 'simulated' : feed.status];
  const age = feed.ageSeconds !== null && `${feed.ageSeconds} s`;
  return <Badge tone={tone} label={joinFacts(label, age)} />;
}

const countTextProps = {
  color: 'textSecondary',
  align: 'right',
  maxFontSizeMultiplier: COMPACT_FONT_SCALE,
} as const;

function TargetCounts({ traffic }: { traffic: Traffic }): ReactNode {
  // Without data, "0 airborne" would report an empty sky.
  if (traffic.feed.ageSeconds === null) return null;
  return (
    <>
      <Text {...countTextProps} variant="caption">
        {traffic.airborneCount} airborne
      </Text>
      {traffic.groundCount > 0 && (
        <Text {...countTextProps} variant="footnote">
          {traffic.groundCount} on the ground
        </Text>
      )}
    </>
  );
}

type StatusRowProps = {
  traffic: Traffic;
  rotationDeg: SharedValue<number>;
  headingDeg: number | null;
};

export function StatusRow({ traffic, rotationDeg, headingDeg }: StatusRowProps): ReactNode {
  return (
    <Row style={styles.row}>
      <Column fill align="flex-start">
        <FeedBadge traffic={traffic} />
      </Column>
      {headingDeg === null ? (
        <View accessible role="img" aria-label="North is up">
          <Badge tone="accent" icon="navigation" label="N" />
        </View>
      ) : (
        <HeadingReadout rotationDeg={rotationDeg} headingDeg={headingDeg} />
      )}
      <Column fill>
        <TargetCounts traffic={traffic} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 36 } });
