import { useCallback } from 'react';
import { z } from 'zod';

import { draftValuesSchema, getPhotoFileName } from '@/core/listings/form';
import { useServices } from '@/core/services';

import { useRecord, useUpdateRecord } from './recordHooks';
import { createRecordStore } from './recordStore';

const listingDraftSchema = z.object({ listingId: z.string(), values: draftValuesSchema });
export type ListingDraft = z.infer<typeof listingDraftSchema>;

export const listingDraftStore = createRecordStore({
  name: 'listingDrafts',
  schemaVersion: 1,
  schema: listingDraftSchema,
});

/** A user has one draft of a new listing, and one of unsaved changes per existing listing. */
export function getDraftId(userId: number, listingId = 'new'): string {
  return `${userId}/${listingId}`;
}

function listPhotoFileNames(draft: ListingDraft | null): string[] {
  return draft?.values.photos.map(getPhotoFileName) ?? [];
}

/** Returns undefined while the draft is being read, and null if there is none. */
export function useListingDraft(draftId: string): ListingDraft | null | undefined {
  const { data, isPending } = useRecord(listingDraftStore, draftId);
  return isPending ? undefined : (data ?? null);
}

/** Returns a function that stores a draft, or deletes it for null, and then deletes unused photos. */
export function useSetListingDraft(draftId: string): (draft: ListingDraft | null) => Promise<void> {
  const { imageFiles } = useServices();
  const { mutateAsync: updateRecord } = useUpdateRecord(listingDraftStore);
  return useCallback(
    async (draft) => {
      let previousNames: string[] = [];
      try {
        await updateRecord({
          id: draftId,
          update: (storedDraft) => {
            previousNames = listPhotoFileNames(storedDraft);
            return draft;
          },
        });
      } catch {
        // useUpdateRecord reports the failure, and the stored draft still needs its photos.
        return;
      }
      const names = listPhotoFileNames(draft);
      const unusedNames = previousNames.filter((name) => !names.includes(name));
      await Promise.all(unusedNames.map(imageFiles.deleteStoredImage));
    },
    [draftId, imageFiles, updateRecord],
  );
}
