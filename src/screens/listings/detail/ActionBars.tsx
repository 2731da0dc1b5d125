import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { ListingSummary } from '@/core/api/generated';
import { isModerated } from '@/core/listings/states';
import { Button } from '@/ui/Button';
import { BottomBar } from '@/ui/Screen';
import { Row } from '@/ui/Stack';

import { ContactSellerButton } from '../../messages/ContactSellerButton';
import { useSaveToggle } from '../useSaveToggle';

export function BuyerBar({ listing }: { listing: ListingSummary }): ReactNode {
  const { isSaved, icon, toggleSaved } = useSaveToggle(listing);
  const isForSale = listing.state === 'active';
  return (
    <BottomBar>
      <Row gap="sm">
        <Button
          fill={!isForSale}
          variant="secondary"
          icon={icon}
          label={isSaved ? 'Unsave' : 'Save'}
          onPress={toggleSaved}
        />
        {isForSale && <ContactSellerButton listingId={listing.id} />}
      </Row>
    </BottomBar>
  );
}

export function SellerBar({ listing }: { listing: ListingSummary }): ReactNode {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label="My Listings"
          onPress={() => navigation.navigate('MyListings', undefined, { pop: true })}
        />
        {!isModerated(listing.state) && (
          <Button
            fill
            icon="pencil-outline"
            label="Edit"
            onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
          />
        )}
      </Row>
    </BottomBar>
  );
}
