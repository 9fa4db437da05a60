import { DOOR_COMMAND_TIMEOUT_MS } from '@domivo/domain';
import { createBasicAuthorization, isSuccessStatus } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import {
  type DeviceRequest,
  type DeviceResponse,
  sendDeviceRequest,
} from './deviceConnection';
import type { DoorController, DoorDevice, DoorOutcome } from './DoorController';
import { DOOR_DRIVERS } from './drivers';
import { createDigestAuthorization } from './httpAuthentication';

const MAX_SNAPSHOT_BYTES = 4 * 2 ** 20;

/** A request that was answered with 401 had no effect, so one more may follow it. */
async function sendAuthenticatedRequest(
  device: DoorDevice,
  url: URL,
  request: Omit<DeviceRequest, 'path'>,
  deadlineMs: number,
): Promise<DeviceResponse> {
  const driver = DOOR_DRIVERS[device.model];
  const response = await sendDeviceRequest(url, request, deadlineMs);
  if (response.status !== 401) {
    return response;
  }
  const uri = url.pathname + url.search;
  const isBasicAccepted =
    driver.allowsBasicAuthentication &&
    response.challenges.some(challenge => /^basic\b/i.test(challenge));
  const authorization =
    response.challenges
      .map(challenge =>
        createDigestAuthorization(challenge, device, request.method, uri),
      )
      .find(Boolean) ??
    (isBasicAccepted && createBasicAuthorization(device));
  return authorization
    ? sendDeviceRequest(url, request, deadlineMs, authorization)
    : response;
}

function interpretResponse(
  { model }: DoorDevice,
  { status, body }: DeviceResponse,
): DoorOutcome {
  return isSuccessStatus(status) && DOOR_DRIVERS[model].isAcknowledgement(body)
    ? { result: 'opened' }
    : {
        result: 'failed',
        reason: `device returned status=${status} without an acknowledgement`,
      };
}

export function createHttpDoorController(
  timeoutMs: number = DOOR_COMMAND_TIMEOUT_MS,
): DoorController {
  return {
    async openDoor(device, requestTimeMs = Date.now()) {
      try {
        const request = DOOR_DRIVERS[device.model].createRequest(
          device.relayNumber,
        );
        const response = await sendAuthenticatedRequest(
          device,
          new URL(device.url + request.path),
          request,
          requestTimeMs + timeoutMs,
        );
        return interpretResponse(device, response);
      } catch (error) {
        const wasSent =
          error instanceof IntegrationError && !error.isConnectionFailure;
        return {
          result: wasSent ? 'unconfirmed' : 'failed',
          reason: (error as Error).message,
        };
      }
    },
    async fetchSnapshot(device) {
      const url = DOOR_DRIVERS[device.model].getSnapshotUrl?.(device.url);
      if (!url) {
        return null;
      }
      const { status, body } = await sendAuthenticatedRequest(
        device,
        new URL(url),
        { method: 'GET', maxBodyLength: MAX_SNAPSHOT_BYTES },
        Date.now() + timeoutMs,
      );
      if (!isSuccessStatus(status)) {
        throw new IntegrationError(
          `device snapshot failed with status=${status}`,
        );
      }
      return Buffer.from(body, 'latin1');
    },
  };
}
