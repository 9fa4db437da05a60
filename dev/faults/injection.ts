import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { paymentResource } from '../fakes/billingResources';
import type { FaultMode } from '../fakes/FakeServer';
import type { Fakes } from '../fakes/startFakes';
import type { Fault, Wave } from './Scenario';
import { SERVER_INDEXES } from './ServerCluster';

/** Tells the cluster's database connections from the script's. */
export const CLUSTER_APPLICATION_NAME = 'domivo_fault_run';

/** The fakes are the only HTTP servers in the script's process. */
const VENDOR_REQUEST_CHANNEL = 'http.server.request.start';
const VENDOR_FAULT_DURATION_MS = 500;

/**
 * Runs the wave, and calls `injectFault` as a seeded one of its vendor requests
 * arrives, so that work is in flight at any machine speed.
 */
async function injectAtVendorRequest(
  { chooseValue, runOperations }: Wave,
  injectFault: (request: IncomingMessage) => Promise<unknown>,
  isCandidate: (request: IncomingMessage) => boolean = () => true,
  requestNumbers: number[] = [1, 2, 3, 5, 8, 10],
): Promise<void> {
  let remainingCount = chooseValue('requestNumber', requestNumbers);
  let injection: Promise<unknown> | undefined;
  const handleMessage = (message: unknown): void => {
    const { request } = message as { request: IncomingMessage };
    if (isCandidate(request) && --remainingCount === 0) {
      injection = injectFault(request);
    }
  };
  subscribe(VENDOR_REQUEST_CHANNEL, handleMessage);
  await runOperations();
  unsubscribe(VENDOR_REQUEST_CHANNEL, handleMessage);
  await injection;
}

export const killServer: Fault = ({ cluster }, wave) =>
  injectAtVendorRequest(wave, () =>
    cluster.restartServer(wave.chooseValue('server', SERVER_INDEXES)),
  );

export const cutDatabaseConnections: Fault = ({ pool }, wave) =>
  injectAtVendorRequest(wave, () =>
    pool.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and application_name = $1`,
      [CLUSTER_APPLICATION_NAME],
    ),
  );

/** Kills both processes as a credit is sent, which billing then never applies. */
export const killServersDuringCredit: Fault = ({ cluster, fakes }, wave) =>
  injectAtVendorRequest(
    wave,
    async ({ socket }) => {
      fakes.billing.faultMode = 'error';
      socket.destroy();
      await cluster.start();
      fakes.billing.faultMode = 'none';
    },
    ({ method, url }) => method === 'POST' && url === paymentResource.path,
    [1],
  );

export function createVendorFault(system: keyof Fakes, mode: FaultMode): Fault {
  return ({ fakes }, wave) =>
    injectAtVendorRequest(
      wave,
      async () => {
        fakes[system].faultMode = mode;
        await sleep(VENDOR_FAULT_DURATION_MS);
        fakes[system].faultMode = 'none';
      },
      ({ headers }) => fakes[system].url.endsWith(`//${headers.host}`),
      [1, 2, 3],
    );
}

/** Blocks every write to `tableName` from the wave's start for `durationMs`. */
export function createDatabaseStall(
  tableName: string,
  durationMs: number,
): Fault {
  return async ({ pool }, { runOperations }) => {
    const client = await pool.connect();
    try {
      await client.query(`begin; lock table ${tableName} in share mode`);
      await Promise.all([runOperations(), sleep(durationMs)]);
    } finally {
      client.release(true);
    }
  };
}
