import {
  createListing,
  updateListing,
  uploadListingPhoto,
  type ListingDetail,
} from '../api/generated';
import { UPLOAD_TIMEOUT_MS } from '../images';
import { getPhotoFileName, type ValidListing } from './form';
import { listingLimits } from './limits';
import type { ImageFileService } from '../services/imageFiles';

export type UploadProgress = {
  photoNumber: number;
  photoCount: number;
  /** The sent share of all photos, from 0 to 1. */
  fraction: number;
};

type PublishOptions = {
  imageFiles: ImageFileService;
  onProgress: (progress: UploadProgress) => void;
};

/**
 * Creates or updates the listing `id`, and publishes it unless it is sold. Every request is
 * idempotent, so a repeated call resumes an interrupted one and creates no duplicate.
 */
export async function publishListing(
  id: string,
  { photos, ...fields }: ValidListing,
  { imageFiles, onProgress }: PublishOptions,
): Promise<ListingDetail> {
  const listing = await createListing({ id, ...fields });
  const photoIds = photos.map((photo) => photo.id);
  const uploadedIds = new Set(listing.photos.map((photo) => photo.id));
  const newPhotos = photos.filter((photo) => !photo.thumbnailUrl && !uploadedIds.has(photo.id));

  for (const [index, photo] of newPhotos.entries()) {
    const reportProgress = (photoFraction = 0): void =>
      onProgress({
        photoNumber: index + 1,
        photoCount: newPhotos.length,
        fraction: (index + photoFraction) / newPhotos.length,
      });
    reportProgress();
    // At the limit, removed photos are deleted one at a time: a public listing must keep a photo.
    const removedId = [...uploadedIds].find((photoId) => !photoIds.includes(photoId));
    if (removedId && uploadedIds.size >= listingLimits.maxPhotoCount) {
      uploadedIds.delete(removedId);
      await updateListing(id, { photoIds: [...uploadedIds] });
    }
    const uri = await imageFiles.getStoredImageUri(getPhotoFileName(photo));
    await uploadListingPhoto(
      id,
      photo.id,
      { image: await imageFiles.createUploadPart(uri) },
      { timeout: UPLOAD_TIMEOUT_MS, onUploadProgress: (event) => reportProgress(event.progress) },
    );
    uploadedIds.add(photo.id);
  }

  return updateListing(id, {
    ...fields,
    // Omits photos that were deleted from another device after this draft was started.
    photoIds: photoIds.filter((photoId) => uploadedIds.has(photoId)),
    state: listing.state === 'sold' ? 'sold' : 'active',
  });
}
