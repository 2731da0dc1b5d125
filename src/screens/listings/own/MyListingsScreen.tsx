import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryState } from '@/components/QueryState';
import { useSession } from '@/core/accounts/hooks';
import { useOwnListingsQuery } from '@/core/listings/queries';
import { getDraftId, useListingDraft, type ListingDraft } from '@/db/listingDrafts';
import { Button, TextButton } from '@/ui/Button';
import { CardList } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { IconTile } from '@/ui/IconTile';
import { ListRow } from '@/ui/ListRow';
import { PullToRefresh } from '@/ui/PullToRefresh';
import { BottomBar, useContentPadding } from '@/ui/Screen';
import { ListSkeleton } from '@/ui/Skeleton';
import { Column } from '@/ui/Stack';
import { spacing } from '@/ui/theme';

import { SellerSignInPrompt } from '../SellerSignInPrompt';
import { useDiscardDraft } from '../useDiscardDraft';
import { OwnListingCard } from './OwnListingCard';

export function MyListingsScreen(): ReactNode {
  const { user } = useSession();
  return user ? <OwnListings userId={user.id} /> : <SellerSignInPrompt />;
}

function OwnListings({ userId }: { userId: number }): ReactNode {
  const navigation = useNavigation();
  const contentPadding = useContentPadding();
  const query = useOwnListingsQuery();
  const draftId = getDraftId(userId);
  const draft = useListingDraft(draftId);
  // An interrupted publish leaves a partial copy of the device's draft on the server.
  const listings = query.data?.filter(
    ({ id, state }) => id !== draft?.listingId || state !== 'draft',
  );
  return (
    <>
      <FlashList
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <OwnListingCard key={item.id} listing={item} userId={userId} />
          </View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<PullToRefresh onRefresh={query.refetch} />}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={
          <Column gap="md">
            {draft && <DeviceDraftCard draftId={draftId} draft={draft} />}
            <QueryState query={query} skeleton={<ListSkeleton rowCount={3} hasIcons />} />
          </Column>
        }
        ListEmptyComponent={
          listings && !draft ? (
            <EmptyState
              icon="tag-outline"
              title="You have no listings"
              message="Start a new listing with a tail number and a few photos."
            />
          ) : null
        }
      />
      <BottomBar>
        <Button
          icon={draft ? 'pencil-outline' : 'plus'}
          label={draft ? 'Continue draft' : 'New listing'}
          onPress={() => navigation.navigate('ListingEditor')}
        />
      </BottomBar>
    </>
  );
}

function DeviceDraftCard({ draftId, draft }: { draftId: string; draft: ListingDraft }): ReactNode {
  const discardDraft = useDiscardDraft(draftId);
  const { year, make, model } = draft.values;
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon="file-edit-outline" tone="warning" />}
        title={`${year} ${make} ${model}`.trim() || 'Untitled listing'}
        subtitle="Draft on this device"
        trailing={<TextButton label="Discard" color="danger" onPress={discardDraft} />}
      />
    </CardList>
  );
}

const styles = StyleSheet.create({ item: { paddingTop: spacing.md } });
