import { UNAUTHORIZED_CLOSE_CODE } from '@domivo/domain';
import type { WebSocket } from '@fastify/websocket';
import type { ChannelMessage } from '../events/channel';
import type { Principal } from '../sessions/tokens';

/** RFC 6455 "try again later": the client reconnects and refetches. */
export const RETRY_CLOSE_CODE = 1013;
const MAX_SOCKETS_PER_USER = 20;

/** The authenticated sockets of this process. */
export class SocketRegistry {
  /** User id, then socket in order of arrival, then session id. */
  private readonly socketsByUser = new Map<string, Map<WebSocket, string>>();

  addSocket({ userId, sessionId }: Principal, socket: WebSocket): void {
    const sockets =
      this.socketsByUser.get(userId) ?? new Map<WebSocket, string>();
    this.socketsByUser.set(userId, sockets.set(socket, sessionId));
    socket.once('close', () => {
      if (sockets.delete(socket) && sockets.size === 0) {
        this.socketsByUser.delete(userId);
      }
    });
    const [oldestSocket] = sockets.keys();
    if (oldestSocket && sockets.size > MAX_SOCKETS_PER_USER) {
      sockets.delete(oldestSocket);
      oldestSocket.close(RETRY_CLOSE_CODE);
    }
  }

  deliverMessage(message: ChannelMessage): void {
    this.socketsByUser.get(message.userId)?.forEach((sessionId, socket) => {
      if ('event' in message) {
        socket.send(JSON.stringify(message.event));
      } else if (message.revokedSessionId === sessionId) {
        socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
    });
  }

  closeAllSockets(): void {
    for (const sockets of this.socketsByUser.values()) {
      for (const socket of sockets.keys()) {
        socket.close(RETRY_CLOSE_CODE);
      }
    }
  }
}
