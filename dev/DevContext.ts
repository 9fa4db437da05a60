import type { ServerContext } from '../server/src/ServerContext';
import type { FakeCallGateway } from './fakes/calls/FakeCallGateway';
import type { Fakes } from './fakes/startFakes';

/** What the seed, the control panel and tests operate on. */
export interface DevContext {
  context: ServerContext;
  fakes: Fakes;
  callGateway: FakeCallGateway;
}
