import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { QueryBanner, QueryPlaceholder } from '@/components/QueryState';
import { useSession } from '@/core/accounts/hooks';
import { getProblem } from '@/core/api/problem';
import { useListingQuery } from '@/core/listings/queries';
import { isPublic } from '@/core/listings/states';
import { useSavedListing } from '@/db/savedListings';
import { Card } from '@/ui/Card';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { ScrollScreen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Skeleton, SkeletonBlock } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';

import { BuyerBar, SellerBar } from './ActionBars';
import { ListingOverview } from './ListingOverview';
import { PhotoCarousel } from './PhotoCarousel';
import { RegistryNotice } from './RegistryNotice';
import { ResearchSection } from './ResearchSection';
import { SellerSection } from './SellerSection';

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={240} />
    <SkeletonBlock width="40%" height={30} />
    <SkeletonBlock width="70%" height={18} />
    <SkeletonBlock height={80} />
    <SkeletonBlock height={140} />
  </Skeleton>
);

export function ListingDetailScreen({
  route,
}: StaticScreenProps<{ listingId: string }>): ReactNode {
  const { listingId } = route.params;
  const { user } = useSession();
  const query = useListingQuery(listingId);
  const savedListing = useSavedListing(listingId);
  const detail = getProblem(query.error).kind === 'notFound' ? undefined : query.data;
  // A saved listing opens from the device when it is offline or no longer on the server.
  const listing = detail ?? savedListing?.listing;
  if (!listing) {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={query} skeleton={skeleton} />
      </ScrollScreen>
    );
  }

  const isOwn = detail !== undefined && detail.seller.id === user?.id;
  return (
    <>
      <ScrollScreen key={listingId} refreshControl={<PullToRefresh onRefresh={query.refetch} />}>
        {listing.thumbnailUrl !== null && (
          <PhotoCarousel
            urls={detail?.photos.map(({ url }) => url) ?? [listing.thumbnailUrl]}
            needsSession={!isPublic(listing.state)}
          />
        )}
        <QueryBanner query={query} />
        <ListingOverview listing={listing} />
        {detail && <RegistryNotice listing={detail} />}
        <Section title="Description">
          <Card>
            <Text selectable>{listing.description}</Text>
          </Card>
        </Section>
        {detail && <ResearchSection aircraftId={detail.aircraftId} />}
        {detail && !isOwn && <SellerSection listing={detail} />}
      </ScrollScreen>
      {isOwn ? <SellerBar listing={listing} /> : <BuyerBar listing={listing} />}
    </>
  );
}
