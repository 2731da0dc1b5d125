import { watchHeadingAsync } from 'expo-location';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { normalizeDegrees } from '@/core/traffic/geometry';
import {
  computeMagneticHeadingDeg,
  getDeclinationDeg,
  getTrueHeadingDeg,
} from '@/core/traffic/heading';

// On a scale of 0 to 3. Android also reports 0 until the sensor's first accuracy change.
const LOW_ACCURACY_LEVELS = Platform.OS === 'android' ? [1] : [0, 1];

export type CompassProps = {
  /** Receives the true heading. It stays null on a device that has no compass. */
  headingDeg: SharedValue<number | null>;
  onCalibrationChange: (needsCalibration: boolean) => void;
};

/**
 * Reads the sensors while it is mounted, and renders nothing. It is a component because Reanimated
 * offers the rotation sensor only as a hook. Mount it only with the location permission granted.
 */
export type CompassService = ComponentType<CompassProps>;

/** Subscribes to the system's heading, and returns the magnetic declination that it implies. */
function useSystemHeading({
  headingDeg,
  onCalibrationChange,
}: CompassProps): SharedValue<number | null> {
  const declinationDeg = useSharedValue<number | null>(null);
  useEffect(() => {
    const clearHeading = (): void => headingDeg.set(null);
    const pendingSubscription = watchHeadingAsync((reading) => {
      headingDeg.set(getTrueHeadingDeg(reading));
      declinationDeg.set(getDeclinationDeg(reading));
      onCalibrationChange(LOW_ACCURACY_LEVELS.includes(reading.accuracy));
    }, clearHeading).catch(clearHeading);
    return () => void pendingSubscription.then((subscription) => subscription?.remove());
  }, [headingDeg, declinationDeg, onCalibrationChange]);
  return declinationDeg;
}

export function SystemCompass(props: CompassProps): ReactNode {
  useSystemHeading(props);
  return null;
}

/** Android's system heading is wrong with the phone upright, so it is only the fallback. */
export function RotationSensorCompass({
  headingDeg,
  onCalibrationChange,
}: CompassProps): ReactNode {
  const systemHeadingDeg = useSharedValue<number | null>(null);
  const declinationDeg = useSystemHeading({ headingDeg: systemHeadingDeg, onCalibrationChange });
  const { sensor } = useAnimatedSensor(SensorType.ROTATION);
  useAnimatedReaction(
    () => {
      const attitude = sensor.get();
      const declination = declinationDeg.get();
      // The angles keep their initial zeros on a phone that has no rotation sensor.
      const hasAttitude = attitude.yaw !== 0 || attitude.pitch !== 0 || attitude.roll !== 0;
      if (!hasAttitude || declination === null) return systemHeadingDeg.get();
      return normalizeDegrees(computeMagneticHeadingDeg(attitude) + declination);
    },
    (trueHeadingDeg) => headingDeg.set(trueHeadingDeg),
  );
  return null;
}

export const DeviceCompass = Platform.OS === 'android' ? RotationSensorCompass : SystemCompass;
