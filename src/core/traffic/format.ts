import { formatAircraftName } from '@/core/aircraft/format';
import type { TrafficTarget } from '@/core/api/generated';

import { formatDecimal } from '../format';
import type { TargetEstimate } from './tracking';

const MIN_TREND_FPM = 200;

function formatTrendSuffix({ verticalRateFpm }: TrafficTarget): string {
  if (verticalRateFpm === null || Math.abs(verticalRateFpm) < MIN_TREND_FPM) return '';
  return verticalRateFpm > 0 ? ' ↑' : ' ↓';
}

export function formatCallsign(target: TrafficTarget): string {
  if (target.isPrivate) return 'Private';
  return target.callsign ?? target.registration?.tailNumber ?? 'No ID';
}

/** Never has a plus sign, which pilots read as an altitude relative to their own. */
export function formatAltitudeLabel(target: TrafficTarget): string {
  if (target.altitudeFt === null) return target.onGround ? 'Ground' : '';
  // `|| 0` replaces negative zero, which would be formatted as "-0".
  const roundedAltitudeFt = Math.round(target.altitudeFt / 100) * 100 || 0;
  return formatDecimal(roundedAltitudeFt) + formatTrendSuffix(target);
}

export function describeAltitude(target: TrafficTarget): string | null {
  if (target.altitudeFt === null) return target.onGround ? 'On the ground' : null;
  return `${formatDecimal(target.altitudeFt)} ft${formatTrendSuffix(target)}`;
}

export function describeAircraftType({ registration, typeCode }: TrafficTarget): string | null {
  return registration ? formatAircraftName(registration.model, registration.year) : typeCode;
}

export function describeStaleness({ isStale, ageSeconds }: TargetEstimate): string | null {
  return isStale ? `Last seen ${ageSeconds} s ago` : null;
}
