import {
  buildTarget,
  buildTrafficResponse,
  formatServerTime,
  trackResponses,
  trackTargets,
} from '@test/fixtures/traffic';

test.each([
  [0, 4],
  [10, 5],
  [30, 7],
  [45, 7],
])('after %d s, a target leaving at 360 kt is %d NM away', (seconds, expectedNm) => {
  const [estimate] = trackTargets([buildTarget({ groundSpeedKt: 360 })], { seconds });

  expect(estimate.distanceNm).toBeCloseTo(expectedNm);
});

test('a target without a track is not extrapolated', () => {
  const target = buildTarget({ groundSpeedKt: 360, trackDeg: null });

  expect(trackTargets([target], { seconds: 10 })[0].distanceNm).toBeCloseTo(4);
});

test.each([
  [14, [false]],
  [15, [true]],
  [59, [true]],
  [60, []],
])('at an age of %d s, the stale flags are %j', (seconds, expected) => {
  const estimates = trackTargets([buildTarget()], { seconds });

  expect(estimates.map(({ isStale }) => isStale)).toEqual(expected);
});

test('a target that one response omits is kept', () => {
  const responses = [
    buildTrafficResponse([buildTarget()]),
    buildTrafficResponse([], { seconds: 5 }),
  ];

  expect(trackResponses(responses, { seconds: 5 })).toHaveLength(1);
});

test('a position older than the current one is ignored', () => {
  const responses = [
    buildTrafficResponse([buildTarget({ distanceNm: 4 })]),
    buildTrafficResponse([buildTarget({ distanceNm: 3, seenAt: formatServerTime(-5) })]),
  ];

  expect(trackResponses(responses)[0].distanceNm).toBeCloseTo(4);
});

test('a TIS-B track is removed when the server replaces it with an ICAO target', () => {
  const responses = [
    buildTrafficResponse([buildTarget({ icao24: '~2b0cb5' })]),
    buildTrafficResponse([buildTarget({ icao24: 'a2d17e' })]),
  ];

  expect(trackResponses(responses).map(({ target }) => target.icao24)).toEqual(['a2d17e']);
});

test('the trail has the four latest positions that are 10 s apart', () => {
  const responses = Array.from({ length: 13 }, (_, index) => index * 5).map((seconds) =>
    buildTrafficResponse([buildTarget({ lat: seconds, seenAt: formatServerTime(seconds) })], {
      seconds,
    }),
  );

  const [{ trail }] = trackResponses(responses, { seconds: 60 });

  expect(trail.map(({ lat }) => lat)).toEqual([50, 40, 30, 20]);
});
