import type { ServerEvent } from '@domivo/domain';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { type Executor, pipelineStatement } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';

export const EVENT_CHANNEL = 'domivo_events';

/** A NOTIFY payload is limited to 8,000 bytes, so a message holds only ids. */
export type ChannelMessage =
  | { userId: string; event: ServerEvent }
  | { userId: string; revokedSessionId: string };

const notifyChannel = defineSqlStatement(
  ({ messages }: Placeholders<{ messages: string }>) => sql`
    select pg_notify(${EVENT_CHANNEL}, message::text)
    from json_array_elements(${messages}) as message`,
);

/** Sends `messages` to every server process when the transaction commits. */
export async function publishMessages(
  executor: Executor,
  messages: ChannelMessage[],
): Promise<void> {
  if (messages.length > 0) {
    await pipelineStatement(
      executor,
      notifyChannel(executor, { messages: JSON.stringify(messages) }),
    );
  }
}

/** An expression that does what publishMessages does, for the JSON `event`. */
export function selectEventPublication(
  userId: SQLWrapper,
  event: SQLWrapper,
): SQL {
  return sql`pg_notify(${EVENT_CHANNEL}, json_build_object('userId', ${userId}, 'event', ${event})::text)`;
}
