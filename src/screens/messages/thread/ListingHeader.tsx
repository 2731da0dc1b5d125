import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListingThumbnail } from '@/components/ListingPhoto';
import { ListingStateBadge } from '@/components/ListingStateBadge';
import type { ThreadSummary } from '@/core/api/generated';
import { formatPrice } from '@/core/listings/format';
import { CardList } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

export function ListingHeader({ thread }: { thread: ThreadSummary }): ReactNode {
  const navigation = useNavigation();
  const { listing } = thread;
  const content = (
    <Row gap="md" padding="sm">
      <ListingThumbnail listing={listing} isCompact />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={1}>
          {thread.listingTitle}
        </Text>
        <Row wrap gap="sm">
          <Text variant="caption" color="textSecondary">
            {listing ? formatPrice(listing.priceUsd) : 'No longer listed'}
          </Text>
          {listing && listing.state !== 'active' && <ListingStateBadge state={listing.state} />}
        </Row>
      </Column>
      {listing && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
  if (!listing) return <CardList>{content}</CardList>;
  return (
    <CardList>
      <Touchable
        onPress={() =>
          navigation.navigate('ListingDetail', { listingId: listing.id }, { pop: true })
        }
      >
        {content}
      </Touchable>
    </CardList>
  );
}
