import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ALTITUDE_BANDS, altitudeBandLabels } from '@/core/traffic/filters';
import { altitudeColors } from '@/ui/radarColors';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme';

export function AltitudeSwatch({ band }: { band: keyof typeof altitudeColors }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: altitudeColors[band] }]} />;
}

export function AltitudeLegend(): ReactNode {
  return (
    <Row aria-hidden wrap gap="md" justify="center">
      {ALTITUDE_BANDS.map((band) => (
        <Row key={band} gap="xs">
          <AltitudeSwatch band={band} />
          <Text variant="footnote" color="textSecondary">
            {altitudeBandLabels[band].short}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 8, height: 8, borderRadius: radius.pill } });
