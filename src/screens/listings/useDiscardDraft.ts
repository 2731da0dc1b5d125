import { useServices } from '@/core/services';
import { useSetListingDraft } from '@/db/listingDrafts';

/** Returns a function that deletes a draft after asking. It resolves to whether the user agreed. */
export function useDiscardDraft(draftId: string): () => Promise<boolean> {
  const { dialogs } = useServices();
  const setDraft = useSetListingDraft(draftId);
  return async () => {
    const isConfirmed = await dialogs.confirmAction({
      title: 'Discard this draft?',
      message: 'The text and photos that you haven’t published will be deleted from this app.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) await setDraft(null);
    return isConfirmed;
  };
}
