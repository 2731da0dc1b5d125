import type { ReactNode } from 'react';

import type { ListingSummary } from '@/core/api/generated';
import { computeDifferencePercent, describeDifference } from '@/core/market/format';
import { Badge } from '@/ui/Badge';

/** Half the median suggests a project aircraft, a share or a scam, so it is not shown as a bargain. */
const SUSPICIOUS_DIFFERENCE_PERCENT = -50;

export function MedianBadge({ listing }: { listing: ListingSummary }): ReactNode {
  if (!listing.marketEstimate) return null;
  const percent = computeDifferencePercent(listing.priceUsd, listing.marketEstimate.medianUsd);
  const label = describeDifference(percent);
  if (percent <= SUSPICIOUS_DIFFERENCE_PERCENT) {
    return <Badge tone="warning" icon="alert-outline" label={label} />;
  }
  return <Badge tone={percent < 0 ? 'success' : 'neutral'} label={label} />;
}
