import type { WebSocket } from '@fastify/websocket';

const MIN_HEARTBEAT_INTERVAL_MS = 25_000;
const HEARTBEAT_JITTER_MS = 20_000;

/**
 * Terminates `socket` when a ping stays unanswered. Each socket has its own
 * random interval, so sockets that connected together are not pinged together.
 */
export function startHeartbeat(socket: WebSocket): void {
  let isPongPending = false;
  const timer = setInterval(
    () => {
      if (isPongPending) {
        socket.terminate();
      } else {
        isPongPending = true;
        socket.ping();
      }
    },
    MIN_HEARTBEAT_INTERVAL_MS + Math.random() * HEARTBEAT_JITTER_MS,
  );
  socket.on('pong', () => {
    isPongPending = false;
  });
  socket.once('close', () => clearInterval(timer));
}
