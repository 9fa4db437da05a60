import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../database/columns';
import { defineContractColumn } from '../contracts/tables';
import { defineUserColumn } from '../users/tables';

export const contractPasswords = pgTable('contract_passwords', {
  contractId: defineContractColumn().primaryKey(),
  /** The contract's password user. */
  userId: defineUserColumn().unique('contract_passwords_user_key'),
  /** Argon2id, in PHC string format. */
  passwordHash: text().notNull(),
});

export const authorizationCodes = pgTable('authorization_codes', {
  codeHash: text().primaryKey(),
  userId: defineUserColumn(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  deviceName: text(),
  /** The auth session that the code was exchanged for, once it is used. */
  sessionId: uuid(),
  expiresAt: defineInstantColumn().notNull(),
});
