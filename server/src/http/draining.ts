import type { HttpApp } from './app';

const CLOSE_INTERVAL_MS = 500;

/**
 * Lets `app.close` resolve soon after the last response. It would wait 72 s for a
 * keep-alive connection that was busy, and 30 s for an unresponsive WebSocket.
 */
export function enableConnectionDraining(app: HttpApp): void {
  app.addHook('preClose', async () => {
    const timer = setInterval(() => {
      app.server.closeIdleConnections();
      app.websocketServer.clients.forEach(socket => socket.terminate());
    }, CLOSE_INTERVAL_MS).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}
