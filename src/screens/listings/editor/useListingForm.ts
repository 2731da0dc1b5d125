import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { getProblem } from '@/core/api/problem';
import {
  draftValuesSchema,
  listingFormSchema,
  type DraftValues,
  type ValidListing,
} from '@/core/listings/form';
import { publishListing, type UploadProgress } from '@/core/listings/publishing';
import { useListingMutation } from '@/core/listings/queries';
import { useServices } from '@/core/services';
import { useSetListingDraft, type ListingDraft } from '@/db/listingDrafts';

export type ListingFormApi = UseFormReturn<DraftValues, unknown, ValidListing>;

type ListingFormState = {
  form: ListingFormApi;
  publication: UseMutationResult<void, Error, ValidListing>;
  uploadProgress: UploadProgress | null;
};

/** Stores every change on the device, until the listing is published. */
export function useListingForm(draftId: string, initialDraft: ListingDraft): ListingFormState {
  const { imageFiles } = useServices();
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

  const publication = useListingMutation(async (listing: ValidListing) => {
    try {
      await publishListing(listingId, listing, { imageFiles, onProgress: setUploadProgress });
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
    await setDraft(null);
  });

  return { form, publication, uploadProgress };
}
