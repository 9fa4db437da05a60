import { setTimeout as delay } from 'node:timers/promises';
import { toMinorUnits } from '@domivo/domain';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';
import {
  accountResource,
  type BillingResource,
  billResource,
  chargeResource,
  type ListQuery,
  paymentResource,
  productResource,
  refundResource,
} from './billingResources';
import { FakeBillingStore } from './FakeBillingStore';
import { FakeServer } from './FakeServer';

const CREDENTIAL = 'Bearer fake-billing-token';
const MAX_PAGE_SIZE = 1_000;

const paymentRequestSchema = z.object({
  account: z.object({ id: z.string() }),
  paymentMethod: z.object({}),
  totalAmount: z.object({ value: z.number().positive(), unit: z.string() }),
  correlatorId: z.string().optional(),
  description: z.string().default(''),
});

function sendError(
  reply: FastifyReply,
  status: number,
  reason: string,
): FastifyReply {
  return reply.code(status).send({ code: String(status), reason });
}

/** The TM Forum operations that the billing adapter calls, at its defaults. */
export class FakeBillingServer extends FakeServer {
  readonly store = new FakeBillingStore();
  /** Whether a repeated `correlatorId` returns the first payment. */
  isDeduplicating = false;
  /** A credit takes effect after this delay, even if its client has left. */
  creditDelayMs = 0;

  getEnvironment(): Record<string, string> {
    return { BILLING_URL: this.url, BILLING_CREDENTIAL: CREDENTIAL };
  }

  protected registerApiRoutes(api: FastifyInstance): void {
    api.addHook('onRequest', async (request, reply) => {
      if (request.headers.authorization !== CREDENTIAL) {
        return sendError(reply, 401, 'Invalid Authorization header');
      }
    });
    this.registerListRoute(api, accountResource);
    this.registerListRoute(api, productResource);
    this.registerListRoute(api, chargeResource);
    this.registerListRoute(api, billResource);
    this.registerListRoute(api, paymentResource);
    this.registerListRoute(api, refundResource);
    api.get<{ Params: { id: string } }>(
      `${accountResource.path}/:id`,
      async ({ params }, reply) => {
        const account = this.store.findAccount(params.id);
        return account
          ? accountResource.serializeItem(account, account)
          : sendError(reply, 404, 'Unknown billingAccount');
      },
    );
    api.post(paymentResource.path, (request, reply) =>
      this.createPayment(request.body, reply),
    );
  }

  private registerListRoute<Item extends { accountId: string }>(
    api: FastifyInstance,
    resource: BillingResource<Item>,
  ): void {
    const { store } = this;
    // The pages of one listing share a single scan of the accounts.
    let cachedScan = { key: '', items: [] as Item[] };

    function selectItems(filters: ListQuery): Item[] {
      const accountId = filters[resource.accountFilter];
      if (accountId !== undefined) {
        const account = store.findAccount(accountId);
        return account ? resource.selectItems(account, filters) : [];
      }
      const key = JSON.stringify([store.revision, filters]);
      if (cachedScan.key !== key) {
        const items = store
          .listAccounts()
          .flatMap(account => resource.selectItems(account, filters));
        cachedScan = { key, items };
      }
      return cachedScan.items;
    }

    api.get<{ Querystring: ListQuery }>(
      resource.path,
      async ({ query }, reply) => {
        const { offset = 0, limit = MAX_PAGE_SIZE, ...filters } = query;
        const items = selectItems(filters);
        const startIndex = Number(offset);
        const rows = items
          .slice(
            startIndex,
            startIndex + Math.min(Number(limit), MAX_PAGE_SIZE),
          )
          .map(item =>
            resource.serializeItem(item, store.getAccount(item.accountId)),
          );
        return reply
          .header('X-Total-Count', items.length)
          .header('X-Result-Count', rows.length)
          .send(rows);
      },
    );
  }

  private async createPayment(
    body: unknown,
    reply: FastifyReply,
  ): Promise<FastifyReply> {
    const payment = paymentRequestSchema.safeParse(body).data;
    const account = payment && this.store.findAccount(payment.account.id);
    if (!payment || account?.currency !== payment.totalAmount.unit) {
      return sendError(
        reply,
        400,
        'Invalid account, paymentMethod or totalAmount',
      );
    }
    if (this.creditDelayMs > 0) {
      await delay(this.creditDelayMs, undefined, { ref: false });
    }
    const existingEntry = this.isDeduplicating
      ? account.entries.find(
          entry => entry.correlationId === payment.correlatorId,
        )
      : undefined;
    const entry =
      existingEntry ??
      this.store.postEntry(account.accountId, {
        type: 'payment',
        amountMinorUnits: -toMinorUnits(payment.totalAmount.value),
        postedAt: new Date(),
        note: payment.description,
        correlationId: payment.correlatorId,
      });
    return reply.code(201).send(paymentResource.serializeItem(entry, account));
  }
}
