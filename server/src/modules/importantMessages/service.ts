import { randomUUID } from 'node:crypto';
import type { ImportantMessage, ImportantMessageInput } from '@domivo/domain';
import { and, eq, exists, gt, sql } from 'drizzle-orm';
import { addSecondsToNow } from '../../database/columns';
import type { Database, Transaction } from '../../database/connection';
import { acquireTransactionLock } from '../../database/locks';
import { pipelineInsert } from '../../database/rows';
import { defineStatement, type Placeholders } from '../../database/statements';
import {
  createFieldProblem,
  ProblemError,
  requireFound,
} from '../../http/problems';
import { buildings, complexes } from '../addresses/tables';
import { type Audience, notifyAudience } from '../notifications/broadcasts';
import { notifications } from '../notifications/tables';
import { importantMessages } from './tables';

const DUPLICATE_WINDOW_SECONDS = 10 * 60;

type NamedAudience = Audience & { name: string | null };

const selectComplexAudience = defineStatement(
  (executor, { id }: Placeholders<{ id?: string | null }>) =>
    executor
      .select({ complexId: complexes.id, name: complexes.name })
      .from(complexes)
      .where(eq(complexes.id, id)),
);

const selectBuildingAudience = defineStatement(
  (executor, { id }: Placeholders<{ id?: string | null }>) =>
    executor
      .select({
        buildingId: buildings.id,
        name: sql<string>`${complexes.name} || ', ' || ${buildings.address}`,
      })
      .from(buildings)
      .innerJoin(complexes, eq(complexes.id, buildings.complexId))
      .where(eq(buildings.id, id)),
);

async function resolveAudience(
  transaction: Transaction,
  { audience, complexId, buildingId }: ImportantMessageInput,
): Promise<NamedAudience> {
  if (audience === 'everyone') {
    return { name: null };
  }
  const [namedAudience] =
    audience === 'complex'
      ? await selectComplexAudience(transaction, { id: complexId })
      : await selectBuildingAudience(transaction, { id: buildingId });
  if (!namedAudience) {
    throw createFieldProblem([
      { field: `${audience}Id`, code: 'invalid_value' },
    ]);
  }
  return namedAudience;
}

const selectRecentDuplicates = defineStatement(
  (
    executor,
    values: Placeholders<
      Record<'title' | 'body' | 'audienceName', string | null>
    >,
  ) =>
    executor
      .select({ id: importantMessages.id })
      .from(importantMessages)
      .where(
        and(
          eq(importantMessages.title, values.title),
          eq(importantMessages.body, values.body),
          // The subquery hides the name, so PostgreSQL reuses one plan.
          sql`coalesce(${importantMessages.audienceName}, '') = (select coalesce(${values.audienceName}, ''))`,
          gt(
            importantMessages.createdAt,
            addSecondsToNow(-DUPLICATE_WINDOW_SECONDS).inlineParams(),
          ),
        ),
      ),
);

/** A form that is submitted again after a lost response must not send twice. */
async function assertNoRecentDuplicate(
  transaction: Transaction,
  { title, body }: ImportantMessageInput,
  audienceName: string | null,
): Promise<void> {
  await acquireTransactionLock(
    transaction,
    `important_message:${audienceName}`,
  );
  const duplicates = await selectRecentDuplicates(transaction, {
    title,
    body,
    audienceName,
  });
  if (duplicates.length > 0) {
    throw new ProblemError(
      'message_already_sent',
      `the same message went to the same audience within DUPLICATE_WINDOW_SECONDS=${DUPLICATE_WINDOW_SECONDS}`,
    );
  }
}

/** Stores the message, starts its broadcast and returns its id. */
export async function sendImportantMessage(
  transaction: Transaction,
  input: ImportantMessageInput,
): Promise<string> {
  const { title, body, smsText } = input;
  const { name: audienceName, ...audience } = await resolveAudience(
    transaction,
    input,
  );
  await assertNoRecentDuplicate(transaction, input, audienceName);
  const id = randomUUID();
  const broadcastId = await notifyAudience(transaction, audience, {
    kind: 'important',
    refType: 'important_message',
    refId: id,
    title: { en: title, ru: title },
    smsText: smsText ?? undefined,
  });
  await pipelineInsert(transaction, importantMessages, {
    id,
    title,
    body,
    audienceName,
    broadcastId,
  });
  return id;
}

/** A user reads a message for as long as the inbox holds its notification. */
export async function getImportantMessage(
  database: Database,
  userId: string,
  messageId: string,
): Promise<ImportantMessage> {
  const isInInbox = exists(
    database
      .select({ one: sql`1` })
      .from(notifications)
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.refType, 'important_message'),
          eq(notifications.refId, messageId.toLowerCase()),
        ),
      ),
  );
  const [row] = await database
    .select()
    .from(importantMessages)
    .where(and(eq(importantMessages.id, messageId), isInInbox));
  const message = requireFound(row, 'message', messageId);
  return { ...message, createdAt: message.createdAt.toISOString() };
}
