import { idSchema, SERVICE_KINDS, SERVICE_STATUSES } from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import { requireFound } from '../../server/src/http/problems';
import { synchronizeContract } from '../../server/src/modules/billing/contractSynchronization';
import { services } from '../../server/src/modules/billing/tables';
import { contracts } from '../../server/src/modules/contracts/tables';
import type { DevContext } from '../DevContext';
import { seedTv } from '../seed/tv';

const serviceStatusSchema = z.object({
  contractId: idSchema,
  kind: z.enum(SERVICE_KINDS),
  status: z.enum(SERVICE_STATUSES),
});

export function registerTvControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  const { context, fakes } = devContext;

  app.post('/channels', async () => {
    await seedTv(devContext);
    return {};
  });

  app.post(
    '/services/status',
    { schema: { body: serviceStatusSchema } },
    async ({ body: { contractId, kind, status } }) => {
      const [service] = await context.database
        .select({
          accountId: contracts.billingAccountId,
          productId: services.billingProductId,
        })
        .from(services)
        .innerJoin(contracts, eq(contracts.id, services.contractId))
        .where(and(eq(contracts.id, contractId), eq(services.kind, kind)));
      const { accountId, productId } = requireFound(
        service,
        `${kind} service of contract`,
        contractId,
      );
      fakes.billing.store.updateProduct(accountId, productId, { status });
      await synchronizeContract(context, contractId);
      return {};
    },
  );
}
