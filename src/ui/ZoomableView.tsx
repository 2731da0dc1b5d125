import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

type ZoomableViewProps = {
  /** While true, a drag pans the content, so an enclosing list must not scroll. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
};

/** Fills its parent, and magnifies its content on a pinch or a double tap. */
export function ZoomableView({ isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampOffset(offset: number, length: number): number {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    onDeactivate: () => scheduleOnRN(onZoomChange, scale.get() > 1),
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate: ({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get() + changeX, width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      scheduleOnRN(onZoomChange, !isZoomed);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
        <Animated.View style={[StyleSheet.absoluteFill, transform]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });
