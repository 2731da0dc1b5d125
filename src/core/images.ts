import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** An upload sends far more than other requests, so it gets longer than the default timeout. */
export const UPLOAD_TIMEOUT_MS = 60_000;

/** Writes the image at `uri` as a temporary JPEG that fits `maxSidePx`, and returns its URI. */
export async function shrinkToJpeg(uri: string, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxSidePx, maxHeight: maxSidePx });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the native bitmaps now instead of at the next garbage collection.
  image.release();
  context.release();
  return jpeg.uri;
}
