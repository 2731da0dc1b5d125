import { Directory, File, Paths } from 'expo-file-system';

export type ImageFileService = {
  /** Returns the JPEG at `uri` as the value of a multipart field of the generated client. */
  createUploadPart: (uri: string) => Promise<Blob>;
  /** Copies a temporary image to storage that the system does not clear. */
  storeImage: (uri: string, name: string) => Promise<void>;
  /** Persist the name, never this URI: an app update changes the iOS container path. */
  getStoredImageUri: (name: string) => Promise<string>;
  /** Does nothing if there is no such image. */
  deleteStoredImage: (name: string) => Promise<void>;
};

function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

export const nativeImageFiles: ImageFileService = {
  // React Native's XMLHttpRequest streams a file part of this shape from disk.
  createUploadPart: async (uri) =>
    ({ uri, name: 'image.jpg', type: 'image/jpeg' }) as unknown as Blob,
  storeImage: async (uri, name) => {
    const directory = getImageDirectory();
    directory.create({ idempotent: true });
    await new File(uri).copy(new File(directory, name));
  },
  getStoredImageUri: async (name) => new File(getImageDirectory(), name).uri,
  deleteStoredImage: async (name) => {
    const file = new File(getImageDirectory(), name);
    if (file.exists) file.delete();
  },
};
