import { useMutation } from '@tanstack/react-query';

import { formatCount } from '@/core/format';
import { listingLimits } from '@/core/listings/limits';
import { pickPhotos } from '@/core/listings/photoPicking';
import { useServices } from '@/core/services';
import { useShowToast } from '@/ui/Toast';

import type { ListingFormApi } from './useListingForm';

export type PhotoPicker = { isPending: boolean; addPhotos: () => void };

export function usePhotoPicker(
  { getValues, setValue }: ListingFormApi,
  signal: AbortSignal,
): PhotoPicker {
  const { imageFiles } = useServices();
  const showToast = useShowToast();
  const { isPending, mutate } = useMutation({
    meta: { failureMessage: 'Couldn’t open your photos. Try again.' },
    mutationFn: () =>
      pickPhotos({
        maxCount: listingLimits.maxPhotoCount - getValues('photos').length,
        imageFiles,
        signal,
        onPhotoStored: (photo) =>
          setValue('photos', [...getValues('photos'), photo], { shouldValidate: true }),
      }),
    onSuccess: ({ failedCount, excessCount }) => {
      if (failedCount > 0) {
        showToast({ message: `${formatCount(failedCount, 'photo')} couldn’t be read or saved.` });
      } else if (excessCount > 0) {
        showToast({ message: `A listing can have at most ${listingLimits.maxPhotoCount} photos.` });
      }
    },
  });
  return { isPending, addPhotos: () => mutate() };
}
