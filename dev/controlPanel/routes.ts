import { amountSchema, idSchema } from '@domivo/domain';
import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import { runTransaction } from '../../server/src/database/connection';
import type { HttpApp } from '../../server/src/http/app';
import { requireFound } from '../../server/src/http/problems';
import { attemptIntegration } from '../../server/src/integrations/attempt';
import { contractCodeJob } from '../../server/src/modules/auth/contractCodes';
import { synchronizeContract } from '../../server/src/modules/billing/contractSynchronization';
import {
  contractLinks,
  contracts,
} from '../../server/src/modules/contracts/tables';
import { payments } from '../../server/src/modules/payments/tables';
import { revokeUserSessions } from '../../server/src/modules/sessions/service';
import type { DevContext } from '../DevContext';
import { FAULT_MODES } from '../fakes/FakeServer';
import type { Fakes } from '../fakes/startFakes';
import { TEST_CARDS } from '../fakes/testCards';
import { waitForJobs } from '../jobQueue';
import { listUnclaimedCameras } from '../seed/cameras';
import { issuedFlatCodes } from '../seed/complex';
import { STAFF_TEST_LOGINS } from '../seed/staff';
import { createSubscriber, subscriberOptionsSchema } from '../seed/subscribers';
import { TEST_LOGINS } from '../seed/testLogins';
import { listRelayCommands } from './doorRoutes';

const OVERVIEW_ROW_COUNT = 50;

export function registerControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  const { context, fakes } = devContext;
  const { database } = context;
  const systemNames = Object.keys(fakes) as (keyof Fakes)[];

  app.get('/overview', async () => ({
    logins: TEST_LOGINS,
    staffLogins: STAFF_TEST_LOGINS,
    cards: TEST_CARDS,
    flatCodes: [...issuedFlatCodes],
    unclaimedCameras: await listUnclaimedCameras(
      devContext,
      OVERVIEW_ROW_COUNT,
    ),
    messages: fakes.sms.listMessages().slice(0, OVERVIEW_ROW_COUNT),
    relayCommands: (await listRelayCommands(devContext)).slice(
      0,
      OVERVIEW_ROW_COUNT,
    ),
    faults: systemNames.map(system => ({
      system,
      mode: fakes[system].faultMode,
    })),
    contracts: await database
      .select({ id: contracts.id, number: contracts.number })
      .from(contracts)
      .orderBy(contracts.number)
      .limit(OVERVIEW_ROW_COUNT),
    pendingPayments: await database
      .select()
      .from(payments)
      .where(eq(payments.status, 'pending'))
      .orderBy(desc(payments.createdAt))
      .limit(OVERVIEW_ROW_COUNT),
  }));

  app.post(
    '/subscribers',
    {
      schema: {
        body: subscriberOptionsSchema,
      },
    },
    ({ body }) => createSubscriber(devContext, body),
  );

  app.post(
    '/charges',
    {
      schema: {
        body: z.object({
          contractId: idSchema,
          /** A negative amount is a payment made outside the app. */
          amount: amountSchema,
          postedAt: z.coerce.date().default(() => new Date()),
        }),
      },
    },
    async ({ body: { contractId, amount, postedAt } }) => {
      const [contract] = await database
        .select()
        .from(contracts)
        .where(eq(contracts.id, contractId));
      const { billingAccountId } = requireFound(
        contract,
        'contract',
        contractId,
      );
      fakes.billing.store.postEntry(billingAccountId, {
        type: amount < 0 ? 'payment' : 'charge',
        note: amount < 0 ? 'Bank transfer' : 'One-time service',
        amountMinorUnits: amount,
        postedAt,
      });
      return {
        isSynchronized: await attemptIntegration(context.logger, () =>
          synchronizeContract(context, contractId, { includedTime: postedAt }),
        ),
      };
    },
  );

  app.post(
    '/payments/:paymentId/complete',
    {
      schema: {
        params: z.object({ paymentId: idSchema }),
        body: z.object({
          paymentStatus: z.enum(['succeeded', 'failed']),
          webhookCount: z.int().min(0).max(100).default(1),
        }),
      },
    },
    async ({ params, body }) => {
      const [payment] = await database
        .select()
        .from(payments)
        .where(eq(payments.id, params.paymentId));
      const { gatewayRef } = requireFound(payment, 'payment', params.paymentId);
      await fakes.payment.completePayment(gatewayRef, body.paymentStatus, body);
      return {};
    },
  );

  app.get(
    '/sms',
    { schema: { querystring: z.object({ phone: z.string().optional() }) } },
    async ({ query }) => {
      await waitForJobs(database, contractCodeJob);
      // An unencoded "+" in a query string is decoded as a space.
      return { items: fakes.sms.listMessages(query.phone?.replace(' ', '+')) };
    },
  );

  app.post(
    '/tokens/expire',
    { schema: { body: z.object({ contractId: idSchema }) } },
    async ({ body }) => {
      const links = await database
        .select()
        .from(contractLinks)
        .where(eq(contractLinks.contractId, body.contractId));
      await runTransaction(database, transaction =>
        revokeUserSessions(
          transaction,
          links.map(link => link.userId),
        ),
      );
      return {};
    },
  );

  app.put(
    '/faults/:system',
    {
      schema: {
        params: z.object({ system: z.enum(systemNames) }),
        body: z.object({ mode: z.enum(FAULT_MODES) }),
      },
    },
    async ({ params, body }) => {
      fakes[params.system].faultMode = body.mode;
      return body;
    },
  );
}
