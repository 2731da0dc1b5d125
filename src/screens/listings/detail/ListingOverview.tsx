import type { ReactNode } from 'react';

import { ListingStateBadge } from '@/components/ListingStateBadge';
import type { ListingSummary } from '@/core/api/generated';
import { formatDate, joinFacts } from '@/core/format';
import { engineTimeBases, formatListingHours, formatPrice } from '@/core/listings/format';
import { isModerated } from '@/core/listings/states';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/Stack';
import { Stat, StatRow } from '@/ui/Stat';
import { Text } from '@/ui/Text';

import { ListingMarketValueRow } from '../../market/ListingMarketValueRow';
import { MedianBadge } from '../../market/MedianBadge';
import { ModerationNotice } from '../ModerationNotice';

export function ListingOverview({ listing }: { listing: ListingSummary }): ReactNode {
  const { tailNumber, publishedAt, engineTimeHr } = listing;
  return (
    <>
      {isModerated(listing.state) && <ModerationNotice listingId={listing.id} />}
      <Column gap="xs">
        <Row wrap gap="sm">
          <Text variant="title">{formatPrice(listing.priceUsd)}</Text>
          <MedianBadge listing={listing} />
          {listing.state !== 'active' && <ListingStateBadge state={listing.state} />}
          {listing.isSample && <Badge tone="warning" label="Sample, not for sale" />}
        </Row>
        <Text role="heading" variant="heading">
          {listing.title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {tailNumber !== null && (
            <>
              <Text variant="identifierCaption">{tailNumber}</Text>
              {' · '}
            </>
          )}
          {joinFacts(listing.location, publishedAt && `Listed ${formatDate(publishedAt)}`)}
        </Text>
      </Column>
      <Card>
        <StatRow>
          <Stat label="Total time" value={formatListingHours(listing.totalTimeHr)} unit="h" />
          {engineTimeHr !== null && (
            <Stat
              label={engineTimeBases[listing.engineTimeBasis].label}
              value={formatListingHours(engineTimeHr)}
              unit="h"
            />
          )}
        </StatRow>
      </Card>
      <ListingMarketValueRow listing={listing} />
    </>
  );
}
