import type { ServerContext } from '../server/src/ServerContext';
import type { FakeBillingServer } from './fakes/FakeBillingServer';
import type { FakePaymentServer } from './fakes/FakePaymentServer';
import type { FakeSmsServer } from './fakes/FakeSmsServer';

/** The keys are the system names of the control API's `/faults/{system}`. */
export interface Fakes {
  billing: FakeBillingServer;
  payment: FakePaymentServer;
  sms: FakeSmsServer;
}

/** What the seed, the control panel and tests operate on. */
export interface DevContext {
  context: ServerContext;
  fakes: Fakes;
}
