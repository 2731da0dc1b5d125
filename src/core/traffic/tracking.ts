import type { TrafficResponse, TrafficTarget } from '@/core/api/generated';

import {
  computeBearingDeg,
  computeDestination,
  computeDistanceNm,
  type Position,
} from './geometry';

export const MAX_POSITION_AGE_MS = 60_000;
const MAX_EXTRAPOLATION_MS = 30_000;
const MAX_TRAIL_LENGTH = 4;
const MIN_TRAIL_INTERVAL_MS = 9_000;
const MS_PER_HOUR = 3_600_000;
const NON_ICAO_PREFIX = '~';

type TimedPosition = Position & { seenAtMs: number };

/** A target's latest report and its earlier positions, newest first. */
export type TargetHistory = { target: TrafficTarget; seenAtMs: number; trail: TimedPosition[] };

export type TargetHistories = ReadonlyMap<string, TargetHistory>;

/** A target at its dead-reckoned position, relative to the center of the scope. */
export type TargetEstimate = {
  target: TrafficTarget;
  trail: Position[];
  distanceNm: number;
  bearingDeg: number;
  ageSeconds: number;
  isStale: boolean;
};

function extendTrail({ target, seenAtMs, trail }: TargetHistory): TimedPosition[] {
  if (trail[0] && seenAtMs - trail[0].seenAtMs < MIN_TRAIL_INTERVAL_MS) return trail;
  return [{ lat: target.lat, lon: target.lon, seenAtMs }, ...trail].slice(0, MAX_TRAIL_LENGTH);
}

/** Hosted feeds omit targets for a poll or two, so an omitted target stays until it expires. */
export function mergeResponse(
  histories: TargetHistories,
  response: TrafficResponse,
): TargetHistories {
  const serverTimeMs = Date.parse(response.serverTime);
  const merged = new Map<string, TargetHistory>();
  for (const [id, history] of histories) {
    if (serverTimeMs - history.seenAtMs < MAX_POSITION_AGE_MS) merged.set(id, history);
  }
  if (response.updatedAt === null) return merged;

  const omittedIds = new Set(merged.keys());
  for (const target of response.targets) {
    omittedIds.delete(target.icao24);
    const previous = merged.get(target.icao24);
    const seenAtMs = Date.parse(target.seenAt);
    if (previous && seenAtMs <= previous.seenAtMs) continue;
    merged.set(target.icao24, { target, seenAtMs, trail: previous ? extendTrail(previous) : [] });
  }
  // The server omits a TIS-B track once it duplicates another target.
  for (const id of omittedIds) {
    if (id.startsWith(NON_ICAO_PREFIX)) merged.delete(id);
  }
  return merged;
}

function extrapolatePosition(target: TrafficTarget, ageMs: number): Position {
  if (target.groundSpeedKt === null || target.trackDeg === null) return target;
  const hours = Math.min(ageMs, MAX_EXTRAPOLATION_MS) / MS_PER_HOUR;
  return computeDestination(target, target.trackDeg, target.groundSpeedKt * hours);
}

type EstimateOptions = { center: Position; serverTimeMs: number; staleAfterSeconds: number };

/** Returns the unexpired targets at `serverTimeMs`, nearest first. */
export function estimateTargets(
  histories: TargetHistories,
  { center, serverTimeMs, staleAfterSeconds }: EstimateOptions,
): TargetEstimate[] {
  const estimates: TargetEstimate[] = [];
  for (const { target, seenAtMs, trail } of histories.values()) {
    const ageMs = Math.max(serverTimeMs - seenAtMs, 0);
    if (ageMs >= MAX_POSITION_AGE_MS) continue;
    const position = extrapolatePosition(target, ageMs);
    const ageSeconds = Math.floor(ageMs / 1000);
    estimates.push({
      target,
      trail,
      distanceNm: computeDistanceNm(center, position),
      bearingDeg: computeBearingDeg(center, position),
      ageSeconds,
      isStale: ageSeconds >= staleAfterSeconds,
    });
  }
  return estimates.sort(
    (first, second) =>
      first.distanceNm - second.distanceNm || (first.target.icao24 < second.target.icao24 ? -1 : 1),
  );
}
