import type { DeviceModel, DoorResult } from '@domivo/domain';

/** One relay of a door panel or of a barrier's controller. */
export interface DoorDevice {
  model: DeviceModel;
  /** Without a trailing slash. */
  url: string;
  username: string;
  password: string;
  /** Counts from 1 for every model. */
  relayNumber: number;
}

export interface DoorOutcome {
  result: DoorResult;
  /** Why the result is not `opened`. It holds no credential or response body. */
  reason?: string;
}

export interface DoorController {
  /**
   * Sends one command, which is never repeated. It does not reject. The timeout
   * counts from `requestTimeMs`, which defaults to now, and nothing is sent later.
   */
  openDoor(device: DoorDevice, requestTimeMs?: number): Promise<DoorOutcome>;
  /** Resolves to null when the device offers none. Throws IntegrationError. */
  fetchSnapshot(device: DoorDevice): Promise<Buffer | null>;
}
