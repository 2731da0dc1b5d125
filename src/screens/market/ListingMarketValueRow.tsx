import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ListingSummary } from '@/core/api/generated';
import { formatCount } from '@/core/format';
import { formatPrice } from '@/core/listings/format';
import { convertToSubjectParams } from '@/core/market/subject';
import { CardList } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';

export function ListingMarketValueRow({ listing }: { listing: ListingSummary }): ReactNode {
  const navigation = useNavigation();
  const estimate = listing.marketEstimate;
  const params = { ...convertToSubjectParams(listing), listingId: listing.id };
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="chart-line" />}
        title="Market Value"
        subtitle={
          estimate
            ? `${formatPrice(estimate.medianUsd)} median of ${formatCount(estimate.comparableCount, 'comparable')}`
            : 'Compare asking prices'
        }
        onPress={() => navigation.navigate('MarketValue', params)}
      />
    </CardList>
  );
}
