import {
  createListing,
  updateListing,
  uploadListingPhoto,
  type ListingDetail,
} from '../api/generated';
import { getProblem } from '../api/problem';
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

type UploadOptions = {
  imageFiles: ImageFileService;
  onProgress: (progress: UploadProgress) => void;
  signal: AbortSignal;
};

/**
 * Creates the listing `id` as a draft, or updates it without changing its state. Every request is
 * idempotent, so a repeated call resumes an interrupted one and creates no duplicate.
 */
export async function uploadListing(
  id: string,
  { photos, ...fields }: ValidListing,
  { imageFiles, onProgress, signal }: UploadOptions,
): Promise<ListingDetail> {
  const listing = await createListing({ id, ...fields }, { signal });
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
      await updateListing(id, { photoIds: [...uploadedIds] }, { signal });
    }
    const uri = await imageFiles.getStoredImageUri(getPhotoFileName(photo));
    await uploadListingPhoto(
      id,
      photo.id,
      { image: await imageFiles.createUploadPart(uri) },
      {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: (event) => reportProgress(event.progress),
      },
    );
    uploadedIds.add(photo.id);
  }

  // Omits photos that were deleted from another device after this draft was started.
  const remainingIds = photoIds.filter((photoId) => uploadedIds.has(photoId));
  return updateListing(id, { ...fields, photoIds: remainingIds }, { signal });
}

/** Publishes an uploaded listing if it is a draft. Resolves to the outcome, as text for the user. */
export async function publishListing({ id, state }: ListingDetail): Promise<string> {
  try {
    if (state === 'draft') await updateListing(id, { state: 'active' });
    return 'Listing published';
  } catch (error) {
    return `Saved in My Listings, but it may not be published. ${getProblem(error).message}`;
  }
}
