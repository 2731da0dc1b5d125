import type { ReactNode } from 'react';

import { formatCount } from '@/core/format';
import { formatPrice } from '@/core/listings/format';
import { formatCompactPrice } from '@/core/market/format';
import { listMarketNotices, type Valuation } from '@/core/market/notices';
import { Banner } from '@/ui/Banner';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { DistributionChart } from './DistributionChart';

const noticeIcons = { warning: 'alert-outline', neutral: 'information-outline' } as const;

type ValuationSummaryProps = { valuation: Valuation; years: string; isFamily: boolean };

/** Renders nothing without an estimate. */
export function ValuationSummary({ valuation, years, isFamily }: ValuationSummaryProps): ReactNode {
  const { estimate } = valuation;
  if (!estimate) return null;
  return (
    <Column gap="md">
      <Column accessible>
        <Text variant={isFamily ? 'title' : 'display'} numberOfLines={1} adjustsFontSizeToFit>
          {formatPrice(estimate.medianUsd)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {`Median asking price of ${formatCount(estimate.comparableCount, 'comparable')}, ${years}`}
        </Text>
      </Column>
      <Card>
        <DistributionChart estimate={estimate} points={valuation.distribution} />
        <Row wrap gap="sm" justify="space-around">
          <PriceStatistic label="Low" priceUsd={estimate.lowUsd} />
          <PriceStatistic label="Median" priceUsd={estimate.medianUsd} />
          <PriceStatistic label="High" priceUsd={estimate.highUsd} />
        </Row>
      </Card>
      {listMarketNotices(valuation).map((notice) => (
        <Banner key={notice.title} icon={noticeIcons[notice.tone]} {...notice} />
      ))}
    </Column>
  );
}

function PriceStatistic({ label, priceUsd }: { label: string; priceUsd: number }): ReactNode {
  return (
    <Column accessible aria-label={`${label} ${formatPrice(priceUsd)}`} align="center">
      <Text variant="heading">{formatCompactPrice(priceUsd)}</Text>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </Column>
  );
}
