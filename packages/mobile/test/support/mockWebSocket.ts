/** Replaces the global WebSocket, and returns the sockets opened from now on. */
export function mockWebSocket() {
  const sockets: MockWebSocket[] = [];

  class MockWebSocket {
    onmessage: ((event: { data: string }) => void) | null = null;
    onclose: (() => void) | null = null;
    close = jest.fn(() => this.onclose?.());

    constructor(readonly url: string) {
      sockets.push(this);
    }
  }

  Object.assign(globalThis, { WebSocket: MockWebSocket });
  return sockets;
}
