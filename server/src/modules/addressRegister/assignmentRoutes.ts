import { flatAssignmentSchema, idParamsSchema } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { flats } from '../addresses/tables';
import { cameras } from '../cameras/tables';
import { flatAssignedHook } from '../contracts/flatHooks';
import { assignFlat } from '../contracts/queries';
import { contracts } from '../contracts/tables';
import { registerStaffChange } from '../staff/changes';
import { publishResidentUpdates } from './residents';

export function registerAssignmentRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  registerStaffChange(app, context, {
    method: 'POST',
    url: '/staff/flat-assignments/:id',
    action: 'update',
    summary: 'Assign the contract `id` to a flat, or to none',
    params: idParamsSchema,
    body: flatAssignmentSchema,
    async apply(transaction, { params: { id: contractId }, body: { flatId } }) {
      const isContract = eq(contracts.id, contractId);
      const [row] = await transaction
        .select({
          contractNumber: contracts.number,
          previousFlatId: contracts.flatId,
        })
        .from(contracts)
        .where(isContract)
        .for('no key update');
      const change = { ...requireFound(row, 'contract', contractId), flatId };
      if (flatId && !(await transaction.$count(flats, eq(flats.id, flatId)))) {
        throw createFieldProblem([{ field: 'flatId', code: 'invalid_value' }]);
      }
      // A repeat must not run flatAssignedHook, which ends the membership.
      if (change.previousFlatId !== (flatId && flatId.toLowerCase())) {
        // Otherwise the household would watch its former flat's next resident.
        if (
          change.previousFlatId &&
          (await transaction.$count(
            cameras,
            eq(cameras.contractId, contractId),
          ))
        ) {
          const code = 'contract_has_cameras';
          throw flatId
            ? createFieldProblem([{ field: 'flatId', code }])
            : new ProblemError(
                code,
                `contractId=${contractId} has private cameras`,
              );
        }
        await assignFlat(transaction, contractId, flatId);
        await context.runHook(transaction, flatAssignedHook, {
          contractIds: [contractId],
        });
        await publishResidentUpdates(transaction, isContract);
      }
      return change;
    },
    getAuditDetails: change => change,
  });
}
