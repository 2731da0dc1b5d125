import { normalizeDegrees, normalizeSignedDegrees, RADIANS_PER_DEGREE } from './geometry';

// Android reports other negative values as valid headings where the declination is westerly.
const MISSING_TRUE_HEADING = -1;
const SMOOTHING_TIME_CONSTANT_MS = 200;
/** A smaller difference is sensor noise. Ignoring it also stops the redraws of a resting scope. */
const DEAD_BAND_DEG = 0.2;

export type CompassReading = { trueHeading: number; magHeading: number };

/** Euler angles in radians, as Reanimated's rotation sensor reports them on Android. */
export type DeviceAttitude = { yaw: number; pitch: number; roll: number };

export function getTrueHeadingDeg({ trueHeading }: CompassReading): number | null {
  return trueHeading === MISSING_TRUE_HEADING ? null : normalizeDegrees(trueHeading);
}

/** East is positive: true = magnetic + declination. */
export function getDeclinationDeg(reading: CompassReading): number | null {
  const trueHeadingDeg = getTrueHeadingDeg(reading);
  if (trueHeadingDeg === null) return null;
  return normalizeSignedDegrees(trueHeadingDeg - reading.magHeading);
}

/**
 * Derives the heading from the phone's X axis, which stays level whether the phone is flat or
 * upright. The system's azimuth follows the top edge, and reverses when that passes the vertical.
 */
export function computeMagneticHeadingDeg({ yaw, pitch, roll }: DeviceAttitude): number {
  'worklet';
  const tiltCorrection = Math.atan2(Math.sin(pitch) * Math.sin(roll), Math.cos(roll));
  return normalizeDegrees(-(yaw + tiltCorrection) / RADIANS_PER_DEGREE);
}

/** Moves `currentDeg` toward `targetDeg` by the shortest way. The result is not wrapped at 360. */
export function smoothHeadingDeg(currentDeg: number, targetDeg: number, elapsedMs: number): number {
  'worklet';
  const differenceDeg = normalizeSignedDegrees(targetDeg - currentDeg);
  if (Math.abs(differenceDeg) < DEAD_BAND_DEG) return currentDeg;
  return currentDeg + differenceDeg * (1 - Math.exp(-elapsedMs / SMOOTHING_TIME_CONSTANT_MS));
}

/** Three digits, as pilots write a direction: north is 360. */
export function formatDirection(directionDeg: number): string {
  'worklet';
  return String(normalizeDegrees(Math.round(directionDeg)) || 360).padStart(3, '0');
}

export function formatClockPosition(bearingDeg: number, headingDeg: number): string {
  return `${Math.round(normalizeDegrees(bearingDeg - headingDeg) / 30) || 12}\u00a0o’clock`;
}
