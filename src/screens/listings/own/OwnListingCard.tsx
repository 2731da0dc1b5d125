import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListingRow } from '@/components/ListingRow';
import { ListingStateBadge } from '@/components/ListingStateBadge';
import { deleteListing, updateListing, type ListingSummary } from '@/core/api/generated';
import { getProblem } from '@/core/api/problem';
import { useListingMutation } from '@/core/listings/queries';
import { isModerated, stateChanges, type SellerState } from '@/core/listings/states';
import { useServices } from '@/core/services';
import { getDraftId, useListingDraft, useSetListingDraft } from '@/db/listingDrafts';
import { Badge } from '@/ui/Badge';
import { TextButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { Column, Row } from '@/ui/Stack';
import { spacing } from '@/ui/theme';
import { useShowToast } from '@/ui/Toast';
import { Touchable } from '@/ui/Touchable';

import { ModerationNotice } from '../ModerationNotice';

type OwnListingCardProps = { listing: ListingSummary; userId: number };

export function OwnListingCard({ listing, userId }: OwnListingCardProps): ReactNode {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const showToast = useShowToast();
  const draftId = getDraftId(userId, listing.id);
  const hasDraft = Boolean(useListingDraft(draftId));
  const setDraft = useSetListingDraft(draftId);
  const stateUpdate = useListingMutation((state: SellerState) =>
    updateListing(listing.id, { state }),
  );
  const deletion = useListingMutation(async () => {
    await deleteListing(listing.id);
    await setDraft(null);
  });
  const isBusy = stateUpdate.isPending || deletion.isPending;

  function showOutcome(request: Promise<unknown>, confirmation: string): void {
    request.then(
      () => showToast({ message: confirmation }),
      (error) => showToast({ message: getProblem(error).message }),
    );
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Delete this listing?',
      message: `${listing.title} and its photos will be deleted. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) showOutcome(deletion.mutateAsync(), 'Listing deleted');
  }

  return (
    <CardList>
      <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
        <ListingRow
          listing={listing}
          badges={
            <>
              <ListingStateBadge state={listing.state} />
              {hasDraft && <Badge tone="warning" label="Unpublished changes" />}
            </>
          }
        />
      </Touchable>
      {isModerated(listing.state) && (
        <Column padding="md">
          <ModerationNotice listingId={listing.id} />
        </Column>
      )}
      <Row wrap justify="space-evenly" style={styles.actions}>
        {!isModerated(listing.state) && (
          <TextButton
            label="Edit"
            disabled={isBusy}
            onPress={() => navigation.navigate('ListingEditor', { listingId: listing.id })}
          />
        )}
        {stateChanges[listing.state].map(({ label, nextState, confirmation }) => (
          <TextButton
            key={nextState}
            label={label}
            disabled={isBusy}
            onPress={() => showOutcome(stateUpdate.mutateAsync(nextState), confirmation)}
          />
        ))}
        <TextButton label="Delete" color="danger" disabled={isBusy} onPress={confirmDeletion} />
      </Row>
    </CardList>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.lg, paddingHorizontal: spacing.xs },
});
