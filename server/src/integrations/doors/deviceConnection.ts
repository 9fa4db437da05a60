import { createTransport } from '../httpTransport';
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
const sendThroughTransport = createTransport(500);

/**
 * Rejects with an IntegrationError unless the whole response arrives before
 * `deadlineMs`, in Unix milliseconds.
 */
export async function sendDeviceRequest(
  url: URL,
  {
    method,
    content,
    maxBodyLength = DEFAULT_MAX_BODY_LENGTH,
  }: Omit<DeviceRequest, 'path'>,
  deadlineMs: number,
  authorization?: string,
): Promise<DeviceResponse> {
  const timeoutMs = deadlineMs - Date.now();
  if (timeoutMs <= 0) {
    throw new IntegrationError(
      'device request was not sent before its deadline',
      { isConnectionFailure: true },
    );
  }
  const { status, headers, body } = await sendThroughTransport({
    operation: 'device request',
    method,
    url,
    headers: {
      ...(authorization && { Authorization: authorization }),
      ...(content && { 'Content-Type': content.type }),
    },
    body: content?.text,
    timeoutMs,
    maxBodyLength,
  });
  return {
    status,
    challenges: headers['www-authenticate'] ?? [],
    body: body.toString('latin1'),
  };
}
