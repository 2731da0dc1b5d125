import { clampZoom, convertPinchToZoomDelta, MAX_ZOOM, ZOOM_STEP } from './zoom';

test.each([
  [0, 2, ZOOM_STEP],
  [ZOOM_STEP, 1, ZOOM_STEP],
  [ZOOM_STEP, 0.1, 0],
  [MAX_ZOOM, 2, MAX_ZOOM],
])('zoom %f pinched by a factor of %f becomes %f', (zoom, scaleChange, expected) => {
  expect(clampZoom(zoom + convertPinchToZoomDelta(scaleChange))).toBe(expected);
});
