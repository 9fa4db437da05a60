import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ephemeral ports, one of which any new connection could take first. */
const PORT_RANGE = [20_000, 32_768] as const;

export async function findFreePort(): Promise<number> {
  const port = randomInt(...PORT_RANGE);
  const server = createServer().listen(port, '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      return findFreePort();
    }
    throw error;
  }
  await once(server.close(), 'close');
  return port;
}
