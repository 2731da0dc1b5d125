import type { TrafficTarget } from '@/core/api/generated';

import type { TargetEstimate } from './tracking';

export const RANGES_NM = [5, 10, 25, 50] as const;
export type RangeNm = (typeof RANGES_NM)[number];

export const ALTITUDE_BANDS = ['low', 'medium', 'high', 'veryHigh'] as const;
export type AltitudeBand = (typeof ALTITUDE_BANDS)[number];

export const altitudeBandLabels: Record<AltitudeBand, { full: string; short: string }> = {
  low: { full: 'Below 3,000 ft', short: '< 3,000 ft' },
  medium: { full: '3,000 to 10,000 ft', short: 'to 10,000' },
  high: { full: '10,000 to 24,000 ft', short: 'to 24,000' },
  veryHigh: { full: 'Above 24,000 ft', short: 'higher' },
};

/** Keeps a target that is exactly on the outer ring, whatever the floating-point rounding. */
const RANGE_TOLERANCE_NM = 0.01;

export type TrafficFilter = {
  rangeNm: RangeNm;
  isGroundVisible: boolean;
  hiddenBands: AltitudeBand[];
};

export const defaultFilter: TrafficFilter = {
  rangeNm: 10,
  isGroundVisible: false,
  hiddenBands: [],
};

export type FilteredTraffic = {
  visibleTargets: TargetEstimate[];
  /** The counts cover the whole range, hidden targets included. */
  airborneCount: number;
  groundCount: number;
  hiddenByAltitudeCount: number;
};

/** Returns null for a target that is on the ground or reports no altitude. */
export function getAltitudeBand({ altitudeFt }: TrafficTarget): AltitudeBand | null {
  if (altitudeFt === null) return null;
  if (altitudeFt < 3_000) return 'low';
  if (altitudeFt <= 10_000) return 'medium';
  return altitudeFt <= 24_000 ? 'high' : 'veryHigh';
}

export function filterTraffic(estimates: TargetEstimate[], filter: TrafficFilter): FilteredTraffic {
  function isHiddenByAltitude({ target }: TargetEstimate): boolean {
    const band = getAltitudeBand(target);
    return band !== null && filter.hiddenBands.includes(band);
  }

  const targetsInRange = estimates.filter(
    ({ distanceNm }) => distanceNm <= filter.rangeNm + RANGE_TOLERANCE_NM,
  );
  const groundCount = targetsInRange.filter(({ target }) => target.onGround).length;
  return {
    visibleTargets: targetsInRange.filter((estimate) =>
      estimate.target.onGround ? filter.isGroundVisible : !isHiddenByAltitude(estimate),
    ),
    airborneCount: targetsInRange.length - groundCount,
    groundCount,
    hiddenByAltitudeCount: targetsInRange.filter(isHiddenByAltitude).length,
  };
}
