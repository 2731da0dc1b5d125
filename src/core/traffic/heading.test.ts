import { normalizeSignedDegrees, RADIANS_PER_DEGREE } from './geometry';
import {
  computeMagneticHeadingDeg,
  formatClockPosition,
  formatDirection,
  getDeclinationDeg,
  getTrueHeadingDeg,
  smoothHeadingDeg,
} from './heading';

const SETTLING_TIME_MS = 5_000;

/** What Android's SensorManager.getOrientation and Reanimated report for a phone in this pose. */
function buildAttitude({ headingDeg, pitchDeg, leanDeg }) {
  const [heading, pitch, lean] = [headingDeg, pitchDeg, leanDeg].map(
    (angleDeg) => angleDeg * RADIANS_PER_DEGREE,
  );
  const rotateAxis = (axis, towardAxis, angle) =>
    axis.map((value, index) => value * Math.cos(angle) + towardAxis[index] * Math.sin(angle));
  // Vectors are [east, north, up].
  const forward = [Math.sin(heading), Math.cos(heading), 0];
  const right = [Math.cos(heading), -Math.sin(heading), 0];
  const top = rotateAxis(forward, [0, 0, 1], pitch);
  const xAxis = rotateAxis(right, top, lean);
  const yAxis = rotateAxis(top, right, -lean);
  return {
    yaw: -Math.atan2(yAxis[0], yAxis[1]),
    pitch: Math.asin(yAxis[2]),
    roll: Math.atan2(-xAxis[2], Math.cos(pitch)),
  };
}

test('a turn from 359 to 1 is +2 degrees', () => {
  expect(smoothHeadingDeg(359, 1, SETTLING_TIME_MS)).toBeCloseTo(361);
});

test('every step of three full turns is +120 degrees', () => {
  let rotationDeg = 0;
  for (const headingDeg of [120, 240, 0, 120, 240, 0, 120, 240]) {
    const nextRotationDeg = smoothHeadingDeg(rotationDeg, headingDeg, SETTLING_TIME_MS);

    expect(nextRotationDeg - rotationDeg).toBeCloseTo(120);
    rotationDeg = nextRotationDeg;
  }
});

test('readings that alternate across north stay near their mean', () => {
  let rotationDeg = 8;
  for (let index = 0; index < 100; index++) {
    rotationDeg = smoothHeadingDeg(rotationDeg, index % 2 ? 358.7 : 17.43, 50);

    expect(Math.abs(rotationDeg - 8)).toBeLessThan(2.5);
  }
});

test('sensor noise does not move the scope', () => {
  expect(smoothHeadingDeg(90, 90.1, SETTLING_TIME_MS)).toBe(90);
});

test.each([
  [-7.5, 352.5, -12.5],
  [352.5, 352.5, -12.5],
  [-1, null, null],
])('trueHeading %d is the heading %s with the declination %s', (trueHeading, ...expected) => {
  const reading = { magHeading: 5, trueHeading };

  expect([getTrueHeadingDeg(reading), getDeclinationDeg(reading)]).toEqual(expected);
});

describe.each([0, 5, -5])('facing east with a sideways lean of %d degrees', (leanDeg) => {
  test.each([30, 60, 80, 85, 89, 91, 95, 120])('the heading is near 90 at pitch %d', (pitchDeg) => {
    const attitude = buildAttitude({ headingDeg: 90, pitchDeg, leanDeg });

    const errorDeg = normalizeSignedDegrees(computeMagneticHeadingDeg(attitude) - 90);

    expect(Math.abs(errorDeg)).toBeLessThan(5);
  });
});

test.each([
  [62.4, '062'],
  [359.7, '360'],
  [-450, '270'],
])('the direction %d is written %s', (directionDeg, expected) => {
  expect(formatDirection(directionDeg)).toBe(expected);
});

test.each([
  [74, 62, '12\u00a0o’clock'],
  [350, 0, '12\u00a0o’clock'],
  [20, 290, '3\u00a0o’clock'],
])('the bearing %d at the heading %d is %s', (bearingDeg, headingDeg, expected) => {
  expect(formatClockPosition(bearingDeg, headingDeg)).toBe(expected);
});
