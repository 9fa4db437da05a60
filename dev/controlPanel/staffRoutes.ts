import { amountSchema, idSchema, STAFF_ROLES } from '@domivo/domain';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import type { DevContext } from '../DevContext';
import { createLostCredit } from '../seed/lostCredits';
import { createStaffMember } from '../seed/staff';

const memberOptionsSchema = z.object({
  role: z.enum(STAFF_ROLES),
  contractId: idSchema.optional(),
});

const lostCreditSchema = z.object({
  contractId: idSchema,
  amount: amountSchema.pipe(z.number().positive()),
});

export function registerStaffControlRoutes(
  app: HttpApp,
  devContext: DevContext,
): void {
  app.post('/staff', { schema: { body: memberOptionsSchema } }, ({ body }) =>
    createStaffMember(devContext, body),
  );
  app.post(
    '/lost-credits',
    { schema: { body: lostCreditSchema } },
    async ({ body }) => ({
      paymentId: await createLostCredit(
        devContext,
        body.contractId,
        body.amount,
      ),
    }),
  );
}
