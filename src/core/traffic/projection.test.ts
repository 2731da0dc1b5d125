import {
  buildTarget,
  buildTrafficResponse,
  CENTER,
  formatServerTime,
  trackResponses,
  trackTargets,
} from '@test/fixtures/traffic';

import { defaultFilter, filterTraffic } from './filters';
import { findTappedMarker, getScreenPoint, projectMarkers } from './projection';

const RADIUS = 160;
const LATITUDES = Array.from({ length: 33 }, (_, index) => index * 5 - 80);

function projectTargets(targets, center = CENTER) {
  const { visibleTargets } = filterTraffic(trackTargets(targets, { center }), defaultFilter);
  return projectMarkers(visibleTargets, { center, rangeNm: 10, radius: RADIUS });
}

test.each(LATITUDES)(
  'acceptance check 7: at latitude %d and heading 90, a target 10 NM east is ahead on the ring',
  (lat) => {
    const center = { lat, lon: -122.38 };
    const target = buildTarget({ center, bearingDeg: 90, distanceNm: 10 });

    const [marker] = projectTargets([target], center);

    expect(getScreenPoint(marker, 90)).toEqual({
      x: expect.closeTo(0),
      y: expect.closeTo(-RADIUS),
    });
  },
);

test.each([CENTER, { lat: 64.8, lon: -147.9 }, { lat: 52, lon: 179.9 }])(
  'around %j, the trail of a stationary target 24 NM away is within 1.5 pt of its marker',
  (center) => {
    const target = buildTarget({ center, bearingDeg: 45, distanceNm: 24 });
    const responses = [-10, 0].map((seconds) =>
      buildTrafficResponse([{ ...target, seenAt: formatServerTime(seconds) }]),
    );

    const [{ point, trail }] = projectMarkers(trackResponses(responses, { center }), {
      center,
      rangeNm: 25,
      radius: RADIUS,
    });

    expect(Math.hypot(trail[0].x - point.x, trail[0].y - point.y)).toBeLessThan(1.5);
  },
);

test('the motion vector is one minute long', () => {
  const [marker] = projectTargets([buildTarget({ groundSpeedKt: 120 })]);

  expect(marker.vectorLength).toBe((2 / 10) * RADIUS);
});

test('the motion vector ends at the outer ring', () => {
  const [marker] = projectTargets([buildTarget({ distanceNm: 9, groundSpeedKt: 120 })]);

  expect(marker.vectorLength).toBe((1 / 10) * RADIUS);
});

test.each([
  [{ x: 5, y: -70 }, 'inner'],
  [{ x: 5, y: -74 }, 'outer'],
  [{ x: 64, y: 0 }, undefined],
])('at heading 90, a tap at %j selects %s', (tap, expectedId) => {
  const markers = projectTargets([
    buildTarget({ icao24: 'inner', distanceNm: 4 }),
    buildTarget({ icao24: 'outer', distanceNm: 5 }),
  ]);

  expect(findTappedMarker(markers, tap, 90)?.id).toBe(expectedId);
});
