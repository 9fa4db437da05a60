import { AUTOPAY_STATUSES } from '@domivo/domain';
import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import {
  defineAmountColumn,
  defineInstantColumn,
} from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';
import { users } from '../users/tables';

export const autopayStatusEnum = pgEnum('autopay_status', AUTOPAY_STATUSES);

export const autopays = pgTable(
  'autopays',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn().unique('autopays_contract_key'),
    status: autopayStatusEnum().notNull().default('off'),
    /** The amounts are null until the owner saves settings. */
    threshold: defineAmountColumn(),
    topUp: defineAmountColumn(),
    cardToken: text(),
    cardMask: text(),
    /** The owner who consented, and the card's customer at the gateway. */
    cardUserId: uuid().references(() => users.id),
    lastAttemptAt: defineInstantColumn(),
  },
  table => [
    index('autopays_card_token_index').on(table.cardToken),
    index('autopays_card_user_index').on(table.cardUserId),
    check(
      'autopays_card_check',
      sql`num_nulls(${table.cardToken}, ${table.cardMask}, ${table.cardUserId}) in (0, 3)`,
    ),
    check(
      'autopays_status_check',
      sql`${table.status} = 'off' or num_nulls(${table.cardToken}, ${table.threshold}, ${table.topUp}) = 0`,
    ),
  ],
);
