import type { DeviceModel } from '@domivo/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

/** A device's side of its open command. */
export interface RelayProtocol {
  method: 'GET' | 'POST' | 'PUT';
  path: string;
  snapshotPath?: string;
  /** A Digest algorithm, or Basic. */
  authentication: 'MD5' | 'SHA-256' | 'Basic';
  /** Yields the relay number, counted from 1, of a well-formed command. */
  commandSchema: z.ZodType<number, Partial<FastifyRequest>>;
  successBody: string | object;
  /** Sent with status 200. */
  refusalBody: string | object;
}

function formatIsapiStatus(statusCode: number, statusString: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<ResponseStatus version="2.0" xmlns="http://www.isapi.org/ver20/XMLSchema">
<statusCode>${statusCode}</statusCode>
<statusString>${statusString}</statusString>
</ResponseStatus>`;
}

export const RELAY_PROTOCOLS: Record<DeviceModel, RelayProtocol> = {
  hikvision: {
    method: 'PUT',
    path: '/ISAPI/AccessControl/RemoteControl/door/:door',
    snapshotPath: '/ISAPI/Streaming/channels/101/picture',
    authentication: 'MD5',
    commandSchema: z
      .object({
        params: z.object({ door: z.coerce.number() }),
        body: z.string().regex(/<RemoteControlDoor.*<cmd>open<\/cmd>/s),
      })
      .transform(({ params }) => params.door),
    successBody: formatIsapiStatus(1, 'OK'),
    refusalBody: formatIsapiStatus(4, 'Invalid Operation'),
  },
  dahua: {
    method: 'GET',
    path: '/cgi-bin/accessControl.cgi',
    snapshotPath: '/cgi-bin/snapshot.cgi',
    authentication: 'MD5',
    commandSchema: z
      .object({
        query: z.object({
          action: z.literal('openDoor'),
          channel: z.coerce.number(),
          Type: z.literal('Remote'),
        }),
      })
      .transform(({ query }) => query.channel),
    successBody: 'OK\r\n',
    refusalBody: 'Error\r\nBad Request!\r\n',
  },
  akuvox: {
    method: 'POST',
    path: '/api/relay/trig',
    authentication: 'MD5',
    commandSchema: z
      .object({
        body: z.object({
          target: z.literal('relay'),
          action: z.literal('trig'),
          data: z.object({
            num: z.int(),
            mode: z.literal(0),
            delay: z.int().positive(),
          }),
        }),
      })
      .transform(({ body }) => body.data.num),
    successBody: { retcode: 0, action: 'trig', message: 'OK' },
    refusalBody: { retcode: -1, action: 'trig', message: 'error' },
  },
  beward: {
    method: 'GET',
    path: '/cgi-bin/intercom_cgi',
    snapshotPath: '/cgi-bin/images_cgi',
    authentication: 'Basic',
    commandSchema: z
      .object({ query: z.object({ action: z.enum(['maindoor', 'altdoor']) }) })
      .transform(({ query }) => (query.action === 'maindoor' ? 1 : 2)),
    successBody: 'OK\n',
    refusalBody: 'Request failed\n',
  },
  '2n': {
    method: 'GET',
    path: '/api/switch/ctrl',
    snapshotPath: '/api/camera/snapshot',
    authentication: 'Basic',
    commandSchema: z
      .object({
        query: z.object({
          action: z.literal('trigger'),
          switch: z.coerce.number(),
        }),
      })
      .transform(({ query }) => query.switch),
    successBody: { success: true },
    refusalBody: {
      success: false,
      error: { code: 14, description: 'action failed' },
    },
  },
  shelly: {
    method: 'POST',
    path: '/rpc',
    authentication: 'SHA-256',
    commandSchema: z
      .object({
        body: z.object({
          method: z.literal('Switch.Set'),
          params: z.object({
            id: z.int(),
            on: z.literal(true),
            toggle_after: z.number().positive(),
          }),
        }),
      })
      .transform(({ body }) => body.params.id + 1),
    successBody: { id: 1, src: 'shellyplus1', result: { was_on: false } },
    refusalBody: {
      id: 1,
      src: 'shellyplus1',
      error: { code: -105, message: 'not found' },
    },
  },
};
