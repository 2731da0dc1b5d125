import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { useContentPadding } from './Screen';
import { Row } from './Stack';
import { Text } from './Text';
import { createStyles, spacing } from './theme';
import { ToastView } from './Toast';

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

/** A modal panel at the bottom of the screen. Mount it to open it. */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const paddingTop = useSafeAreaInsets().top + spacing.xl;
  // A modal would cover a screen that opens above this one, such as sign-in after a 401.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.backdrop, { paddingTop }]}>
        <Pressable accessible={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={styles.panel}>
          <Row style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentPadding, styles.content]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastView isInModal />
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    // Draws the top edge around the corners. In the dark scheme the scrim alone shows none.
    boxShadow: [{ offsetX: 0, offsetY: -1, color: colors.surfaceRaised }],
    backgroundColor: colors.background,
  },
  header: { paddingTop: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  title: { flex: 1 },
  content: { gap: spacing.lg },
}));
