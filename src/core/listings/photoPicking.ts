import { randomUUID } from 'expo-crypto';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { shrinkToJpeg } from '../images';
import { getPhotoFileName, type DraftPhoto } from './form';
import type { ImageFileService } from '../services/imageFiles';

/** The largest size that the server keeps. */
const MAX_PHOTO_SIDE_PX = 2048;

type PickOptions = {
  maxCount: number;
  imageFiles: ImageFileService;
  onPhotoStored: (photo: DraftPhoto) => void;
  /** Skips the remaining photos, and deletes the one in progress. */
  signal: AbortSignal;
};

type PickResult = { failedCount: number; excessCount: number };

/** Opens the system photo picker, which needs no permission, and stores each choice as a JPEG. */
export async function pickPhotos({
  maxCount,
  imageFiles,
  onPhotoStored,
  signal,
}: PickOptions): Promise<PickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  const assets = result.assets ?? [];
  let failedCount = 0;
  // Some Android pickers ignore selectionLimit. One photo at a time bounds the memory use.
  for (const { uri } of assets.slice(0, maxCount)) {
    if (signal.aborted) break;
    const photo = { id: randomUUID(), thumbnailUrl: null };
    try {
      const jpegUri = await shrinkToJpeg(uri, MAX_PHOTO_SIDE_PX);
      await imageFiles.storeImage(jpegUri, getPhotoFileName(photo));
      if (signal.aborted) await imageFiles.deleteStoredImage(getPhotoFileName(photo));
      else onPhotoStored(photo);
    } catch {
      failedCount += 1;
    }
  }
  return { failedCount, excessCount: Math.max(0, assets.length - maxCount) };
}
