import { useCallback, useEffect, useState } from 'react';
import {
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import { SCOPE_UPDATE_INTERVAL_MS } from '@/components/radar/RadarScope';
import { smoothHeadingDeg } from '@/core/traffic/heading';
import { getDeviceTime, type DeviceTime } from '@/core/traffic/serverClock';

type ScopeSample = {
  time: DeviceTime;
  /** Null if the compass gives no heading. */
  headingDeg: number | null;
};

type ScopeUpdates = ScopeSample & {
  /** The compass writes its readings here. */
  sensorHeadingDeg: SharedValue<number | null>;
  /** Follows `sensorHeadingDeg` smoothly on the UI thread. */
  rotationDeg: SharedValue<number>;
};

/** Samples the time and the heading at a fixed rate. A heading change itself causes no render. */
export function useScopeUpdates(isEnabled: boolean): ScopeUpdates {
  const sensorHeadingDeg = useSharedValue<number | null>(null);
  const rotationDeg = useSharedValue(0);
  const [sample, setSample] = useState<ScopeSample>(() => ({
    time: getDeviceTime(),
    headingDeg: null,
  }));

  // Memoized, because useFrameCallback registers a changed callback again.
  const updateRotation = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const targetDeg = sensorHeadingDeg.get() ?? 0;
      rotationDeg.set(smoothHeadingDeg(rotationDeg.get(), targetDeg, timeSincePreviousFrame ?? 0));
    },
    [sensorHeadingDeg, rotationDeg],
  );
  const frameCallback = useFrameCallback(updateRotation, false);

  useEffect(() => {
    if (!isEnabled) return;
    function takeSample(): void {
      const headingDeg = sensorHeadingDeg.get() === null ? null : rotationDeg.get();
      setSample({ time: getDeviceTime(), headingDeg });
    }
    // Sampling at once removes the targets that expired while the screen was hidden.
    takeSample();
    const timer = setInterval(takeSample, SCOPE_UPDATE_INTERVAL_MS);
    frameCallback.setActive(true);
    return () => {
      clearInterval(timer);
      frameCallback.setActive(false);
    };
  }, [isEnabled, frameCallback, sensorHeadingDeg, rotationDeg]);

  return { ...sample, sensorHeadingDeg, rotationDeg };
}
