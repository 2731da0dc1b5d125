import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import type { PriceEstimate, PricePoint } from '@/core/api/generated';
import { formatPrice } from '@/core/listings/format';
import { createPriceAxis, getAxisPercent } from '@/core/market/axis';
import { formatCompactPrice } from '@/core/market/format';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { createStyles, radius, spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

const PLOT_HEIGHT = 68;
const POINT_SIZE = 10;
const TICK_WIDTH = 64;
/** Consecutive prices take different vertical offsets, so that close ones do not overlap. */
const POINT_OFFSETS = [29, 17, 41, 23, 35, 12, 46];

type DistributionChartProps = { estimate: PriceEstimate; points: PricePoint[] };

/** A strip plot of asking prices over the low-to-high range, with a line at the median. */
export function DistributionChart({ estimate, points }: DistributionChartProps): ReactNode {
  const styles = useStyles();
  const pricesUsd = points.map((point) => point.priceUsd);
  const axis = createPriceAxis(pricesUsd);
  const label = `Asking prices from ${formatPrice(Math.min(...pricesUsd))} to ${formatPrice(Math.max(...pricesUsd))}`;

  function getPosition(priceUsd: number): ViewStyle {
    return { position: 'absolute', left: `${getAxisPercent(axis, priceUsd)}%` };
  }

  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <View style={styles.plot}>
        <View
          style={[
            styles.range,
            getPosition(estimate.lowUsd),
            { right: `${100 - getAxisPercent(axis, estimate.highUsd)}%` },
          ]}
        />
        <View style={[styles.median, getPosition(estimate.medianUsd)]} />
        {points.map(({ priceUsd, isSold }, index) => (
          <View
            key={index}
            style={[
              styles.point,
              !isSold && styles.activePoint,
              getPosition(priceUsd),
              { top: POINT_OFFSETS[index % POINT_OFFSETS.length], marginLeft: -POINT_SIZE / 2 },
            ]}
          />
        ))}
        {axis.ticksUsd.map((tickUsd) => (
          <View key={tickUsd} style={[styles.tick, getPosition(tickUsd)]}>
            <Text
              variant="footnote"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatCompactPrice(tickUsd)}
            </Text>
          </View>
        ))}
      </View>
      <Row wrap justify="center" style={styles.legend}>
        <LegendItem label="For sale" symbolStyle={[styles.point, styles.activePoint]} />
        <LegendItem label="Sold" symbolStyle={styles.point} />
        <LegendItem label="Middle 80%" symbolStyle={styles.rangeSymbol} />
      </Row>
    </Column>
  );
}

type LegendItemProps = { label: string; symbolStyle: StyleProp<ViewStyle> };

function LegendItem({ label, symbolStyle }: LegendItemProps): ReactNode {
  return (
    <Row gap="xs">
      <View style={symbolStyle} />
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  // The margins hold the tick labels.
  plot: { height: PLOT_HEIGHT, marginHorizontal: spacing.sm, marginBottom: spacing.xl },
  range: { top: 6, bottom: 6, borderRadius: radius.badge, backgroundColor: colors.accentTint },
  median: { height: PLOT_HEIGHT, width: 2, marginLeft: -1, backgroundColor: colors.text },
  point: {
    width: POINT_SIZE,
    height: POINT_SIZE,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  activePoint: { backgroundColor: colors.accent },
  tick: { top: PLOT_HEIGHT + spacing.xs, width: TICK_WIDTH, marginLeft: -TICK_WIDTH / 2 },
  legend: { columnGap: spacing.md },
  rangeSymbol: { width: 18, height: 12, borderRadius: 3, backgroundColor: colors.accentTint },
}));
