import {
  listPassErrors,
  MAX_ACTIVE_PASS_COUNT,
  type Pass,
  PASS_CODE_LENGTH,
  type PassRequest,
} from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import {
  type Database,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import {
  createFieldProblem,
  createNotFoundProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { selectBuildingComplexId } from '../addresses/queries';
import { complexes } from '../addresses/tables';
import type { ContractUser } from '../contracts/links';
import { contracts } from '../contracts/tables';
import { generateCode } from '../verification/codes';
import { publishPassUpdate } from './changes';
import { IS_ACTIVE, IS_VISIBLE_TO_GUARD, PASS_FIELDS } from './queries';
import { passes } from './tables';

type Complex = typeof complexes.$inferSelect;

/**
 * The contract's lock delays a concurrent closure or move, which then revokes
 * the new pass. The complex's lock serializes the count and the choice of code.
 */
async function lockContractComplex(
  transaction: Transaction,
  contractId: string,
): Promise<Complex> {
  const [contract] = await transaction
    .select({ complexId: selectBuildingComplexId(contracts.buildingId) })
    .from(contracts)
    .where(and(eq(contracts.id, contractId), eq(contracts.isClosed, false)))
    .for('share');
  const { complexId } = requireFound(contract, 'contract', contractId);
  const [complex] = await transaction
    .select()
    .from(complexes)
    .where(eq(complexes.id, complexId))
    .for('no key update');
  if (!complex) {
    throw new ProblemError(
      'passes_unavailable',
      `contractId=${contractId} is not assigned to a flat`,
    );
  }
  return complex;
}

async function assertBelowLimit(
  transaction: Transaction,
  { id, passLimitScope }: Complex,
  contractId: string,
): Promise<void> {
  const isPerContract = passLimitScope === 'contract';
  const activePassCount = await transaction.$count(
    passes,
    and(
      eq(passes.complexId, id),
      isPerContract ? eq(passes.contractId, contractId) : undefined,
      IS_ACTIVE,
    ),
  );
  if (activePassCount >= MAX_ACTIVE_PASS_COUNT) {
    throw new ProblemError(
      isPerContract ? 'pass_limit_reached' : 'complex_pass_limit_reached',
      `passLimitScope=${passLimitScope} already has MAX_ACTIVE_PASS_COUNT=${MAX_ACTIVE_PASS_COUNT}`,
    );
  }
}

/** Returns a code that no pass visible to the complex's guard has. */
async function generateUniqueCode(
  transaction: Transaction,
  complexId: string,
): Promise<string> {
  const code = generateCode(PASS_CODE_LENGTH);
  const collisionCount = await transaction.$count(
    passes,
    and(
      eq(passes.complexId, complexId),
      eq(passes.code, code),
      IS_VISIBLE_TO_GUARD,
    ),
  );
  return collisionCount === 0
    ? code
    : generateUniqueCode(transaction, complexId);
}

export async function createPass(
  database: Database,
  { userId, contractId }: ContractUser,
  request: PassRequest,
): Promise<Pass> {
  const { kind, plate, guestName, validTo } = request;
  const validFrom = request.validFrom ?? new Date().toISOString();
  const errors = listPassErrors({ ...request, validFrom }, Date.now());
  if (errors.length > 0) {
    throw createFieldProblem(errors);
  }
  return runTransaction(database, async transaction => {
    const complex = await lockContractComplex(transaction, contractId);
    if (request.complexId && request.complexId.toLowerCase() !== complex.id) {
      throw createNotFoundProblem('complex', request.complexId);
    }
    await assertBelowLimit(transaction, complex, contractId);
    const code = await generateUniqueCode(transaction, complex.id);
    await publishPassUpdate(transaction, contractId);
    return getOnlyRow(
      await transaction
        .insert(passes)
        .values({
          userId,
          contractId,
          complexId: complex.id,
          kind,
          plate,
          guestName,
          code,
          validFrom: new Date(validFrom),
          validTo: validTo ? new Date(validTo) : null,
        })
        .returning(PASS_FIELDS),
    );
  });
}
