import {
  type ServerEvent,
  socketAuthenticationSchema,
  UNAUTHORIZED_CLOSE_CODE,
} from '@domivo/domain';
import type { WebSocket } from '@fastify/websocket';
import type { ServerModule } from '../../ServerModule';
import { prepareAccessQueries } from '../access/queries';
import { prepareCallQueries } from '../calls/queries';
import { ChannelListener } from '../events/ChannelListener';
import { createAccessTokenVerifier } from '../sessions/tokens';
import { startHeartbeat } from './heartbeat';
import { RETRY_CLOSE_CODE, SocketRegistry } from './SocketRegistry';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const READY_EVENT: ServerEvent = { type: 'ready' };

function readAccessToken(message: string): string {
  try {
    return socketAuthenticationSchema.parse(JSON.parse(message)).accessToken;
  } catch {
    return '';
  }
}

export const socketModule: ServerModule = {
  async registerRoutes(app, { config, database, logger }) {
    const verifyAccessToken = createAccessTokenVerifier(config.SECRET_KEY);
    const accessQueries = prepareAccessQueries(database);
    const callQueries = prepareCallQueries(database);
    const registry = new SocketRegistry();
    const listener = new ChannelListener(config.DATABASE_URL, logger, {
      onMessage: message => registry.deliverMessage(message),
      // An open socket would miss events and its own revocation.
      onDisconnect: () => registry.closeAllSockets(),
    });

    async function authenticateSocket(
      socket: WebSocket,
      message: string,
    ): Promise<void> {
      const principal = verifyAccessToken(readAccessToken(message));
      if (!principal) {
        return socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
      if (!listener.isListening) {
        return socket.close(RETRY_CLOSE_CODE);
      }
      // Registering first leaves no interval in which a revocation is missed.
      registry.addSocket(principal, socket);
      if (!(await accessQueries.isSessionLive(principal.sessionId))) {
        return socket.close(UNAUTHORIZED_CLOSE_CODE);
      }
      socket.send(JSON.stringify(READY_EVENT));
      for (const event of await callQueries.listRingEvents(principal.userId)) {
        socket.send(JSON.stringify(event));
      }
    }

    app.addHook('onReady', () => listener.start());
    app.addHook('onClose', () => listener.stop());

    // The upgrade is public; the first message authenticates the socket.
    app.get(
      '/events',
      { websocket: true, config: { access: 'public' } },
      socket => {
        const timer = setTimeout(
          () => socket.close(RETRY_CLOSE_CODE),
          AUTHENTICATION_TIMEOUT_MS,
        );
        startHeartbeat(socket);
        socket.once('close', () => clearTimeout(timer));
        socket.once('message', data => {
          clearTimeout(timer);
          authenticateSocket(socket, String(data)).catch((error: unknown) => {
            logger.error({ err: error }, 'socket authentication failed');
            socket.close(RETRY_CLOSE_CODE);
          });
        });
      },
    );
  },
};
