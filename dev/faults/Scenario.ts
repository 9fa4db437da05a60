import type pg from 'pg';
import type { DevContext } from '../DevContext';
import type { Fakes } from '../fakes/startFakes';
import type { ServerCluster } from './ServerCluster';

export interface FaultEnvironment {
  cluster: ServerCluster;
  fakes: Fakes;
  /** The script's own connections, which no fault cuts. */
  pool: pg.Pool;
}

/** Picks one of `values`. The choice depends only on the seed and on `label`. */
export type Chooser = <Value>(label: string, values: readonly Value[]) => Value;

export interface Wave {
  chooseValue: Chooser;
  /** Starts the wave's operations. Resolves when they have ended or are blocked. */
  runOperations(): Promise<void>;
}

/** Calls `wave.runOperations` once, and resolves when the fault has ended. */
export type Fault = (
  environment: FaultEnvironment,
  wave: Wave,
) => Promise<void>;

export interface ScenarioReport {
  figures: Record<string, number>;
  /** Each count is 0 in a correct run. */
  violations: Record<string, number>;
}

export interface Scenario {
  /** One per wave, in rotation. */
  faults: Fault[];
  /** It must not reject because of a fault. */
  runOperation(index: number, chooseValue: Chooser): Promise<void>;
  /** Runs after the last fault and the last operation. */
  verifyOutcome(): Promise<ScenarioReport>;
}

/** `devContext` serves only for seeding: it is closed before the cluster starts. */
export type ScenarioFactory = (
  environment: FaultEnvironment,
  devContext: DevContext,
  operationCount: number,
) => Promise<Scenario>;
