// Outbound requests use node:http. fetch costs several times more CPU, and after
// a timeout it does not tell whether the request was sent.
import http from 'node:http';
import https from 'node:https';
import { IntegrationError } from './IntegrationError';

export interface TransportRequest {
  /** Names the call in error messages, which never contain `url`. */
  operation: string;
  method?: string;
  url: URL;
  headers: Record<string, string>;
  body?: string;
  /** Covers the connection, the headers and the whole response body. */
  timeoutMs: number;
  /** Of the response, in bytes. */
  maxBodyLength?: number;
  signal?: AbortSignal;
}

export interface TransportResponse {
  status: number;
  /** By lower-case name. */
  headers: NodeJS.Dict<string[]>;
  body: Buffer;
}

/**
 * Sends one request, and follows no redirect, which would forward a credential
 * to another address. It rejects only with an IntegrationError.
 */
export type Transport = (
  request: TransportRequest,
) => Promise<TransportResponse>;

/** An idle connection is closed after `idleTimeoutMs`, before its peer closes it. */
export function createTransport(idleTimeoutMs: number): Transport {
  const agentOptions = { keepAlive: true, timeout: idleTimeoutMs };
  const plainProtocol = {
    client: http,
    agent: new http.Agent(agentOptions),
    connectEvent: 'connect',
  };
  const secureProtocol = {
    client: https,
    agent: new https.Agent(agentOptions),
    connectEvent: 'secureConnect',
  };

  return ({
    operation,
    url,
    body,
    timeoutMs,
    maxBodyLength = Infinity,
    ...options
  }) =>
    new Promise((resolve, reject) => {
      const { client, agent, connectEvent } =
        url.protocol === 'https:' ? secureProtocol : plainProtocol;
      let request: http.ClientRequest | undefined;
      let responseStatus: number | undefined;
      let isConnected = false;
      const timer = setTimeout(
        () => abortRequest(`exceeded timeoutMs=${timeoutMs}`),
        timeoutMs,
      );

      function abortRequest(reason: string): void {
        clearTimeout(timer);
        request?.destroy();
        reject(
          new IntegrationError(`${operation} ${reason}`, {
            responseStatus,
            isConnectionFailure: !isConnected,
          }),
        );
      }

      function handleError(error: unknown): void {
        const { code } = error as NodeJS.ErrnoException;
        abortRequest(
          options.signal?.aborted ? 'was aborted' : `failed with code=${code}`,
        );
      }

      function readResponse(response: http.IncomingMessage): void {
        const { statusCode: status = 0, headersDistinct: headers } = response;
        const chunks: Buffer[] = [];
        let byteCount = 0;
        responseStatus = status;
        response.on('error', handleError);
        response.on('data', (chunk: Buffer) => {
          chunks.push(chunk);
          byteCount += chunk.length;
          if (byteCount > maxBodyLength) {
            abortRequest(`exceeded maxBodyLength=${maxBodyLength}`);
          }
        });
        response.on('end', () => {
          clearTimeout(timer);
          resolve({ status, headers, body: Buffer.concat(chunks) });
        });
      }

      try {
        request = client.request(url, { ...options, agent }, readResponse);
      } catch (error) {
        return handleError(error);
      }
      request.on('error', handleError);
      request.on('socket', socket => {
        isConnected = request.reusedSocket;
        if (!isConnected) {
          socket.once(connectEvent, () => (isConnected = true));
        }
      });
      request.end(body);
    });
}
