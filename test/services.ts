import { createFakeImageFiles } from './imageFiles';

export function createTestServices() {
  return {
    serverUrl: 'https://tailscope.test',
    Compass: () => null,
    dialogs: { confirmAction: jest.fn().mockResolvedValue(true) },
    imageFiles: createFakeImageFiles(),
    pdf: { sharePdf: jest.fn().mockResolvedValue(undefined) },
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}
