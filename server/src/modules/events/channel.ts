import type { ServerEvent } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection';

export const EVENT_CHANNEL = 'domivo_events';

/** A NOTIFY payload is limited to 8,000 bytes, so a message holds only ids. */
export type ChannelMessage =
  | { userId: string; event: ServerEvent }
  | { userId: string; revokedSessionId: string };

/** Sends `messages` to every server process when the transaction commits. */
export async function publishMessages(
  executor: Executor,
  messages: ChannelMessage[],
): Promise<void> {
  if (messages.length > 0) {
    await executor.execute(sql`
      select pg_notify(${EVENT_CHANNEL}, message::text)
      from json_array_elements(${JSON.stringify(messages)}) as message
    `);
  }
}
