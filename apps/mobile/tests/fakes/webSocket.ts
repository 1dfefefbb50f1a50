/** A socket whose server side the test drives through the `on...` handlers. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly url: string;
  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    FakeWebSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = 1000): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}

export function installFakeWebSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

export function getLatestSocket(): FakeWebSocket {
  const socket = FakeWebSocket.instances.at(-1);
  if (!socket) throw new Error('No WebSocket has been opened');
  return socket;
}
