import {
  DAY_SECONDS,
  INVITATION_TTL_DAYS,
  type InvitationRequest,
  type Language,
  MAX_HOUSEHOLD_SIZE,
  type SentInvitation,
} from '@domivo/domain';
import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import {
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../../database/connection';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { enqueueJobs } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import {
  type ContractUser,
  deleteLinks,
  IS_LINK_ACTIVE,
  IS_LINK_ENDED,
  matchLink,
  matchPermittedLink,
  publishContractUpdates,
} from '../contracts/links';
import { selectContractTimeZone } from '../contracts/queries';
import { contractLinks, contracts } from '../contracts/tables';
import { users } from '../users/tables';
import { runWithinLimit } from '../verification/attemptLimits';
import { parseSmsPhone } from '../verification/phones';
import { sendInvitationSmsJob } from './invitationSms';
import { deleteInvitations, propagateInvitationChanges } from './invitees';
import { getHousehold, IS_PENDING, matchInvitee } from './queries';
import {
  householdInvitations as invitations,
  type InvitationRecord,
} from './tables';

const MAX_DAILY_INVITATIONS_PER_CONTRACT = 20;
const MAX_DAILY_INVITATIONS_PER_RECIPIENT = 3;

/** Serializes household changes with each other and with billing's changes. */
async function lockContract(
  transaction: Transaction,
  contractId: string | SQLWrapper,
): Promise<void> {
  await transaction
    .select({ id: contracts.id })
    .from(contracts)
    .where(eq(contracts.id, contractId))
    .for('no key update');
}

/** Returns the contract's phone on which the owner's authority depends. */
async function getConfirmedPhone(
  transaction: Transaction,
  owner: ContractUser,
): Promise<string | null> {
  const [link] = await transaction
    .select({
      phone: sql<
        string | null
      >`coalesce(${contractLinks.confirmedPhone}, ${contracts.phone})`,
    })
    .from(contractLinks)
    .innerJoin(contracts, eq(contracts.id, contractLinks.contractId))
    .where(and(matchLink(owner), matchPermittedLink('household')));
  return requireFound(link, 'contract', owner.contractId).phone;
}

async function assertPhoneNotLinked(
  transaction: Transaction,
  contractId: string,
  phone: string,
): Promise<void> {
  const [link] = await transaction
    .select({ userId: users.id })
    .from(contractLinks)
    .innerJoin(users, eq(users.id, contractLinks.userId))
    .where(
      and(
        eq(contractLinks.contractId, contractId),
        eq(users.phone, phone),
        IS_LINK_ACTIVE,
      ),
    );
  if (link) {
    throw createFieldProblem([{ field: 'phone', code: 'phone_has_access' }]);
  }
}

/** Replaces the contract's earlier invitation to `phone`, which is in E.164. */
async function storeInvitation(
  { config }: ServerContext,
  transaction: Transaction,
  owner: ContractUser,
  { phone, name, role, endDate }: InvitationRequest,
): Promise<SentInvitation> {
  const { contractId } = owner;
  await lockContract(transaction, contractId);
  const confirmedPhone = await getConfirmedPhone(transaction, owner);
  await assertPhoneNotLinked(transaction, contractId, phone);
  await transaction
    .delete(invitations)
    .where(
      and(eq(invitations.contractId, contractId), eq(invitations.phone, phone)),
    );
  const endsAt = sql`(${endDate ?? null}::date + 1)::timestamp at time zone ${selectContractTimeZone(config, contractId)}`;
  const records = await transaction
    .insert(invitations)
    .values({
      contractId,
      inviterId: owner.userId,
      phone,
      role,
      memberName: name || null,
      confirmedPhone,
      endsAt,
      expiresAt: sql`least(${endsAt}, ${addSecondsToNow(INVITATION_TTL_DAYS * DAY_SECONDS)})`,
    })
    .returning();

  const household = await getHousehold(transaction, config, contractId);
  const invitation = household.invitations.find(
    ({ id }) => id === getOnlyRow(records).id,
  );
  // Only an endDate in the past makes a new invitation expired.
  if (!invitation) {
    throw createFieldProblem([{ field: 'endDate', code: 'date_before_today' }]);
  }
  const householdSize = household.members.length + household.invitations.length;
  if (householdSize > MAX_HOUSEHOLD_SIZE) {
    throw new ProblemError(
      'household_limit_reached',
      `householdSize=${householdSize} exceeds MAX_HOUSEHOLD_SIZE=${MAX_HOUSEHOLD_SIZE}`,
    );
  }
  await propagateInvitationChanges(transaction, records);
  return invitation;
}

/** Stores the invitation and enqueues its SMS, within the daily limits. */
export async function createInvitation(
  context: ServerContext,
  owner: ContractUser,
  request: InvitationRequest,
  language: Language,
): Promise<SentInvitation> {
  const { config, database } = context;
  const phone = parseSmsPhone(config, request.phone);
  const runWithinDailyLimit = (
    subject: string,
    maxAttempts: number,
    operation: () => Promise<SentInvitation>,
  ): Promise<SentInvitation> =>
    runWithinLimit(
      context,
      { name: 'invitations', maxAttempts, windowSeconds: DAY_SECONDS },
      subject,
      operation,
    );
  const sendInvitation = (): Promise<SentInvitation> =>
    runTransaction(database, async transaction => {
      const invitation = await storeInvitation(context, transaction, owner, {
        ...request,
        phone,
      });
      await enqueueJobs(transaction, sendInvitationSmsJob, [
        { invitationId: invitation.id, language },
      ]);
      return invitation;
    });

  return runWithinDailyLimit(
    `${owner.contractId}:${phone}`,
    MAX_DAILY_INVITATIONS_PER_RECIPIENT,
    () =>
      runWithinDailyLimit(
        owner.contractId,
        MAX_DAILY_INVITATIONS_PER_CONTRACT,
        () =>
          runWithinDailyLimit('', config.SMS_DAILY_CODE_LIMIT, sendInvitation),
      ),
  );
}

/** Throws `not_found` unless the invitation is pending and matches `condition`. */
export async function deletePendingInvitation(
  transaction: Transaction,
  invitationId: string,
  condition: SQL,
): Promise<InvitationRecord> {
  const [invitation] = await deleteInvitations(
    transaction,
    and(eq(invitations.id, invitationId), IS_PENDING, condition),
  );
  return requireFound(invitation, 'invitation', invitationId);
}

/** Links the user to the invitation's contract, and returns the contract's id. */
export function acceptInvitation(
  context: ServerContext,
  userId: string,
  invitationId: string,
): Promise<string> {
  return runTransaction(context.database, async transaction => {
    await lockContract(
      transaction,
      transaction
        .select({ contractId: invitations.contractId })
        .from(invitations)
        .where(eq(invitations.id, invitationId)),
    );
    const { contractId, role, memberName, confirmedPhone, endsAt } =
      await deletePendingInvitation(
        transaction,
        invitationId,
        matchInvitee(userId),
      );
    const member = { userId, contractId };
    await deleteLinks(
      context,
      transaction,
      and(matchLink(member), IS_LINK_ENDED),
    );
    // A user who has become an owner since the invitation remains one.
    await transaction
      .insert(contractLinks)
      .values({ ...member, role, memberName, confirmedPhone, endsAt })
      .onConflictDoNothing();
    await publishContractUpdates(transaction, [member]);
    return contractId;
  });
}
