import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';

import { OfflineBanner } from '@/components/QueryState';
import { useIsOnline } from '@/core/deviceState';
import { clampZoom, convertPinchToZoomDelta } from '@/core/scan/zoom';
import { playSelectionHaptic } from '@/ui/haptics';
import { IconButton } from '@/ui/IconButton';
import { useContentPadding } from '@/ui/Screen';
import { Column, Row } from '@/ui/Stack';
import { colorsByScheme, radius, spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { FramingGuide } from './FramingGuide';
import { ScanBackdrop } from './ScanBackdrop';
import type { ScanPhoto } from './useScanPhoto';
import { ZoomControl } from './ZoomControl';

const colors = colorsByScheme.dark;

type ViewfinderProps = { photo: ScanPhoto; onManualEntry: () => void; onCameraError: () => void };

export function Viewfinder({ photo, onManualEntry, onCameraError }: ViewfinderProps): ReactNode {
  const contentPadding = useContentPadding();
  const isOnline = useIsOnline();
  const cameraRef = useRef<CameraView>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);

  function adjustZoom(delta: number): void {
    setZoom((currentZoom) => clampZoom(currentZoom + delta));
  }

  function takePhoto(): void {
    playSelectionHaptic();
    if (cameraRef.current) photo.takePhoto(cameraRef.current);
  }

  const pinchGesture = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => adjustZoom(convertPinchToZoomDelta(scaleChange)),
  });

  return (
    <ScanBackdrop
      headerAction={
        <IconButton
          variant="overlay"
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Turn flashlight off' : 'Turn flashlight on'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      }
    >
      <CameraView
        ref={cameraRef}
        zoom={zoom}
        enableTorch={isTorchOn}
        // The app is locked to portrait, but a photo taken sideways must reach the server upright.
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => setIsCameraReady(true)}
        onMountError={onCameraError}
        style={StyleSheet.absoluteFill}
      />
      <Column fill gap="lg" style={contentPadding}>
        {!isOnline && <OfflineBanner message="Reading a photo needs a connection." />}
        <GestureDetector gesture={pinchGesture}>
          <View collapsable={false} style={styles.pinchArea}>
            <FramingGuide />
          </View>
        </GestureDetector>
        <ZoomControl zoom={zoom} onAdjust={adjustZoom} />
        <Row justify="space-around">
          <IconButton
            variant="overlay"
            icon="image-outline"
            label="Choose a photo"
            disabled={photo.isLoading}
            onPress={photo.choosePhoto}
          />
          <Touchable
            aria-label="Take photo"
            disabled={!isCameraReady || photo.isLoading}
            onPress={takePhoto}
            style={styles.shutterRing}
          >
            <View style={styles.shutter}>
              {photo.isLoading && <ActivityIndicator color={colors.hero} />}
            </View>
          </Touchable>
          <IconButton
            variant="overlay"
            icon="keyboard-outline"
            label="Type the tail number"
            onPress={onManualEntry}
          />
        </Row>
      </Column>
    </ScanBackdrop>
  );
}

const styles = StyleSheet.create({
  pinchArea: { flex: 1, justifyContent: 'center' },
  shutterRing: {
    width: 78,
    height: 78,
    padding: spacing.xs,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colors.onPrimary,
    backgroundColor: colors.scrim,
  },
  shutter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
});
