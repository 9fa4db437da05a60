import type { DoorResult } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { batchCalls } from '../../database/batchedCalls';
import type { Database } from '../../database/connection';
import { doorCommands } from './tables';

export type CommandEntry = Omit<
  typeof doorCommands.$inferInsert,
  'result' | 'createdAt'
>;

export interface CommandLog {
  /** Commits an `unconfirmed` row and returns its id. */
  insertEntry(entry: CommandEntry): Promise<string>;
  storeResult(update: { id: string; result: DoorResult }): Promise<unknown>;
}

/** Drizzle's INSERT … SELECT cannot leave out an identity column. */
const INSERT_STATEMENT = {
  name: 'insert_door_commands',
  text: `
    insert into door_commands
      (door_kind, door_id, door_name, source, contract_id, user_id, staff_id, pass_id)
    select * from json_to_recordset($1) as entry(
      "doorKind" door_kind, "doorId" uuid, "doorName" text, source door_command_source,
      "contractId" uuid, "userId" uuid, "staffId" uuid, "passId" uuid
    )
    returning id`,
};

export function prepareCommandLog(database: Database): CommandLog {
  // The subquery hides the array's length, so PostgreSQL reuses one plan.
  const ids = sql`(select ${sql.placeholder('ids')}::bigint[])::bigint[]`;
  const updateQuery = database
    .update(doorCommands)
    .set({
      result: sql`(${sql.placeholder('results')}::door_result[])[array_position(${ids}, ${doorCommands.id})]`,
    })
    .where(sql`${doorCommands.id} = any(${ids})`)
    .prepare('update_door_commands');

  return {
    insertEntry: batchCalls(async entries => {
      const { rows } = await database.$client.query<{ id: string }>({
        ...INSERT_STATEMENT,
        values: [JSON.stringify(entries)],
      });
      return rows.map(row => row.id);
    }),
    storeResult: batchCalls(async updates => {
      await updateQuery.execute({
        ids: updates.map(update => update.id),
        results: updates.map(update => update.result),
      });
      return updates;
    }),
  };
}
