import type { DoorCommandSource, DoorKind, DoorResult } from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { getOnlyRow } from '../../database/connection';
import { requireFound } from '../../http/problems';
import type { DoorOutcome } from '../../integrations/doors/DoorController';
import { createSecretCipher, type SecretCipher } from '../../secretCipher';
import type { ServerContext } from '../../ServerContext';
import { type Door, type DoorSelector, prepareDoorQueries } from './queries';
import { doorCommands } from './tables';

/** On whose behalf a command is sent. */
export interface CommandOrigin {
  source: DoorCommandSource;
  contractId?: string;
  userId?: string;
  staffId?: string;
  passId?: string;
}

/** Each call takes up to 4 s, so none belongs inside a transaction. */
export interface DoorCommands {
  /** Throws `not_found` unless a contract of the user has the door. */
  openUserDoor(
    selector: DoorSelector,
    source: 'app' | 'call',
  ): Promise<DoorResult>;
  /** Logs and sends one command. The caller has authorized it. */
  sendCommand(
    kind: DoorKind,
    door: Door,
    origin: CommandOrigin,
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
  const insertQuery = database
    .insert(doorCommands)
    .values({
      doorKind: sql.placeholder('doorKind'),
      doorId: sql.placeholder('doorId'),
      doorName: sql.placeholder('doorName'),
      source: sql.placeholder('source'),
      contractId: sql.placeholder('contractId'),
      userId: sql.placeholder('userId'),
      staffId: sql.placeholder('staffId'),
      passId: sql.placeholder('passId'),
    })
    .returning({ id: doorCommands.id })
    .prepare('insert_door_command');
  const resultQuery = database
    .update(doorCommands)
    .set({ result: sql`${sql.placeholder('result')}` })
    .where(eq(doorCommands.id, sql.placeholder('id')))
    .prepare('update_door_command');

  async function callDevice(door: Door): Promise<DoorOutcome> {
    let password: string;
    try {
      password = cipher.decrypt(door.encryptedPassword);
    } catch {
      return {
        result: 'failed',
        reason: 'the device password was encrypted with another SECRET_KEY',
      };
    }
    return doorController.openDoor({ ...door, password });
  }

  async function sendCommand(
    doorKind: DoorKind,
    door: Door,
    { source, contractId, userId, staffId, passId }: CommandOrigin,
  ): Promise<DoorResult> {
    // The row commits first, so that a crash leaves no opening out of the log.
    const { id } = getOnlyRow(
      await insertQuery.execute({
        doorKind,
        doorId: door.id,
        doorName: door.name,
        source,
        contractId,
        userId,
        staffId,
        passId,
      }),
    );
    const { result, reason } = await callDevice(door);
    if (reason) {
      logger.warn(
        { doorId: door.id, result, reason },
        'door command was not acknowledged',
      );
    }
    // The device has acted, so the caller gets its result in any case.
    await resultQuery.execute({ id, result }).catch((error: unknown) => {
      logger.error(
        { err: error, commandId: id, result },
        'door command result was not stored',
      );
    });
    return result;
  }

  return {
    sendCommand,
    async openUserDoor(selector, source) {
      const { kind, doorId, userId } = selector;
      const door = requireFound(
        await queries.findPermittedDoor(selector),
        'door',
        doorId,
      );
      return sendCommand(kind, door, {
        source,
        userId,
        contractId: door.contractId,
      });
    },
  };
}
