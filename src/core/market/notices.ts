import type { FamilyValuation } from '../api/generated';
import { formatCount } from '../format';

/** The part that a model's market value shares with its family's. */
export type Valuation = Omit<FamilyValuation, 'name'>;

export type MarketNotice = { tone: 'warning' | 'neutral'; title: string; message: string };

/** Up to this count, about half of asking prices are outside the range: see docs/market-value.md. */
const MAX_FEW_COMPARABLE_COUNT = 4;

export function listMarketNotices({
  estimate,
  outlierCount,
  includesSamples,
}: Valuation): MarketNotice[] {
  const notices: MarketNotice[] = [];
  if (estimate?.includesOutlier) {
    notices.push({
      tone: 'warning',
      title: 'An extreme price distorts this range',
      message: 'With only 3 comparables, it can’t be left out.',
    });
  } else if (estimate && estimate.comparableCount <= MAX_FEW_COMPARABLE_COUNT) {
    notices.push({
      tone: 'warning',
      title: `Only ${estimate.comparableCount} comparables`,
      message: 'Treat this as a rough guide.',
    });
  }
  if (outlierCount > 0) {
    notices.push({
      tone: 'neutral',
      title: `${formatCount(outlierCount, 'price')} left out`,
      message: 'Prices above five times or below a fifth of the median don’t count.',
    });
  }
  if (includesSamples) {
    notices.push({
      tone: 'neutral',
      title: 'Includes sample listings',
      message: 'Their prices are not real.',
    });
  }
  return notices;
}
