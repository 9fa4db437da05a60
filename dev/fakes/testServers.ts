import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import type { FakeServer } from './FakeServer';

export interface StubRequest {
  path: string;
  query: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface StubReply {
  status?: number;
  headers?: Record<string, string | number>;
  json?: unknown;
}

/** A handler that returns nothing takes control of `response`. */
export type StubHandler = (
  request: StubRequest,
  response: ServerResponse,
) => StubReply | void;

export interface StubServer {
  url: string;
  requests: StubRequest[];
  close(): Promise<void>;
}

/** Starts `server` for the duration of the current test. */
export async function startFakeServer<Server extends FakeServer>(
  server: Server,
): Promise<Server> {
  await server.start();
  onTestFinished(() => server.close());
  return server;
}

/** Serves replies that no fake sends, for the duration of the current test. */
export async function startStubServer(
  handleRequest: StubHandler,
): Promise<StubServer> {
  const requests: StubRequest[] = [];
  const server = createServer(async (message, response) => {
    const { pathname, searchParams } = new URL(message.url ?? '', url);
    const request = {
      path: pathname,
      query: Object.fromEntries(searchParams),
      headers: message.headers,
      body: await text(message),
    };
    requests.push(request);
    const reply = handleRequest(request, response);
    if (reply) {
      response
        .writeHead(reply.status ?? 200, reply.headers)
        .end(JSON.stringify(reply.json));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  function closeServer(): Promise<void> {
    return new Promise(resolve => {
      server.close(() => resolve());
      server.closeAllConnections();
    });
  }

  onTestFinished(closeServer);
  return { url, requests, close: closeServer };
}
