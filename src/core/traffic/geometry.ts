export type Position = { lat: number; lon: number };

/** Points from the center of the scope. `y` increases downward. */
export type Point = { x: number; y: number };

const EARTH_RADIUS_NM = 3440.065;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const NM_PER_DEGREE = EARTH_RADIUS_NM * RADIANS_PER_DEGREE;

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the equivalent angle in [-180, 180). */
export function normalizeSignedDegrees(angleDeg: number): number {
  'worklet';
  return normalizeDegrees(angleDeg + 180) - 180;
}

export function computeDistanceNm(start: Position, end: Position): number {
  const latTerm = Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const lonTerm = Math.sin(((end.lon - start.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latTerm +
    Math.cos(start.lat * RADIANS_PER_DEGREE) * Math.cos(end.lat * RADIANS_PER_DEGREE) * lonTerm;
  // Rounding can take the value above 1 for antipodal positions.
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

export function computeBearingDeg(start: Position, end: Position): number {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const endLat = end.lat * RADIANS_PER_DEGREE;
  const lonDelta = (end.lon - start.lon) * RADIANS_PER_DEGREE;
  const bearing = Math.atan2(
    Math.sin(lonDelta) * Math.cos(endLat),
    Math.cos(startLat) * Math.sin(endLat) -
      Math.sin(startLat) * Math.cos(endLat) * Math.cos(lonDelta),
  );
  return normalizeDegrees(bearing / RADIANS_PER_DEGREE);
}

export function computeDestination(
  start: Position,
  bearingDeg: number,
  distanceNm: number,
): Position {
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const arc = distanceNm / EARTH_RADIUS_NM;
  const endLat = Math.asin(
    Math.sin(startLat) * Math.cos(arc) + Math.cos(startLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(startLat),
    Math.cos(arc) - Math.sin(startLat) * Math.sin(endLat),
  );
  return {
    lat: endLat / RADIANS_PER_DEGREE,
    lon: normalizeSignedDegrees(start.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** `angleDeg` is clockwise from the top of the scope. */
export function convertPolarToPoint(angleDeg: number, radius: number): Point {
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Rotates `point` clockwise about the center of the scope. */
export function rotatePoint({ x, y }: Point, angleDeg: number): Point {
  const sine = Math.sin(angleDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(angleDeg * RADIANS_PER_DEGREE);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}
