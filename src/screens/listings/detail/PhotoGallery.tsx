import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactNode } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View, type FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingPhoto } from '@/components/ListingPhoto';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { colorsByScheme, radius, spacing } from '@/ui/theme';
import { ZoomableView } from '@/ui/ZoomableView';

import { PhotoPager } from './PhotoPager';

type PhotoGalleryProps = {
  urls: string[];
  needsSession: boolean;
  initialIndex: number;
  onClose: () => void;
};

export function PhotoGallery({
  urls,
  needsSession,
  initialIndex,
  onClose,
}: PhotoGalleryProps): ReactNode {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<FlatList<string>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView onAccessibilityEscape={onClose} style={styles.gallery}>
        <PhotoPager
          ref={pagerRef}
          urls={urls}
          height={height}
          initialIndex={initialIndex}
          isScrollEnabled={!isZoomed}
          onIndexChange={setCurrentIndex}
          renderPhoto={(url) => (
            <ZoomableView isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <ListingPhoto url={url} needsSession={needsSession} contentFit="contain" />
            </ZoomableView>
          )}
        />
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton variant="overlay" icon="close" label="Close photos" onPress={onClose} />
        </View>
        {urls.length > 1 && !isZoomed && (
          <Row gap="sm" style={[styles.pageControls, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              color="onPrimary"
              disabled={currentIndex <= 0}
              onPress={() => pagerRef.current?.scrollToIndex({ index: currentIndex - 1 })}
            />
            <Text variant="bodyStrong" color="onPrimary" aria-live="polite">
              {`Photo ${currentIndex + 1} of ${urls.length}`}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              color="onPrimary"
              disabled={currentIndex >= urls.length - 1}
              onPress={() => pagerRef.current?.scrollToIndex({ index: currentIndex + 1 })}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, backgroundColor: colorsByScheme.dark.background },
  closeButton: { position: 'absolute', left: spacing.sm },
  pageControls: {
    position: 'absolute',
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colorsByScheme.dark.fill,
  },
});
