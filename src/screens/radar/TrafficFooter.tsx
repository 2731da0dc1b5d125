import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { TrafficResponse } from '@/core/api/generated';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { COMPACT_FONT_SCALE } from '@/ui/typography';

const textProps = { variant: 'footnote', maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;

type TrafficFooterProps = { response: TrafficResponse | undefined; needsCalibration: boolean };

/** The notices that stay visible in both views, at any scroll position. */
export function TrafficFooter({ response, needsCalibration }: TrafficFooterProps): ReactNode {
  return (
    <Row wrap justify="center" style={styles.footer}>
      {needsCalibration && (
        <Text
          {...textProps}
          variant="caption"
          color="warning"
          align="center"
          style={styles.calibrationHint}
        >
          Compass may be off. Move your phone in a figure eight, away from metal.
        </Text>
      )}
      <Text {...textProps} color="textSecondary">
        Not for navigation or collision avoidance
      </Text>
      {response && (
        <Text {...textProps} color={response.isSimulated ? 'warning' : 'textSecondary'}>
          Data: {response.attribution}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: { columnGap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  calibrationHint: { width: '100%' },
});
