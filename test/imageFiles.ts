/** An ImageFileService in memory. `sourceUrisByName` holds the stored images. */
export function createFakeImageFiles() {
  const sourceUrisByName = new Map();
  return {
    sourceUrisByName,
    createUploadPart: jest.fn(async (uri) => uri),
    storeImage: async (uri, name) => void sourceUrisByName.set(name, uri),
    getStoredImageUri: async (name) => `file:///documents/${name}`,
    deleteStoredImage: async (name) => void sourceUrisByName.delete(name),
  };
}
