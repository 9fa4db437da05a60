import { idSchema } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { HttpApp } from '../../server/src/http/app';
import { createNotFoundProblem } from '../../server/src/http/problems';
import { contracts } from '../../server/src/modules/contracts/tables';
import { issueFlatCode } from '../../server/src/modules/memberships/registration';
import type { DevContext } from '../DevContext';
import { issuedFlatCodes } from '../seed/complex';

export function registerComplexControlRoutes(
  app: HttpApp,
  { context }: DevContext,
): void {
  const { database } = context;
  app.post(
    '/flat-codes',
    { schema: { body: z.object({ contractId: idSchema }) } },
    async ({ body: { contractId } }) => {
      const [contract] = await database
        .select()
        .from(contracts)
        .where(eq(contracts.id, contractId));
      if (!contract?.flatId) {
        throw createNotFoundProblem('flat of contract', contractId);
      }
      const code = await issueFlatCode(context, database, contract.flatId);
      issuedFlatCodes.set(contract.number, code);
      return { code };
    },
  );
}
