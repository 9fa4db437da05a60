import {
  listPassErrors,
  MAX_ACTIVE_PASS_COUNT,
  type Pass,
  PASS_CODE_LENGTH,
  type PassRequest,
} from '@domivo/domain';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import {
  type Database,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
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
import { PASS_PUBLICATION } from './changes';
import { IS_ACTIVE, IS_VISIBLE_TO_GUARD, PASS_FIELDS } from './queries';
import { passes } from './tables';

type Complex = Pick<typeof complexes.$inferSelect, 'id' | 'passLimitScope'>;

const lockComplex = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) => {
    const contract = executor
      .select({ buildingId: contracts.buildingId })
      .from(contracts)
      .where(and(eq(contracts.id, contractId), not(contracts.isClosed)))
      .for('share')
      .as('contract');
    const complex = executor
      .select({ id: complexes.id, passLimitScope: complexes.passLimitScope })
      .from(complexes)
      .where(eq(complexes.id, selectBuildingComplexId(contract.buildingId)))
      .for('no key update')
      .as('complex');
    return executor
      .select()
      .from(contract)
      .leftJoinLateral(complex, sql`true`);
  },
);

const countPasses = defineStatement(
  (
    executor,
    values: Placeholders<Record<'complexId' | 'contractId' | 'code', string>>,
  ) => {
    const selectCount = (...conditions: SQL[]): SQL<number> =>
      executor.$count(
        passes,
        and(eq(passes.complexId, complexes.id), ...conditions),
      );
    return executor
      .select({
        activePassCount: sql`case ${complexes.passLimitScope}
          when 'contract' then ${selectCount(IS_ACTIVE, eq(passes.contractId, values.contractId))}
          else ${selectCount(IS_ACTIVE)} end`.mapWith(Number),
        collisionCount: selectCount(
          IS_VISIBLE_TO_GUARD,
          eq(passes.code, values.code),
        ),
      })
      .from(complexes)
      .where(eq(complexes.id, values.complexId));
  },
);

const insertPass = defineStatement(
  (executor, values: Placeholders<typeof passes.$inferInsert>) =>
    executor
      .insert(passes)
      .values({
        userId: values.userId,
        contractId: values.contractId,
        complexId: values.complexId,
        kind: values.kind,
        plate: values.plate,
        guestName: values.guestName,
        code: values.code,
        validFrom: values.validFrom,
        validTo: values.validTo,
      })
      .returning({ ...PASS_FIELDS, publication: PASS_PUBLICATION }),
);

/**
 * The contract's lock delays a concurrent closure or move, which then revokes
 * the new pass. The complex's lock serializes the count and the choice of code.
 */
async function lockContractComplex(
  transaction: Transaction,
  contractId: string,
): Promise<Complex> {
  const [row] = await lockComplex(transaction, { contractId });
  const { complex } = requireFound(row, 'contract', contractId);
  if (!complex) {
    throw new ProblemError(
      'passes_unavailable',
      `contractId=${contractId} is not assigned to a flat`,
    );
  }
  return complex;
}

/**
 * Returns a code that no pass visible to the complex's guard has, or refuses a
 * pass above the limit.
 */
async function allocateCode(
  transaction: Transaction,
  complex: Complex,
  contractId: string,
): Promise<string> {
  const { id: complexId, passLimitScope } = complex;
  const code = generateCode(PASS_CODE_LENGTH);
  const { activePassCount, collisionCount } = getOnlyRow(
    await countPasses(transaction, { complexId, contractId, code }),
  );
  if (activePassCount >= MAX_ACTIVE_PASS_COUNT) {
    throw new ProblemError(
      passLimitScope === 'contract'
        ? 'pass_limit_reached'
        : 'complex_pass_limit_reached',
      `passLimitScope=${passLimitScope} already has MAX_ACTIVE_PASS_COUNT=${MAX_ACTIVE_PASS_COUNT}`,
    );
  }
  return collisionCount === 0
    ? code
    : allocateCode(transaction, complex, contractId);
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
    const code = await allocateCode(transaction, complex, contractId);
    return getOnlyRow(
      await insertPass(transaction, {
        userId,
        contractId,
        complexId: complex.id,
        kind,
        plate,
        guestName,
        code,
        validFrom: new Date(validFrom),
        validTo: validTo ? new Date(validTo) : null,
      }),
    );
  });
}
