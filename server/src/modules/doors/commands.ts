import type { DoorKind, DoorResult } from '@domivo/domain';
import type { Config } from '../../config';
import { requireFound } from '../../http/problems';
import type { DoorOutcome } from '../../integrations/doors/DoorController';
import { createSecretCipher, type SecretCipher } from '../../secretCipher';
import type { ServerContext } from '../../ServerContext';
import { type CommandEntry, prepareCommandLog } from './commandLog';
import { type Door, type DoorSelector, prepareDoorQueries } from './queries';

/** On whose behalf a command is sent. */
export type CommandOrigin = Omit<CommandEntry, `door${string}`>;

/**
 * A command ends 4 s after `requestTimeMs`, so that a slow database cannot open a
 * door after its caller has left. No call belongs inside a transaction.
 */
export interface DoorCommands {
  /** Throws `not_found` unless a contract of the user has the door. */
  openUserDoor(
    selector: DoorSelector,
    source: 'app' | 'call',
    requestTimeMs: number,
  ): Promise<DoorResult>;
  /** Logs and sends one command. The caller has authorized it. */
  sendCommand(
    kind: DoorKind,
    door: Door,
    origin: CommandOrigin,
    requestTimeMs: number,
  ): Promise<DoorResult>;
}

export function createDevicePasswordCipher(
  config: Pick<Config, 'SECRET_KEY'>,
): SecretCipher {
  return createSecretCipher(config.SECRET_KEY, 'device_password');
}

export function prepareDoorCommands({
  database,
  config,
  logger,
  doorController,
}: ServerContext): DoorCommands {
  const queries = prepareDoorQueries(database);
  const cipher = createDevicePasswordCipher(config);
  const commandLog = prepareCommandLog(database);

  async function callDevice(
    door: Door,
    requestTimeMs: number,
  ): Promise<DoorOutcome> {
    let password: string;
    try {
      password = cipher.decrypt(door.encryptedPassword);
    } catch {
      return {
        result: 'failed',
        reason: 'the device password was encrypted with another SECRET_KEY',
      };
    }
    return doorController.openDoor({ ...door, password }, requestTimeMs);
  }

  async function sendCommand(
    doorKind: DoorKind,
    door: Door,
    origin: CommandOrigin,
    requestTimeMs: number,
  ): Promise<DoorResult> {
    // The row commits first, so that a crash leaves no opening out of the log.
    const id = await commandLog.insertEntry({
      ...origin,
      doorKind,
      doorId: door.id,
      doorName: door.name,
    });
    const { result, reason } = await callDevice(door, requestTimeMs);
    if (reason) {
      logger.warn(
        { doorId: door.id, result, reason },
        'door command was not acknowledged',
      );
    }
    // The device has acted, so the caller gets its result in any case.
    await commandLog.storeResult({ id, result }).catch((error: unknown) => {
      logger.error(
        { err: error, commandId: id, result },
        'door command result was not stored',
      );
    });
    return result;
  }

  return {
    sendCommand,
    async openUserDoor(selector, source, requestTimeMs) {
      const { kind, doorId, userId } = selector;
      const door = requireFound(
        await queries.findPermittedDoor(selector),
        'door',
        doorId,
      );
      return sendCommand(
        kind,
        door,
        {
          source,
          userId,
          contractId: door.contractId,
        },
        requestTimeMs,
      );
    },
  };
}
