export function createTestServices() {
  return {
    serverUrl: 'https://tailscope.test',
    dialogs: { confirmAction: jest.fn().mockResolvedValue(true) },
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}
