import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';

import { ListingThumbnail } from '@/components/ListingPhoto';
import type { ListingSummary } from '@/core/api/generated';
import { formatPrice } from '@/core/listings/format';
import { useNavigation } from '@react-navigation/native';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

type ListingRowProps = Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction'> & {
  listing: ListingSummary;
  badges: ReactNode;
};

/** Opens Listing Detail. */
export function ListingRow({ listing, badges, ...accessibilityProps }: ListingRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      {...accessibilityProps}
    >
      <Row gap="md" padding="md">
        <ListingThumbnail listing={listing} />
        <Column fill>
          <Row wrap style={{ columnGap: spacing.sm }}>
            <Text variant="headline">{formatPrice(listing.priceUsd)}</Text>
            {badges}
          </Row>
          <Text>{listing.title}</Text>
          <Text variant="caption" color="textSecondary">
            {listing.location}
          </Text>
        </Column>
        <Icon name="chevron-right" color="muted" />
      </Row>
    </Touchable>
  );
}
