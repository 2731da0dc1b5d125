import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { spacing, type ColorRole } from './theme';

type StatProps = { label: string; value: string; unit?: string; color?: ColorRole };

/** A large figure above its label. */
export function Stat({ label, value, unit, color }: StatProps): ReactNode {
  return (
    <View accessible style={styles.stat}>
      <Text variant="heading" color={color}>
        {value}
        {unit ? (
          <Text variant="caption" color="textSecondary" style={styles.unit}>{` ${unit}`}</Text>
        ) : null}
      </Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1 },
  unit: { letterSpacing: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
