import { sql } from 'drizzle-orm';
import { getOnlyRow } from '../server/src/database/connection';
import type { DevContext } from './DevContext';

const SAVE_DELAY_MS = 200;

/**
 * Keeps the fake billing system's state in the dev database, so that it agrees
 * with the billing cache after a restart. Returns a function that saves it now.
 */
export async function persistFakeBilling({
  context: { database, logger },
  fakes,
}: DevContext): Promise<() => Promise<void>> {
  const { store } = fakes.billing;
  await database.execute(sql`
    create schema if not exists dev;
    create table if not exists dev.fake_billing as select '[]' as state;
  `);
  const { rows } = await database.execute<{ state: string }>(
    sql`select state from dev.fake_billing`,
  );
  store.importState(getOnlyRow(rows).state);

  let saveTimer: NodeJS.Timeout | undefined;
  async function saveState(): Promise<void> {
    clearTimeout(saveTimer);
    saveTimer = undefined;
    await database
      .execute(sql`update dev.fake_billing set state = ${store.exportState()}`)
      .catch(error =>
        logger.error({ err: error }, 'fake billing was not saved'),
      );
  }
  store.onChange = () => {
    saveTimer ??= setTimeout(saveState, SAVE_DELAY_MS);
  };
  return saveState;
}
