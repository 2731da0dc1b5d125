import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { LightStatusBar } from './LightStatusBar';
import { createStyles, SchemeOverride, spacing } from './theme';

/** The navy block at the top of a screen. Its children use the dark scheme. */
export function Hero({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.hero, style]}>
      <LightStatusBar />
      <SchemeOverride value="dark">{children}</SchemeOverride>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  hero: { gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.hero },
}));
