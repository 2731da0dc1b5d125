import type { ReactNode, Ref } from 'react';
import { View, type ScrollViewProps, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from './theme';

/** Space kept between the keyboard and the focused field, for the field's error message. */
const KEYBOARD_CLEARANCE = 56;

/** The padding of a scrolling screen's content: the screen margin, plus the home indicator. */
export function useContentPadding(): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: insets.bottom + spacing.xl,
  };
}

type ScrollScreenProps = ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> };

/** The scrolling body of a screen. Keeps the focused field above the keyboard. */
export function ScrollScreen({ contentContainerStyle, ...props }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      style={styles.screen}
      contentContainerStyle={[contentPadding, styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds a screen's main actions below its scrolling body. */
export function BottomBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return <View style={[styles.bottomBar, { paddingBottom }]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.lg },
  bottomBar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
