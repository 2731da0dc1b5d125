import type { ImageFileService } from '@/core/services/imageFiles';

const CACHE_NAME = 'images';

/** Keeps images in the browser's Cache Storage, which outlives a reload as files do on a phone. */
export const browserImageFiles: ImageFileService = {
  createUploadPart: async (uri) => (await fetch(uri)).blob(),
  storeImage: async (uri, name) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${name}`, await fetch(uri));
  },
  getStoredImageUri: async (name) => {
    const response = await caches.match(`/${name}`);
    if (!response) throw new Error(`No stored image has the name ${name}`);
    return URL.createObjectURL(await response.blob());
  },
  deleteStoredImage: async (name) => {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${name}`);
  },
};
