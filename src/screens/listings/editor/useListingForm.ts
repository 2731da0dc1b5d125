import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import type { ListingDetail } from '@/core/api/generated';
import { getProblem } from '@/core/api/problem';
import {
  draftValuesSchema,
  listingFormSchema,
  type DraftValues,
  type ValidListing,
} from '@/core/listings/form';
import { publishListing, uploadListing, type UploadProgress } from '@/core/listings/publishing';
import { useListingMutation } from '@/core/listings/queries';
import { useServices } from '@/core/services';
import { useSetListingDraft, type ListingDraft } from '@/db/listingDrafts';
import { useShowToast } from '@/ui/Toast';

export type ListingFormApi = UseFormReturn<DraftValues, unknown, ValidListing>;

type ListingFormState = {
  form: ListingFormApi;
  publication: UseMutationResult<void, Error, ValidListing>;
  uploadProgress: UploadProgress | null;
};

/** Stores every change on the device, until the server has the whole listing. */
export function useListingForm(
  draftId: string,
  initialDraft: ListingDraft,
  signal: AbortSignal,
): ListingFormState {
  const { imageFiles } = useServices();
  const showToast = useShowToast();
  const setDraft = useSetListingDraft(draftId);
  const [{ listingId, values: defaultValues }] = useState(initialDraft);
  const [uploadProgress, setUploadProgress] = useState<UploadProgress | null>(null);
  const form = useForm({ resolver: zodResolver(listingFormSchema), defaultValues });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => void setDraft({ listingId, values }),
      }),
    [form, listingId, setDraft],
  );

  async function uploadForm(listing: ValidListing): Promise<ListingDetail> {
    try {
      const options = { imageFiles, signal, onProgress: setUploadProgress };
      return await uploadListing(listingId, listing, options);
    } catch (error) {
      const { fieldErrors } = getProblem(error);
      for (const name of draftValuesSchema.keyof().options) {
        const message = fieldErrors[name];
        if (message) form.setError(name, { message }, { shouldFocus: true });
      }
      throw error;
    } finally {
      setUploadProgress(null);
    }
  }

  const publication = useListingMutation(async (listing: ValidListing) => {
    const uploadedListing = await uploadForm(listing);
    // Deleted first: a new listing's draft that outlived the publication could overwrite it.
    await setDraft(null);
    showToast({ message: await publishListing(uploadedListing) });
  });

  return { form, publication, uploadProgress };
}
