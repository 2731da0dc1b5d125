import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Point } from '@/core/traffic/geometry';

/** Centers a view of the given size on the center of its parent. */
export function getCenteredStyle(width: number, height: number): ViewStyle {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  };
}

/** A drawing that covers the scope, with its origin at the center. */
export function ScopeSvg({ size, children }: { size: number; children: ReactNode }): ReactNode {
  const viewBox = `${-size / 2} ${-size / 2} ${size} ${size}`;
  return (
    <Svg width={size} height={size} viewBox={viewBox} style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

type AnchorProps = {
  point: Point;
  /** The duration of the move to a new `point`, which runs on the UI thread. */
  transitionMs?: number;
  opacity?: number;
  testID?: string;
  children: ReactNode;
};

/** Centers its children on a point of the scope. */
export function Anchor({ point, transitionMs = 0, opacity, ...props }: AnchorProps): ReactNode {
  return (
    <Animated.View
      style={[
        styles.anchor,
        { opacity, transform: [{ translateX: point.x }, { translateY: point.y }] },
        transitionMs > 0 && {
          transitionProperty: 'transform',
          transitionDuration: transitionMs,
          transitionTimingFunction: 'linear',
        },
      ]}
      {...props}
    />
  );
}

type RotationProps = { rotationDeg: SharedValue<number>; children: ReactNode };

/** Turns north-up content so that the heading `rotationDeg` is at the top. */
export function RotatingLayer({ rotationDeg, children }: RotationProps): ReactNode {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-rotationDeg.get()).toFixed(2)}deg` }],
  }));
  return (
    <Animated.View testID="rotating-layer" style={[StyleSheet.absoluteFill, rotation]}>
      {children}
    </Animated.View>
  );
}

/** Cancels the rotation of the enclosing RotatingLayer, so that text stays level. */
export function Upright({ rotationDeg, children }: RotationProps): ReactNode {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${rotationDeg.get().toFixed(2)}deg` }],
  }));
  return <Animated.View style={[styles.anchor, rotation]}>{children}</Animated.View>;
}

const ANCHOR_SIZE = 20;

const styles = StyleSheet.create({ anchor: getCenteredStyle(ANCHOR_SIZE, ANCHOR_SIZE) });
