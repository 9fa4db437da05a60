import type { Logger } from 'pino';
import type { Config } from './config';
import type { Database } from './database/connection';
import type { HookRunner } from './database/hooks';
import type { Adapters } from './integrations/adapters';

/** The dependencies of every route and job. */
export interface ServerContext extends Adapters {
  config: Config;
  logger: Logger;
  database: Database;
  runHook: HookRunner;
  /** True from the end of start-up until the start of shutdown. */
  isReady(): boolean;
}
