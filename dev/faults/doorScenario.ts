import {
  DEVICE_MODELS,
  DOOR_COMMAND_TIMEOUT_MS,
  type DoorCommandResult,
} from '@domivo/domain';
import { barriers } from '../../server/src/modules/doors/tables';
import type { RelayCommand } from '../fakes/FakeRelayServer';
import { createFakeDoor } from '../seed/doors';
import { getContractAddress } from '../seed/staff';
import { createSubscriber, subscriberOptionsSchema } from '../seed/subscribers';
import {
  createDatabaseStall,
  createVendorFault,
  cutDatabaseConnections,
  killServer,
} from './injection';
import type { ScenarioFactory } from './Scenario';
import { SERVER_INDEXES } from './ServerCluster';

/** The margin covers the request's way to the server and the relay's own queue. */
const MAX_RELAY_DELAY_MS = DOOR_COMMAND_TIMEOUT_MS + 1_000;

interface DoorOperation {
  doorId: string;
  sentAtMs: number;
  results: (DoorCommandResult['result'] | undefined)[];
}

/** Each operation has its own barrier, so each relay command has one cause. */
export const createDoorScenario: ScenarioFactory = async (
  { cluster, fakes, pool },
  devContext,
  operationCount,
) => {
  const { database } = devContext.context;
  const { contractId, accessToken } = await createSubscriber(
    devContext,
    subscriberOptionsSchema.parse({}),
  );
  const { complexId } = await getContractAddress(database, contractId);
  const doorIds: string[] = [];
  while (doorIds.length < operationCount) {
    const doors = DEVICE_MODELS.map(model => ({
      ...createFakeDoor(devContext, 'Gate', model),
      complexId,
    }));
    await database.insert(barriers).values(doors);
    doorIds.push(...doors.map(door => door.id));
  }
  const operations: DoorOperation[] = [];
  // The fake retains only its latest commands.
  const relayCommands = new Set<RelayCommand>();
  const collectRelayCommands = (): void =>
    fakes.door.listCommands().forEach(command => relayCommands.add(command));

  return {
    faults: [
      killServer,
      createVendorFault('door', 'timeout'),
      cutDatabaseConnections,
      createVendorFault('door', 'error'),
      createDatabaseStall('door_commands', MAX_RELAY_DELAY_MS + 500),
    ],

    async runOperation(index, chooseValue) {
      const doorId = String(doorIds[index]);
      if (chooseValue('isRefusing', [true, ...Array(9).fill(false)])) {
        fakes.door.refusingDeviceIds.add(doorId);
      }
      const request = {
        method: 'POST',
        path: `/barriers/${doorId}/open`,
        headers: { 'idempotency-key': doorId },
      };
      const sentAtMs = Date.now();
      const responses = chooseValue('isDuplicated', [true, false])
        ? await cluster.sendDuplicates(request, accessToken)
        : [
            await cluster.sendRequest(
              chooseValue('server', SERVER_INDEXES),
              request,
              accessToken,
            ),
          ];
      const results = responses.map(
        response => (response?.body as DoorCommandResult | undefined)?.result,
      );
      operations.push({ doorId, sentAtMs, results });
      collectRelayCommands();
    },

    async verifyOutcome() {
      collectRelayCommands();
      const { rows: logEntries } = await pool.query(
        'select door_id, result from door_commands',
      );
      const outcomes = operations.map(({ doorId, sentAtMs, results }) => ({
        results,
        loggedResults: logEntries
          .filter(entry => entry.door_id === doorId)
          .map(entry => entry.result),
        relayDelaysMs: [...relayCommands]
          .filter(command => command.deviceId === doorId)
          .map(command => command.receivedAt.getTime() - sentAtMs),
      }));
      const countOutcomes = (
        predicate: (outcome: (typeof outcomes)[number]) => boolean,
      ): number => outcomes.filter(predicate).length;
      return {
        figures: {
          openedCount: countOutcomes(({ results }) =>
            results.includes('opened'),
          ),
          failedCount: countOutcomes(({ results }) =>
            results.includes('failed'),
          ),
          unconfirmedCount: countOutcomes(({ results }) =>
            results.includes('unconfirmed'),
          ),
          interruptedCount: countOutcomes(
            ({ results }) => !results.some(Boolean),
          ),
          relayCommandCount: relayCommands.size,
          maxRelayDelayMs: Math.max(
            0,
            ...outcomes.flatMap(outcome => outcome.relayDelaysMs),
          ),
        },
        violations: {
          falseOpenedCount: countOutcomes(
            ({ results, loggedResults, relayDelaysMs }) =>
              [...results, ...loggedResults].includes('opened') &&
              relayDelaysMs.length === 0,
          ),
          falseFailedCount: countOutcomes(
            ({ results, relayDelaysMs }) =>
              results.includes('failed') && relayDelaysMs.length > 0,
          ),
          duplicateCommandCount: countOutcomes(
            ({ relayDelaysMs }) => relayDelaysMs.length > 1,
          ),
          lateCommandCount: countOutcomes(({ relayDelaysMs }) =>
            relayDelaysMs.some(delayMs => delayMs > MAX_RELAY_DELAY_MS),
          ),
          unloggedCommandCount: countOutcomes(
            ({ loggedResults, relayDelaysMs }) =>
              loggedResults.length < relayDelaysMs.length,
          ),
        },
      };
    },
  };
};
