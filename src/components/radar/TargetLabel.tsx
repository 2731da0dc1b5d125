import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { LABEL_FONT_SIZE, LABEL_LINE_HEIGHT, type Label } from '@/core/traffic/labelLayout';
import { scopeColors } from '@/ui/radarColors';
import { Column } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { fonts } from '@/ui/typography';

import { Anchor, getCenteredStyle, Upright } from './scopeLayers';
import { getTargetColor } from './targetColor';

/** The lowest opacity at which every altitude color keeps a contrast of 4.5:1. */
const STALE_OPACITY = 0.72;

/** Aligns the text with the side on which the marker is. */
function getAlignment({ slot }: Label): 'flex-start' | 'center' | 'flex-end' {
  if (slot.x === 0) return 'center';
  return slot.x > 0 ? 'flex-start' : 'flex-end';
}

type TargetLabelProps = { label: Label; rotationDeg: SharedValue<number>; transitionMs: number };

/** The text has a fixed size, on which the layout depends. The list view follows the system's. */
export function TargetLabel({ label, rotationDeg, transitionMs }: TargetLabelProps): ReactNode {
  const { marker, offset, box } = label;
  const { target, isStale } = marker.estimate;
  const transform = [{ translateX: offset.x }, { translateY: offset.y }];
  return (
    <Anchor point={marker.point} transitionMs={transitionMs} opacity={isStale ? STALE_OPACITY : 1}>
      <Upright rotationDeg={rotationDeg}>
        <Column
          testID={`label-${marker.id}`}
          align={getAlignment(label)}
          style={[getCenteredStyle(box.width, box.height), { transform }]}
        >
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.line, styles.callsign]}>
            {label.callsign}
          </Text>
          <Text
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.line, { color: getTargetColor(target) }]}
          >
            {label.altitude}
          </Text>
        </Column>
      </Upright>
    </Anchor>
  );
}

const styles = StyleSheet.create({
  line: {
    fontFamily: fonts.semibold,
    fontSize: LABEL_FONT_SIZE,
    lineHeight: LABEL_LINE_HEIGHT,
    backgroundColor: scopeColors.labelBackground,
  },
  callsign: { fontFamily: fonts.mono },
});
