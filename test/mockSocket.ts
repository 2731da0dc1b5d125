/** Replaces the global WebSocket. The test plays the server through the `emit` methods. */
export class MockSocket {
  static instances = [];

  send = jest.fn();
  close = jest.fn();

  constructor(url) {
    this.url = url;
    MockSocket.instances.push(this);
  }

  emitOpen() {
    this.onopen?.();
  }

  emitEvent(event) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}

export function getLatestSocket() {
  return MockSocket.instances.at(-1);
}

beforeEach(() => {
  MockSocket.instances = [];
  globalThis.WebSocket = MockSocket;
});
