import { createFakeImageFiles } from './imageFiles';

export function createTestServices() {
  return {
    serverUrl: 'https://tailscope.test',
    Compass: () => null,
    dialogs: { confirmAction: jest.fn().mockResolvedValue(true) },
    imageFiles: createFakeImageFiles(),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}
