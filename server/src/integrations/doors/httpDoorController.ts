import { DOOR_COMMAND_TIMEOUT_MS } from '@domivo/domain';
import { isSuccessStatus } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import { type DeviceResponse, sendDeviceRequest } from './deviceConnection';
import type { DoorController, DoorDevice, DoorOutcome } from './DoorController';
import { DOOR_DRIVERS } from './drivers';
import {
  createBasicAuthorization,
  createDigestAuthorization,
} from './httpAuthentication';

/** A request that was answered with 401 had no effect, so one more may follow it. */
async function sendCommand(
  device: DoorDevice,
  deadlineMs: number,
): Promise<DeviceResponse> {
  const driver = DOOR_DRIVERS[device.model];
  const request = driver.createRequest(device.relayNumber);
  const url = new URL(device.url + request.path);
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
        const response = await sendCommand(device, requestTimeMs + timeoutMs);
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
  };
}
