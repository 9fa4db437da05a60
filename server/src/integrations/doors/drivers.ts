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
  /** Returns the URL of a JPEG from the device's camera, if it offers one. */
  getSnapshotUrl?(deviceUrl: string): string | undefined;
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
    getSnapshotUrl: url => `${url}/ISAPI/Streaming/channels/101/picture`,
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
    getSnapshotUrl: url => `${url}/cgi-bin/snapshot.cgi?channel=1`,
    allowsBasicAuthentication: false,
    createRequest: relayNumber => ({
      method: 'GET',
      path: `/cgi-bin/accessControl.cgi?action=openDoor&channel=${relayNumber}&UserID=101&Type=Remote`,
    }),
    isAcknowledgement: isOkText,
  },
  akuvox: {
    // Behind a forwarded port or a proxy, port 8080 belongs to another device.
    getSnapshotUrl: url =>
      /^http:\/\/[^/:]+$/i.test(url) ? `${url}:8080/picture.jpg` : undefined,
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
    getSnapshotUrl: url => `${url}/cgi-bin/images_cgi?channel=0`,
    allowsBasicAuthentication: true,
    createRequest: relayNumber => ({
      method: 'GET',
      path: `/cgi-bin/intercom_cgi?action=${relayNumber === 1 ? 'maindoor' : 'altdoor'}`,
    }),
    isAcknowledgement: isOkText,
  },
  '2n': {
    getSnapshotUrl: url => `${url}/api/camera/snapshot?width=640&height=480`,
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
