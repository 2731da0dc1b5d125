import { ImageManipulator } from 'expo-image-manipulator';

import { shrinkToJpeg } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const image = {
  saveAsync: jest.fn(async () => ({ uri: 'file:///cache/small.jpg' })),
  release: jest.fn(),
};
const context = { renderAsync: async () => image, release: jest.fn() };

beforeEach(() => {
  ImageManipulator.manipulate.mockReturnValue(context);
});

test('both sides are limited to maxSidePx', async () => {
  await shrinkToJpeg('file:///photo.heic', 1600);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///photo.heic', {
    maxWidth: 1600,
    maxHeight: 1600,
  });
});

test('the result is the URI of the saved JPEG', async () => {
  expect(await shrinkToJpeg('file:///photo.heic', 1600)).toBe('file:///cache/small.jpg');
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the native bitmaps are released', async () => {
  await shrinkToJpeg('file:///photo.heic', 1600);

  expect(image.release).toHaveBeenCalledTimes(1);
  expect(context.release).toHaveBeenCalledTimes(1);
});
