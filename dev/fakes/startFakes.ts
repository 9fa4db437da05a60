import { FakeBillingServer } from './FakeBillingServer';
import { FakeMediaServer } from './FakeMediaServer';
import { FakePaymentServer } from './FakePaymentServer';
import { FakeRelayServer } from './FakeRelayServer';
import type { FakeServer } from './FakeServer';
import { FakeSmsServer } from './FakeSmsServer';

/** The keys are the system names of the control API's `/faults/{system}`. */
export interface Fakes {
  billing: FakeBillingServer;
  door: FakeRelayServer;
  payment: FakePaymentServer;
  sms: FakeSmsServer;
  media: FakeMediaServer;
}

export interface RunningFakes {
  fakes: Fakes;
  /** The variables that point the production adapters at the fakes. */
  environment: Record<string, string>;
  close(): Promise<void>;
}

/** A fake that a phone contacts listens on `publicHost`; the others on loopback. */
export async function startFakes(publicHost?: string): Promise<RunningFakes> {
  const fakes: Fakes = {
    billing: new FakeBillingServer(),
    door: new FakeRelayServer(),
    payment: new FakePaymentServer(),
    sms: new FakeSmsServer(),
    media: new FakeMediaServer(),
  };
  await fakes.billing.start();
  await fakes.door.start();
  await fakes.payment.start({ host: publicHost });
  await fakes.sms.start();
  await fakes.media.start({ host: publicHost });

  const servers: FakeServer[] = Object.values(fakes);
  return {
    fakes,
    environment: Object.assign(
      {},
      ...servers.map(server => server.getEnvironment()),
    ),
    async close() {
      await Promise.all(servers.map(server => server.close()));
    },
  };
}
