import { CHARGE_TYPES, SERVICE_KINDS, SERVICE_STATUSES } from '@domivo/domain';
import {
  bigint,
  index,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineAmountColumn,
  defineInstantColumn,
} from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';

export const serviceKindEnum = pgEnum('service_kind', SERVICE_KINDS);
export const serviceStatusEnum = pgEnum('service_status', [
  ...SERVICE_STATUSES,
  'terminated',
]);
export const chargeTypeEnum = pgEnum('charge_type', CHARGE_TYPES);

/** A terminated service is kept, because its charges refer to it. */
export const services = pgTable(
  'services',
  {
    id: uuid().primaryKey().defaultRandom(),
    contractId: defineContractColumn(),
    billingProductId: text().notNull(),
    kind: serviceKindEnum().notNull(),
    tariffName: text().notNull(),
    monthlyPrice: defineAmountColumn().notNull(),
    status: serviceStatusEnum().notNull(),
  },
  table => [
    unique('services_product_key').on(table.contractId, table.billingProductId),
  ],
);

export const charges = pgTable(
  'charges',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    contractId: defineContractColumn(),
    serviceId: uuid().references(() => services.id),
    billingEntryId: text().notNull(),
    type: chargeTypeEnum().notNull(),
    amount: defineAmountColumn().notNull(),
    postedAt: defineInstantColumn().notNull(),
    note: text().notNull(),
  },
  table => [
    unique('charges_entry_key').on(
      table.contractId,
      table.type,
      table.billingEntryId,
    ),
    index('charges_ledger_index').on(
      table.contractId,
      table.postedAt,
      table.id,
    ),
  ],
);

/** One row per completed synchronization of every contract. */
export const billingSynchronizations = pgTable('billing_synchronizations', {
  startedAt: defineInstantColumn().primaryKey(),
  completedAt: defineInstantColumn().notNull(),
});
