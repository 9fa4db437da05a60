import { once } from 'node:events';
import type { ServerEvent } from '@domivo/domain';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

export interface TestEventSocket {
  events: ServerEvent[];
  closeCode: Promise<number>;
}

/** Authenticates, and resolves at the server's first reply: `ready` or a close. */
export async function openEventSocket(
  apiUrl: string,
  accessToken: string,
): Promise<TestEventSocket> {
  const socket = new WebSocket(`${apiUrl}/events`);
  onTestFinished(() => socket.terminate());
  const events: ServerEvent[] = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  const closeCode = new Promise<number>(resolve =>
    socket.once('close', resolve),
  );
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
  await Promise.race([once(socket, 'message'), closeCode]);
  return { events, closeCode };
}
