import { setTimeout as sleep } from 'node:timers/promises';
import type { Payment } from '@domivo/domain';
import { autopays } from '../../server/src/modules/autopay/tables';
import { createStaffMember } from '../seed/staff';
import {
  createSubscriber,
  type Subscriber,
  subscriberOptionsSchema,
} from '../seed/subscribers';
import { createStaffHeaders } from '../testing/staffClient';
import {
  createVendorFault,
  cutDatabaseConnections,
  killServer,
  killServersDuringCredit,
} from './injection';
import { auditPayments } from './paymentAudit';
import { settlePayments } from './paymentSettlement';
import type { Chooser, FaultEnvironment, ScenarioFactory } from './Scenario';
import { SERVER_INDEXES } from './ServerCluster';

/** Each subscriber turns autopay on, and pays by hand in the other operations. */
const OPERATIONS_PER_SUBSCRIBER = 4;
/** No run's payments cover this debt, so every autopay stays due. */
const INITIAL_BALANCE = -1_000_000;
const RETRY_DELAY_MS = 200;

async function enableAutopay(
  { cluster }: FaultEnvironment,
  { accessToken }: Subscriber,
): Promise<void> {
  const body = { enabled: true, threshold: 0, topUp: 10 };
  const request = { method: 'PUT', path: '/autopay', body };
  while (
    !(await cluster.sendDuplicates(request, accessToken)).some(
      response => response?.status === 200,
    )
  ) {
    await sleep(RETRY_DELAY_MS, undefined, { ref: false });
  }
}

async function payByCard(
  { cluster, fakes: { payment: gateway } }: FaultEnvironment,
  { accessToken }: Subscriber,
  amount: number,
  chooseValue: Chooser,
): Promise<void> {
  const responses = await cluster.sendDuplicates(
    {
      method: 'POST',
      path: '/payments',
      body: { amount },
      headers: { 'idempotency-key': String(amount) },
    },
    accessToken,
  );
  const status = chooseValue('status', [
    'succeeded',
    'succeeded',
    'succeeded',
    'failed',
  ] as const);
  // The payer uses every page that arrives, so a second page is a second charge.
  for (const response of responses.filter(item => item?.status === 201)) {
    const { gatewayRef } = response?.body as Payment;
    gateway.webhookUrl = `${cluster.getUrl(chooseValue('server', SERVER_INDEXES))}/payments/webhook`;
    await gateway.completePayment(gatewayRef, status, {
      webhookCount: chooseValue('webhookCount', [0, 1, 3]),
    });
    const outdatedStatus = chooseValue('outdatedStatus', [
      null,
      null,
      'processing',
      'failed',
    ] as const);
    if (outdatedStatus) {
      await gateway.sendWebhook(gatewayRef, outdatedStatus);
    }
  }
}

export const createPaymentScenario: ScenarioFactory = async (
  environment,
  devContext,
  operationCount,
) => {
  const subscribers: Subscriber[] = [];
  while (subscribers.length * OPERATIONS_PER_SUBSCRIBER < operationCount) {
    const subscriber = await createSubscriber(
      devContext,
      subscriberOptionsSchema.parse({ balance: INITIAL_BALANCE }),
    );
    await devContext.context.database.insert(autopays).values({
      contractId: subscriber.contractId,
      cardUserId: subscriber.userId,
      cardToken: `pm_4242_${subscribers.length}`,
      cardMask: '•••• 4242',
    });
    subscribers.push(subscriber);
  }
  const agent = await createStaffMember(devContext, { role: 'agent' });

  return {
    faults: [
      killServersDuringCredit,
      killServer,
      cutDatabaseConnections,
      createVendorFault('billing', 'timeout'),
      createVendorFault('payment', 'timeout'),
      createVendorFault('billing', 'error'),
      createVendorFault('payment', 'error'),
    ],

    runOperation(index, chooseValue) {
      const subscriber = subscribers[
        Math.floor(index / OPERATIONS_PER_SUBSCRIBER)
      ] as Subscriber;
      const position = index % OPERATIONS_PER_SUBSCRIBER;
      // The payer and the amount identify an operation at the gateway.
      return position === 0
        ? enableAutopay(environment, subscriber)
        : payByCard(environment, subscriber, 100 * position, chooseValue);
    },

    async verifyOutcome() {
      const resentCreditCount = await settlePayments(
        environment,
        createStaffHeaders(agent),
      );
      const { figures, violations } = await auditPayments(environment);
      return { figures: { ...figures, resentCreditCount }, violations };
    },
  };
};
