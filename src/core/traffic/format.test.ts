import { buildTarget } from '@test/fixtures/traffic';

import { formatAltitudeLabel, formatCallsign } from './format';

test.each([
  [{ altitudeFt: 36_000 }, '36,000'],
  [{ altitudeFt: 2_475, verticalRateFpm: 200 }, '2,500 ↑'],
  [{ altitudeFt: 2_500, verticalRateFpm: -192 }, '2,500'],
  [{ altitudeFt: -175, verticalRateFpm: -640 }, '-200 ↓'],
  [{ altitudeFt: -25 }, '0'],
  [{ altitudeFt: null, onGround: true }, 'Ground'],
  [{ altitudeFt: null }, ''],
])('the altitude label of %j is "%s"', (fields, expected) => {
  expect(formatAltitudeLabel(buildTarget(fields))).toBe(expected);
});

test.each([
  [{ callsign: 'UAL1542', registration: { tailNumber: 'N12345' } }, 'UAL1542'],
  [{ callsign: null, registration: { tailNumber: 'N12345' } }, 'N12345'],
  [{ callsign: null, isPrivate: true }, 'Private'],
  [{ callsign: null }, 'No ID'],
])('the callsign of %j is %s', (fields, expected) => {
  expect(formatCallsign(buildTarget(fields))).toBe(expected);
});
