import * as fc from 'fast-check';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
  normalizeSignedDegrees,
} from './geometry';

test('Los Angeles to New York is 2,146 NM on an initial bearing of 066', () => {
  const losAngeles = { lat: 33.9425, lon: -118.4081 };
  const newYork = { lat: 40.6398, lon: -73.7789 };

  expect(computeDistanceNm(losAngeles, newYork)).toBeCloseTo(2146, 0);
  expect(computeBearingDeg(losAngeles, newYork)).toBeCloseTo(66, 0);
});

test('distance and bearing cross the antimeridian', () => {
  const start = { lat: 0, lon: -179.95 };
  const end = { lat: 0, lon: 179.95 };

  expect(computeDistanceNm(start, end)).toBeCloseTo(6.004, 3);
  expect(computeBearingDeg(start, end)).toBeCloseTo(270);
});

test('a destination is at the given bearing and distance', () => {
  const generateNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const position = fc.record({ lat: generateNumber(-85, 85), lon: generateNumber(-180, 180) });

  fc.assert(
    fc.property(
      position,
      generateNumber(0, 360),
      generateNumber(0.1, 60),
      (start, bearingDeg, distanceNm) => {
        const end = computeDestination(start, bearingDeg, distanceNm);

        expect(computeDistanceNm(start, end)).toBeCloseTo(distanceNm, 5);
        expect(normalizeSignedDegrees(computeBearingDeg(start, end) - bearingDeg)).toBeCloseTo(0);
      },
    ),
  );
});
