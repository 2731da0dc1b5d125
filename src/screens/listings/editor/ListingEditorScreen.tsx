import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { QueryPlaceholder } from '@/components/QueryState';
import { useSession } from '@/core/accounts/hooks';
import { convertToDraftValues, emptyDraftValues } from '@/core/listings/form';
import { useListingQuery } from '@/core/listings/queries';
import { getDraftId, useListingDraft } from '@/db/listingDrafts';
import { ScrollScreen } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';

import { SellerSignInPrompt } from '../SellerSignInPrompt';
import { ListingForm } from './ListingForm';

/** Edits the listing `listingId`, or without it a new one. */
export function ListingEditorScreen({
  route,
}: StaticScreenProps<{ listingId?: string } | undefined>): ReactNode {
  const listingId = route.params?.listingId;
  const navigation = useNavigation();
  const { user } = useSession();
  useLayoutEffect(() => {
    navigation.setOptions({ title: listingId ? 'Edit Listing' : 'New Listing' });
  }, [navigation, listingId]);
  if (!user) return <SellerSignInPrompt />;
  const draftId = getDraftId(user.id, listingId);
  return listingId ? (
    <ExistingListingEditor key={draftId} draftId={draftId} listingId={listingId} />
  ) : (
    <NewListingEditor key={draftId} draftId={draftId} />
  );
}

function NewListingEditor({ draftId }: { draftId: string }): ReactNode {
  const storedDraft = useListingDraft(draftId);
  const [emptyDraft] = useState(() => ({ listingId: randomUUID(), values: emptyDraftValues }));
  if (storedDraft === undefined) return null;
  return (
    <ListingForm draftId={draftId} initialDraft={storedDraft ?? emptyDraft} submitLabel="Publish" />
  );
}

type ExistingListingEditorProps = { draftId: string; listingId: string };

function ExistingListingEditor({ draftId, listingId }: ExistingListingEditorProps): ReactNode {
  const storedDraft = useListingDraft(draftId);
  const query = useListingQuery(listingId);
  // The form keeps its initial values, so it waits for the refetch of a cached listing.
  const listing = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
  const initialDraft =
    storedDraft ?? (listing && { listingId, values: convertToDraftValues(listing) });
  if (storedDraft === undefined || !initialDraft) {
    return (
      <ScrollScreen>
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      </ScrollScreen>
    );
  }
  const submitLabel = listing?.state === 'draft' ? 'Publish' : 'Publish changes';
  return <ListingForm draftId={draftId} initialDraft={initialDraft} submitLabel={submitLabel} />;
}
