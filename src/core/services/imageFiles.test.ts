import { File, Paths } from 'expo-file-system';

import { nativeImageFiles } from './imageFiles';

async function storeTemporaryFile(name) {
  const temporaryFile = new File(Paths.cache, name);
  await temporaryFile.write('jpeg');
  await nativeImageFiles.storeImage(temporaryFile.uri, name);
  temporaryFile.delete();
  return new File(await nativeImageFiles.getStoredImageUri(name));
}

test('a stored image is in the document directory and outlives its source', async () => {
  const file = await storeTemporaryFile('kept.jpg');

  expect(file.uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await file.text()).toBe('jpeg');
});

test('deleting a stored image can be repeated', async () => {
  const file = await storeTemporaryFile('deleted.jpg');

  await nativeImageFiles.deleteStoredImage('deleted.jpg');
  await nativeImageFiles.deleteStoredImage('deleted.jpg');

  expect(file.exists).toBe(false);
});

test('an upload part has the type that Android requires and the name that FastAPI requires', async () => {
  expect(await nativeImageFiles.createUploadPart('file:///a.jpg')).toEqual({
    uri: 'file:///a.jpg',
    name: 'image.jpg',
    type: 'image/jpeg',
  });
});
