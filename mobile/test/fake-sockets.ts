/** Replaces WebSocket, as msw's stand-in for it needs a browser's `window`. Returns those opened. */
export function fakeSockets(onDial) {
  const sockets = [];
  class FakeSocket {
    static OPEN = 1;
    readyState = 1;
    send = jest.fn();

    constructor(url) {
      sockets.push(Object.assign(this, { url }));
      onDial?.(this);
    }
    close() {
      this.readyState = 3;
      this.onclose?.();
    }
    /** A message from the server. */
    receive(message) {
      this.onmessage?.({ data: message.type ? JSON.stringify(message) : message });
    }
  }
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeSocket, configurable: true });
  return sockets;
}
