import {
  computeBearingDeg,
  computeDistanceNm,
  convertPolarToPoint,
  rotatePoint,
  type Point,
  type Position,
} from './geometry';
import type { TargetEstimate } from './tracking';

const VECTOR_HOURS = 1 / 60;
const MAX_VECTOR_LENGTH = 44;
const MAX_TAP_DISTANCE = 32;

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

  function projectPosition(position: Position): Point {
    const distance = computeDistanceNm(center, position) * pointsPerNm;
    return convertPolarToPoint(computeBearingDeg(center, position), distance);
  }

  return estimates.map((estimate) => {
    const vectorNm = (estimate.target.groundSpeedKt ?? 0) * VECTOR_HOURS;
    return {
      id: estimate.target.icao24,
      estimate,
      point: convertPolarToPoint(estimate.bearingDeg, estimate.distanceNm * pointsPerNm),
      trail: estimate.trail.map(projectPosition).filter(({ x, y }) => Math.hypot(x, y) <= radius),
      vectorLength: Math.round(Math.min(vectorNm * pointsPerNm, MAX_VECTOR_LENGTH)),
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
