import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/ui/Button';
import { BottomBar } from '@/ui/Screen';
import { Row } from '@/ui/Stack';
import { colorsByScheme, createStyles, spacing } from '@/ui/theme';

import { ScanBackdrop } from './ScanBackdrop';
import { ScanStatus } from './ScanStatus';

const BLUR_RADIUS = 24;

type PhotoReviewProps = {
  photoUri: string;
  onRetake: () => void;
  onEdit: (initialText: string) => void;
};

/** Keeps the photo above its result, so that the user can compare the two. */
export function PhotoReview({ photoUri, onRetake, onEdit }: PhotoReviewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <ScanBackdrop>
        <Image
          aria-hidden
          source={photoUri}
          blurRadius={BLUR_RADIUS}
          cachePolicy="none"
          style={styles.letterbox}
        />
        <Image
          accessible
          accessibilityLabel="Your photo"
          source={photoUri}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </ScanBackdrop>
      <View style={styles.panel}>
        <ScrollView contentContainerStyle={styles.panelContent}>
          <ScanStatus photoUri={photoUri} onEdit={onEdit} />
        </ScrollView>
        <BottomBar>
          <Row gap="sm">
            <Button
              fill
              variant="secondary"
              icon="keyboard-outline"
              label="Type it"
              onPress={() => onEdit('')}
            />
            <Button fill icon="camera-outline" label="Retake" onPress={onRetake} />
          </Row>
        </BottomBar>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colorsByScheme.dark.background },
  // Extends below the panel's rounded corners, and moves the blur's faded edges off the screen.
  letterbox: { position: 'absolute', inset: -2 * BLUR_RADIUS },
  panel: {
    maxHeight: '66%',
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  panelContent: { padding: spacing.lg, gap: spacing.md },
}));
