import { buildGroundTarget, buildTarget, trackTargets } from '@test/fixtures/traffic';

import { defaultFilter, filterTraffic, getAltitudeBand } from './filters';

test.each([
  [-175, 'low'],
  [2_975, 'low'],
  [3_000, 'medium'],
  [10_000, 'medium'],
  [24_000, 'high'],
  [24_025, 'veryHigh'],
  [null, null],
])('the altitude %s is in the band %s', (altitudeFt, expected) => {
  expect(getAltitudeBand(buildTarget({ altitudeFt }))).toBe(expected);
});

test('ground targets are counted but hidden by default', () => {
  const targets = Array.from({ length: 50 }, (_, index) =>
    (index < 10 ? buildTarget : buildGroundTarget)({ icao24: `id${index}` }),
  );

  const traffic = filterTraffic(trackTargets(targets), defaultFilter);

  expect(traffic.visibleTargets).toHaveLength(10);
  expect(traffic).toMatchObject({ airborneCount: 10, groundCount: 40 });
});

test('the altitude filter keeps a target whose altitude is unknown', () => {
  const estimates = trackTargets([
    buildTarget({ icao24: 'low', altitudeFt: 900 }),
    buildTarget({ icao24: 'unknown', altitudeFt: null }),
  ]);

  const { visibleTargets } = filterTraffic(estimates, { ...defaultFilter, hiddenBands: ['low'] });

  expect(visibleTargets.map(({ target }) => target.icao24)).toEqual(['unknown']);
});

test('a target beyond the range is neither shown nor counted', () => {
  const estimates = trackTargets([buildTarget({ distanceNm: 10.1 })]);

  expect(filterTraffic(estimates, defaultFilter)).toMatchObject({
    visibleTargets: [],
    airborneCount: 0,
  });
});
