import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors, type ColorRole } from './theme';

type ProportionBarProps = { parts: readonly { value: number; color: ColorRole }[] };

/** Hidden from screen readers: show the same values as text beside it. */
export function ProportionBar({ parts }: ProportionBarProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.bar}>
      {parts
        .filter(({ value }) => value > 0)
        .map(({ value, color }) => (
          <View key={color} style={{ flex: value, minWidth: 4, backgroundColor: colors[color] }} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, flexDirection: 'row', gap: 2, borderRadius: radius.pill, overflow: 'hidden' },
});
