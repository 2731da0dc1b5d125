import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ListingSummary } from '@/core/api/generated';
import { formatPrice } from '@/core/listings/format';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

import { ListingThumbnail } from './ListingPhoto';

type ListingRowProps = { listing: ListingSummary; badges: ReactNode };

export function ListingRow({ listing, badges }: ListingRowProps): ReactNode {
  return (
    <Row gap="md" padding="md">
      <ListingThumbnail listing={listing} />
      <Column fill>
        <Row wrap style={styles.priceLine}>
          <Text variant="headline">{formatPrice(listing.priceUsd)}</Text>
          {badges}
        </Row>
        <Text>{listing.title}</Text>
        <Text variant="caption" color="textSecondary">
          {listing.location}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ priceLine: { columnGap: spacing.sm, rowGap: 2 } });
