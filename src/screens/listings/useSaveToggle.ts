import type { ListingSummary } from '@/core/api/generated';
import { useUpdateRecord } from '@/db/recordHooks';
import { createSavedListing, savedListingStore, useSavedListing } from '@/db/savedListings';
import { playSelectionHaptic } from '@/ui/haptics';
import type { IconName } from '@/ui/Icon';

type SaveToggle = { isSaved: boolean; icon: IconName; toggleSaved: () => void };

export function useSaveToggle(listing: ListingSummary): SaveToggle {
  const isSaved = useSavedListing(listing.id) !== null;
  const { mutate: updateRecord } = useUpdateRecord(savedListingStore);
  return {
    isSaved,
    icon: isSaved ? 'bookmark' : 'bookmark-outline',
    toggleSaved: () => {
      playSelectionHaptic();
      updateRecord({
        id: listing.id,
        update: (stored) => (stored ? null : createSavedListing(listing)),
      });
    },
  };
}
