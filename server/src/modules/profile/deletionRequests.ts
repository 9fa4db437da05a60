import {
  DATA_DELETION_TOPIC,
  type DeletionRequest,
  type Language,
  type LocalizedText,
} from '@domivo/domain';
import { and, eq } from 'drizzle-orm';
import { type Executor, pipelineStatement } from '../../database/connection';
import { defineStatement, type Placeholders } from '../../database/statements';
import { createNotFoundProblem } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { IS_LINK_ACTIVE } from '../contracts/links';
import { contractLinks } from '../contracts/tables';
import { matchOpenDeletionTicket } from '../requests/queries';
import { runSubmission } from '../requests/service';
import { type RequestRecord, requests } from '../requests/tables';
import { createTicket } from '../tickets/service';
import { users } from '../users/tables';

const TICKET_TEXT: LocalizedText = {
  en: 'Please delete my personal data.',
  ru: 'Прошу удалить мои персональные данные.',
};

function toDeletionRequest({
  id,
  contractId,
  createdAt,
}: RequestRecord): DeletionRequest {
  return {
    ticketId: String(id),
    contractId,
    createdAt: createdAt.toISOString(),
  };
}

type UserKey = Placeholders<{ userId: string }>;

const selectLinks = defineStatement((executor, { userId }: UserKey) =>
  executor
    .select({ contractId: contractLinks.contractId })
    .from(contractLinks)
    .where(and(eq(contractLinks.userId, userId), IS_LINK_ACTIVE))
    .orderBy(contractLinks.createdAt),
);

const selectOpenTicket = defineStatement((executor, { userId }: UserKey) =>
  executor.select().from(requests).where(matchOpenDeletionTicket(userId)),
);

const lockUser = defineStatement((executor, { userId }: UserKey) =>
  executor
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update'),
);

export async function listContractIds(
  executor: Executor,
  userId: string,
): Promise<string[]> {
  const links = await selectLinks(executor, { userId });
  return links.map(link => link.contractId);
}

export async function findDeletionRequest(
  executor: Executor,
  userId: string,
): Promise<DeletionRequest | null> {
  const [ticket] = await selectOpenTicket(executor, { userId });
  return ticket ? toDeletionRequest(ticket) : null;
}

/** Returns the user's open request, or files one. It needs no contract. */
export function requestDataDeletion(
  context: ServerContext,
  userId: string,
  contractId: string | undefined,
  language: Language,
): Promise<DeletionRequest> {
  return runSubmission(context, userId, async transaction => {
    // The lock serializes the user's concurrent requests.
    await pipelineStatement(transaction, lockUser(transaction, { userId }));
    const [contractIds, openRequest] = await Promise.all([
      listContractIds(transaction, userId),
      findDeletionRequest(transaction, userId),
    ]);
    if (contractId && !contractIds.includes(contractId.toLowerCase())) {
      throw createNotFoundProblem('contract', contractId);
    }
    return (
      openRequest ??
      toDeletionRequest(
        await createTicket(transaction, {
          userId,
          contractId: contractId ?? contractIds[0] ?? null,
          topic: DATA_DELETION_TOPIC,
          text: TICKET_TEXT[language],
          replyChannel: 'chat',
        }),
      )
    );
  });
}
