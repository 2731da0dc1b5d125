import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { createStyles, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { PhotoLabel } from '../PhotoLabel';
import { PhotoGallery } from './PhotoGallery';
import { PhotoPager } from './PhotoPager';

const CAROUSEL_ASPECT_RATIO = 3 / 2;

type PhotoCarouselProps = { urls: string[]; needsSession: boolean };

/** Extends over the screen's margins. A tap opens the full-screen gallery. */
export function PhotoCarousel({ urls, needsSession }: PhotoCarouselProps): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(0);
  const [isGalleryOpen, setIsGalleryOpen] = useState(false);
  return (
    <View style={styles.carousel}>
      <PhotoPager
        urls={urls}
        height={width / CAROUSEL_ASPECT_RATIO}
        onIndexChange={setCurrentIndex}
        renderPhoto={(url, index) => (
          <Touchable
            aria-label={`Enlarge photo ${index + 1} of ${urls.length}`}
            onPress={() => setIsGalleryOpen(true)}
            style={StyleSheet.absoluteFill}
          >
            <ListingPhoto url={url} needsSession={needsSession} />
          </Touchable>
        )}
      />
      {urls.length > 1 && <PhotoLabel text={`${currentIndex + 1} / ${urls.length}`} />}
      {isGalleryOpen && (
        <PhotoGallery
          urls={urls}
          needsSession={needsSession}
          initialIndex={currentIndex}
          onClose={() => setIsGalleryOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  carousel: { marginHorizontal: -spacing.lg, marginTop: -spacing.sm, backgroundColor: colors.fill },
}));
