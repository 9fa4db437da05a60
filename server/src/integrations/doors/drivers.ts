// Each device times its own pulse, so a server crash cannot hold a door open.
import type { DeviceModel } from '@domivo/domain';
import { z } from 'zod';
import { parseJson } from '../httpClient';
import type { DeviceRequest } from './deviceConnection';

export interface DoorDriver {
  /** Basic authentication reveals the password, so Digest-only models refuse it. */
  allowsBasicAuthentication: boolean;
  createRequest(relayNumber: number): DeviceRequest;
  /** Several models report a failure in the body of a 200 response. */
  isAcknowledgement(body: string): boolean;
}

const AKUVOX_PULSE_SECONDS = 5;
const SHELLY_PULSE_SECONDS = 1;

function isOkText(body: string): boolean {
  return body.trim() === 'OK';
}

function matchJson(shape: z.ZodRawShape): (body: string) => boolean {
  const schema = z.object(shape);
  return body => schema.safeParse(parseJson(body)).success;
}

function createJsonRequest(path: string, body: object): DeviceRequest {
  return {
    method: 'POST',
    path,
    content: { type: 'application/json', text: JSON.stringify(body) },
  };
}

export const DOOR_DRIVERS: Record<DeviceModel, DoorDriver> = {
  hikvision: {
    allowsBasicAuthentication: false,
    createRequest: relayNumber => ({
      method: 'PUT',
      path: `/ISAPI/AccessControl/RemoteControl/door/${relayNumber}`,
      content: {
        type: 'application/xml',
        text: '<RemoteControlDoor><cmd>open</cmd></RemoteControlDoor>',
      },
    }),
    isAcknowledgement: body => /<statusCode>\s*[01]\s*</.test(body),
  },
  dahua: {
    allowsBasicAuthentication: false,
    createRequest: relayNumber => ({
      method: 'GET',
      path: `/cgi-bin/accessControl.cgi?action=openDoor&channel=${relayNumber}&UserID=101&Type=Remote`,
    }),
    isAcknowledgement: isOkText,
  },
  akuvox: {
    allowsBasicAuthentication: true,
    createRequest: relayNumber =>
      createJsonRequest('/api/relay/trig', {
        target: 'relay',
        action: 'trig',
        data: {
          num: relayNumber,
          mode: 0,
          level: 0,
          delay: AKUVOX_PULSE_SECONDS,
        },
      }),
    isAcknowledgement: matchJson({ retcode: z.number().min(0) }),
  },
  beward: {
    allowsBasicAuthentication: true,
    createRequest: relayNumber => ({
      method: 'GET',
      path: `/cgi-bin/intercom_cgi?action=${relayNumber === 1 ? 'maindoor' : 'altdoor'}`,
    }),
    isAcknowledgement: isOkText,
  },
  '2n': {
    allowsBasicAuthentication: true,
    createRequest: relayNumber => ({
      method: 'GET',
      path: `/api/switch/ctrl?switch=${relayNumber}&action=trigger`,
    }),
    isAcknowledgement: matchJson({ success: z.literal(true) }),
  },
  shelly: {
    allowsBasicAuthentication: false,
    createRequest: relayNumber =>
      createJsonRequest('/rpc', {
        id: 1,
        method: 'Switch.Set',
        params: {
          id: relayNumber - 1,
          on: true,
          toggle_after: SHELLY_PULSE_SECONDS,
        },
      }),
    isAcknowledgement: matchJson({
      result: z.object({}),
      error: z.never().optional(),
    }),
  },
};
