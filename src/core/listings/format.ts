import type { ListingAbuseReportCreate, ListingDetail, ListingSummary } from '../api/generated';
import { formatCount, formatNumber, joinFacts } from '../format';

export type ListingAbuseReason = ListingAbuseReportCreate['reason'];

export const listingAbuseReasonLabels: Record<ListingAbuseReason, string> = {
  scam: 'Scam or fraud',
  inaccurate: 'Wrong or misleading details',
  unavailable: 'No longer for sale',
  offensive: 'Offensive content',
  other: 'Something else',
};

export const engineTimeBases = {
  since_overhaul: { label: 'Engine since overhaul', abbreviation: 'SMOH' },
  since_new: { label: 'Engine since new', abbreviation: 'SNEW' },
} as const;

export function formatPrice(priceUsd: number): string {
  return `$${formatNumber(priceUsd)}`;
}

/** Shows tenths only where the seller gave them. */
export function formatListingHours(timeHr: number): string {
  return formatNumber(timeHr, Number.isInteger(timeHr) ? 0 : 1);
}

type ListingTimes = Pick<ListingSummary, 'totalTimeHr' | 'engineTimeHr' | 'engineTimeBasis'>;

/** Returns text such as "4,312 h total · 860 h SMOH". */
export function describeTimes({
  totalTimeHr,
  engineTimeHr,
  engineTimeBasis,
}: ListingTimes): string {
  const { abbreviation } = engineTimeBases[engineTimeBasis];
  return joinFacts(
    `${formatListingHours(totalTimeHr)} h total`,
    engineTimeHr !== null && `${formatListingHours(engineTimeHr)} h ${abbreviation}`,
  );
}

/** Tells a seller why buyers cannot see a listing. Returns null unless it was moderated. */
export function describeModeration({
  state,
  moderation,
}: ListingDetail): { title: string; message: string } | null {
  if (!moderation) return null;
  const reasons = moderation.reasons.map((reason) =>
    listingAbuseReasonLabels[reason].toLowerCase(),
  );
  const consequence = 'Buyers can’t see it, and it can’t be edited or republished.';
  return {
    title: state === 'hidden' ? 'Hidden until a moderator reviews it' : 'Removed by a moderator',
    message:
      reasons.length > 0
        ? `Reported by ${formatCount(moderation.reportCount, 'user')} for: ${reasons.join('; ')}. ${consequence}`
        : consequence,
  };
}
