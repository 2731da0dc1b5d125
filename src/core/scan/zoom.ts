// These values are on expo-camera's scale from 0 to 1, whose magnification depends on the device.

/** The rest of the scale is digital zoom that is too blurred to read. */
export const MAX_ZOOM = 0.625;
export const ZOOM_STEP = 0.125;

export function clampZoom(zoom: number): number {
  return Math.min(Math.max(zoom, 0), MAX_ZOOM);
}

/** Doubling the distance between the fingers adds one step. */
export function convertPinchToZoomDelta(scaleChange: number): number {
  return Math.log2(scaleChange) * ZOOM_STEP;
}
