import {
  DAY_SECONDS,
  INVITATION_TTL_DAYS,
  type InvitationRequest,
  type Language,
  MAX_HOUSEHOLD_SIZE,
  type SentInvitation,
} from '@domivo/domain';
import { and, eq, exists, ne, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import { addSecondsToNow, NOW } from '../../database/columns';
import {
  getOnlyRow,
  pipelineStatement,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import {
  defineStatement,
  type Placeholders,
  type Statement,
} from '../../database/statements';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import {
  type ContractUser,
  IS_LINK_ACTIVE,
  matchPermittedLink,
} from '../contracts/links';
import { selectContractTimeZone } from '../contracts/queries';
import { contractLinks, contracts } from '../contracts/tables';
import { users } from '../users/tables';
import {
  type AttemptLimit,
  consumeAttempts,
} from '../verification/attemptLimits';
import { parseSmsPhone } from '../verification/phones';
import { sendInvitationSmsJob } from './invitationSms';
import { propagateInvitationChanges } from './invitees';
import {
  IS_PENDING,
  matchMembers,
  matchSentInvitations,
  selectSentInvitation,
} from './queries';
import { householdInvitations as invitations } from './tables';

const MAX_DAILY_INVITATIONS_PER_CONTRACT = 20;
const MAX_DAILY_INVITATIONS_PER_RECIPIENT = 3;

/** `userId` is the inviter's, and `phone` is in E.164. */
type InvitationValues = Omit<InvitationRequest, 'contractId'> & ContractUser;

type InvitationUpsert = Statement<
  InvitationValues & { confirmedPhone: string | null },
  (SentInvitation & { isPending: unknown })[]
>;

/** Serializes household changes with each other and with billing's changes. */
const lockContract = defineStatement(
  (executor, { contractId }: Placeholders<{ contractId: string }>) =>
    executor
      .select({ id: contracts.id })
      .from(contracts)
      .where(eq(contracts.id, contractId))
      .for('no key update'),
);

/** Returns no row unless the user can invite to the contract. */
const selectPreconditions = defineStatement(
  (executor, { userId, contractId, phone }: Placeholders<InvitationValues>) =>
    executor
      .select({
        /** The contract's phone on which the owner's authority depends. */
        confirmedPhone: sql<
          string | null
        >`coalesce(${contractLinks.confirmedPhone}, ${contracts.phone})`,
        isPhoneLinked: exists(
          executor
            .select({ id: users.id })
            .from(contractLinks)
            .innerJoin(users, eq(users.id, contractLinks.userId))
            .where(
              and(
                eq(contractLinks.contractId, contractId),
                eq(users.phone, phone),
                IS_LINK_ACTIVE,
              ),
            ),
        ),
        memberCount: executor.$count(contractLinks, matchMembers(contractId)),
        otherInvitationCount: executor.$count(
          invitations,
          and(matchSentInvitations(contractId), ne(invitations.phone, phone)),
        ),
      })
      .from(contractLinks)
      .innerJoin(contracts, eq(contracts.id, contractLinks.contractId))
      .where(
        and(
          eq(contractLinks.userId, userId),
          eq(contractLinks.contractId, contractId),
          matchPermittedLink('household'),
        ),
      ),
);

/** The statement replaces the contract's earlier invitation to the phone. */
function defineInvitationUpsert(config: Config): InvitationUpsert {
  return defineStatement((executor, values) => {
    // The subquery hides a null endDate, so PostgreSQL reuses one plan.
    const endsAt = sql`(select ${values.endDate}::date + 1)::timestamp at time zone ${selectContractTimeZone(config, values.contractId)}`;
    const row = {
      id: sql`default`,
      contractId: values.contractId,
      inviterId: values.userId,
      phone: values.phone,
      role: values.role,
      memberName: sql`nullif(${values.name}, '')`,
      confirmedPhone: values.confirmedPhone,
      endsAt,
      createdAt: NOW,
      expiresAt: sql`least(${endsAt}, ${addSecondsToNow(INVITATION_TTL_DAYS * DAY_SECONDS)})`,
    };
    return executor
      .insert(invitations)
      .values(row)
      .onConflictDoUpdate({
        target: [invitations.phone, invitations.contractId],
        set: {
          ...row,
          endsAt: sql`excluded.ends_at`,
          expiresAt: sql`excluded.expires_at`,
        },
      })
      .returning({ ...selectSentInvitation(config), isPending: IS_PENDING });
  });
}

async function storeInvitation(
  transaction: Transaction,
  upsertInvitation: InvitationUpsert,
  values: InvitationValues,
): Promise<SentInvitation> {
  await pipelineStatement(transaction, lockContract(transaction, values));
  const [preconditions] = await selectPreconditions(transaction, values);
  const { confirmedPhone, isPhoneLinked, memberCount, otherInvitationCount } =
    requireFound(preconditions, 'contract', values.contractId);
  if (isPhoneLinked) {
    throw createFieldProblem([{ field: 'phone', code: 'phone_has_access' }]);
  }
  const { isPending, ...invitation } = getOnlyRow(
    await upsertInvitation(transaction, { ...values, confirmedPhone }),
  );
  // Only an endDate in the past makes a new invitation expired.
  if (!isPending) {
    throw createFieldProblem([{ field: 'endDate', code: 'date_before_today' }]);
  }
  const householdSize = memberCount + otherInvitationCount + 1;
  if (householdSize > MAX_HOUSEHOLD_SIZE) {
    throw new ProblemError(
      'household_limit_reached',
      `householdSize=${householdSize} exceeds MAX_HOUSEHOLD_SIZE=${MAX_HOUSEHOLD_SIZE}`,
    );
  }
  await propagateInvitationChanges(transaction, [values]);
  return invitation;
}

function createDailyLimit(maxAttempts: number): AttemptLimit {
  return { name: 'invitations', maxAttempts, windowSeconds: DAY_SECONDS };
}

/** The function stores an invitation and enqueues its SMS, within the daily limits. */
export function prepareInvitationCreation(
  context: ServerContext,
): (
  owner: ContractUser,
  request: InvitationRequest,
  language: Language,
) => Promise<SentInvitation> {
  const { config, database } = context;
  const upsertInvitation = defineInvitationUpsert(config);

  return async (owner, request, language) => {
    const phone = parseSmsPhone(config, request.phone);
    return runTransaction(database, async transaction => {
      const invitation = await storeInvitation(transaction, upsertInvitation, {
        ...request,
        ...owner,
        phone,
      });
      await enqueueJobs(transaction, sendInvitationSmsJob, [
        { invitationId: invitation.id, language },
      ]);
      // This comes last, because it locks a counter that all contracts share.
      await consumeAttempts(context, transaction, [
        [
          createDailyLimit(MAX_DAILY_INVITATIONS_PER_RECIPIENT),
          `${owner.contractId}:${phone}`,
        ],
        [
          createDailyLimit(MAX_DAILY_INVITATIONS_PER_CONTRACT),
          owner.contractId,
        ],
        [createDailyLimit(config.SMS_DAILY_CODE_LIMIT), ''],
      ]);
      return invitation;
    });
  };
}
