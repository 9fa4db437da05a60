// Devices are called through node:http. fetch costs several times more CPU,
// and after a timeout it does not tell whether the request was sent.
import http from 'node:http';
import https from 'node:https';
import { IntegrationError } from '../IntegrationError';

export interface DeviceRequest {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  content?: { type: string; text: string };
  /** Of the response, in bytes. */
  maxBodyLength?: number;
}

export interface DeviceResponse {
  status: number;
  /** The values of WWW-Authenticate. */
  challenges: string[];
  /** Latin-1, so each character is one byte. */
  body: string;
}

const DEFAULT_MAX_BODY_LENGTH = 64 * 1024;

/**
 * The authenticated request reuses the connection of its challenge. An idle one
 * is closed long before a device would close it under a new command.
 */
const AGENT_OPTIONS: http.AgentOptions = { keepAlive: true, timeout: 500 };

const HTTP_TRANSPORT = {
  client: http,
  agent: new http.Agent(AGENT_OPTIONS),
  connectEvent: 'connect',
};
const HTTPS_TRANSPORT = {
  client: https,
  agent: new https.Agent(AGENT_OPTIONS),
  connectEvent: 'secureConnect',
};

/**
 * Sends one request and follows no redirect. Rejects with an IntegrationError
 * unless the whole response arrives before `deadlineMs`, in Unix milliseconds.
 */
export function sendDeviceRequest(
  url: URL,
  {
    method,
    content,
    maxBodyLength = DEFAULT_MAX_BODY_LENGTH,
  }: Omit<DeviceRequest, 'path'>,
  deadlineMs: number,
  authorization?: string,
): Promise<DeviceResponse> {
  const { client, agent, connectEvent } =
    url.protocol === 'https:' ? HTTPS_TRANSPORT : HTTP_TRANSPORT;

  return new Promise((resolve, reject) => {
    if (Date.now() >= deadlineMs) {
      throw new IntegrationError(
        'device request was not sent before its deadline',
        {
          isConnectionFailure: true,
        },
      );
    }
    const request = client.request(url, { method, agent });
    let isConnected = false;
    const timer = setTimeout(
      () => abortRequest('exceeded its deadline'),
      Math.max(0, deadlineMs - Date.now()),
    );

    function abortRequest(reason: string): void {
      clearTimeout(timer);
      request.destroy();
      reject(
        new IntegrationError(`device request ${reason}`, {
          isConnectionFailure: !isConnected,
        }),
      );
    }

    function handleError({ code }: NodeJS.ErrnoException): void {
      abortRequest(`failed with code=${code}`);
    }

    request.on('error', handleError);
    request.on('socket', socket => {
      isConnected = request.reusedSocket;
      if (!isConnected) {
        socket.once(connectEvent, () => (isConnected = true));
      }
    });
    request.on('response', response => {
      let body = '';
      response.on('error', handleError);
      response.on('data', (chunk: Buffer) => {
        body += chunk.toString('latin1');
        if (body.length > maxBodyLength) {
          abortRequest(`exceeded maxBodyLength=${maxBodyLength}`);
        }
      });
      response.on('end', () => {
        clearTimeout(timer);
        resolve({
          status: response.statusCode ?? 0,
          challenges: response.headersDistinct['www-authenticate'] ?? [],
          body,
        });
      });
    });
    if (authorization) {
      request.setHeader('Authorization', authorization);
    }
    if (content) {
      request.setHeader('Content-Type', content.type);
    }
    request.end(content?.text);
  });
}
