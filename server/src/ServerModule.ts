import type { HookHandler } from './database/hooks';
import type { HttpApp } from './http/app';
import type { JobHandler } from './jobs/definitions';
import type { ServerContext } from './ServerContext';

/** What a directory of src/modules contributes to the server. */
export interface ServerModule {
  /** Receives an encapsulated scope: its plugins affect no other module. */
  registerRoutes?(app: HttpApp, context: ServerContext): void | Promise<void>;
  jobs?: JobHandler[];
  hooks?: HookHandler[];
}
