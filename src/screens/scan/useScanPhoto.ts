import { useMutation } from '@tanstack/react-query';
import type { CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { shrinkToJpeg } from '@/core/images';

/** The size of the server's largest recognition pass. */
const MAX_SIDE_PX = 1600;

/** Resolves to undefined if the user cancels. */
type PhotoSource = () => Promise<{ uri: string } | undefined>;

export type ScanPhoto = {
  /** The reduced JPEG, or null until a photo has been taken or chosen. */
  uri: string | null;
  isLoading: boolean;
  takePhoto: (camera: CameraView) => void;
  choosePhoto: () => void;
  discardPhoto: () => void;
};

async function pickLibraryPhoto(): ReturnType<PhotoSource> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return assets?.[0];
}

export function useScanPhoto(): ScanPhoto {
  const { data, isPending, mutate, reset } = useMutation({
    mutationFn: async (getPhoto: PhotoSource) => {
      const photo = await getPhoto();
      return photo ? shrinkToJpeg(photo.uri, MAX_SIDE_PX) : null;
    },
    meta: { failureMessage: 'Couldn’t get that photo. Try again.' },
  });
  return {
    uri: data ?? null,
    isLoading: isPending,
    takePhoto: (camera) => mutate(() => camera.takePictureAsync()),
    choosePhoto: () => mutate(pickLibraryPhoto),
    discardPhoto: reset,
  };
}
