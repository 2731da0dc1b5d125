import type { TrafficTarget } from '@/core/api/generated';

import type { RangeNm } from './filters';
import {
  convertPolarToPoint,
  NM_PER_DEGREE,
  normalizeSignedDegrees,
  RADIANS_PER_DEGREE,
  rotatePoint,
  type Point,
  type Position,
} from './geometry';
import type { TargetEstimate } from './tracking';

const VECTOR_HOURS = 1 / 60;
const MAX_VECTOR_LENGTH = 44;
/** At a longer range a trail is hardly longer than its marker. */
const MAX_TRAIL_RANGE_NM = 25;
const MAX_TAP_DISTANCE = 32;

export const markerSizeByRange: Record<RangeNm, number> = { 5: 20, 10: 18, 25: 14, 50: 11 };

export type ScopeGeometry = { center: Position; rangeNm: number; radius: number };

/** A target on the north-up scope. The view applies the heading by rotating all markers at once. */
export type Marker = {
  id: string;
  estimate: TargetEstimate;
  point: Point;
  trail: Point[];
  /** The distance that the target covers in one minute, in points. */
  vectorLength: number;
};

export function projectMarkers(
  estimates: TargetEstimate[],
  { center, rangeNm, radius }: ScopeGeometry,
): Marker[] {
  const pointsPerNm = radius / rangeNm;
  const pointsPerLatDegree = pointsPerNm * NM_PER_DEGREE;
  const pointsPerLonDegree = pointsPerLatDegree * Math.cos(center.lat * RADIANS_PER_DEGREE);

  // Equirectangular, which needs no trigonometry per dot. The error at 25 NM is about 1 pt.
  function projectTrailPosition({ lat, lon }: Position): Point {
    return {
      x: normalizeSignedDegrees(lon - center.lon) * pointsPerLonDegree,
      y: (center.lat - lat) * pointsPerLatDegree,
    };
  }

  function computeVectorLength({ groundSpeedKt, trackDeg }: TrafficTarget, point: Point): number {
    if (groundSpeedKt === null || trackDeg === null) return 0;
    // With the track pointing up, the vector meets the outer ring directly above the marker.
    const { x, y } = rotatePoint(point, -trackDeg);
    const distanceToRing = y + Math.sqrt(Math.max(radius ** 2 - x ** 2, 0));
    const length = groundSpeedKt * VECTOR_HOURS * pointsPerNm;
    return Math.round(Math.min(length, MAX_VECTOR_LENGTH, distanceToRing));
  }

  return estimates.map((estimate) => {
    const point = convertPolarToPoint(estimate.bearingDeg, estimate.distanceNm * pointsPerNm);
    const trail = rangeNm <= MAX_TRAIL_RANGE_NM ? estimate.trail : [];
    return {
      id: estimate.target.icao24,
      estimate,
      point,
      trail: trail.map(projectTrailPosition).filter(({ x, y }) => Math.hypot(x, y) <= radius),
      vectorLength: computeVectorLength(estimate.target, point),
    };
  });
}

/** Screen angle = bearing − heading. */
export function getScreenPoint(marker: Marker, headingDeg: number): Point {
  return rotatePoint(marker.point, -headingDeg);
}

export function findTappedMarker(markers: Marker[], tap: Point, headingDeg: number): Marker | null {
  let nearestMarker = null;
  let nearestDistance = MAX_TAP_DISTANCE;
  for (const marker of markers) {
    const { x, y } = getScreenPoint(marker, headingDeg);
    const distance = Math.hypot(x - tap.x, y - tap.y);
    if (distance < nearestDistance) {
      nearestMarker = marker;
      nearestDistance = distance;
    }
  }
  return nearestMarker;
}
