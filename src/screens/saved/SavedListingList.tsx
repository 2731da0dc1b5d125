import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListingRow } from '@/components/ListingRow';
import { ListingStateBadge } from '@/components/ListingStateBadge';
import { RetryBanner } from '@/components/QueryState';
import { formatPrice } from '@/core/listings/format';
import {
  savedListingStore,
  useSavedListings,
  useSavedListingsRefresh,
  type SavedListing,
} from '@/db/savedListings';
import { Badge } from '@/ui/Badge';
import { EmptyState } from '@/ui/EmptyState';
import { spacing } from '@/ui/theme';

import { SavedList } from './SavedList';

function ChangeBadges({ listing, isAvailable, savedPriceUsd }: SavedListing): ReactNode {
  if (!isAvailable) return <Badge label="No longer listed" />;
  const changeUsd = listing.priceUsd - savedPriceUsd;
  return (
    <>
      {listing.state === 'sold' && <ListingStateBadge state="sold" />}
      {changeUsd < 0 && <Badge tone="success" label={`Down ${formatPrice(-changeUsd)}`} />}
      {changeUsd > 0 && <Badge tone="warning" label={`Up ${formatPrice(changeUsd)}`} />}
      {listing.isSample && <Badge label="Sample" />}
    </>
  );
}

export function SavedListingList(): ReactNode {
  const navigation = useNavigation();
  const list = useSavedListings();
  const refreshQuery = useSavedListingsRefresh(list.records, useIsFocused());
  return (
    <>
      {refreshQuery.isError && (
        <View style={styles.notice}>
          <RetryBanner title="Couldn’t check for price changes" onRetry={refreshQuery.refetch} />
        </View>
      )}
      <SavedList
        store={savedListingStore}
        list={list}
        getId={({ listing }) => listing.id}
        getName={({ listing }) => listing.title}
        renderRow={(saved) => (
          <ListingRow listing={saved.listing} badges={<ChangeBadges {...saved} />} />
        )}
        onOpen={({ listing }) => navigation.navigate('ListingDetail', { listingId: listing.id })}
        emptyState={
          <EmptyState
            icon="tag-outline"
            title="No saved listings"
            message="Save a listing to keep it offline, and to see when its price changes or it sells."
            action={{
              label: 'Browse Classifieds',
              onPress: () => navigation.navigate('Tabs', { screen: 'Classifieds' }),
            }}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
