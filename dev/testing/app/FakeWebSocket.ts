/** Replaces the global WebSocket. A test plays the server's part. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  sentMessages: unknown[] = [];
  onopen?: () => Promise<void>;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static installGlobal() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest() {
    return FakeWebSocket.instances.at(-1)!;
  }

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = 1006) {
    this.onclose?.({ code });
  }

  async acceptConnection() {
    await this.onopen?.();
    this.emitEvent({ type: 'ready' });
  }

  emitEvent(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}
