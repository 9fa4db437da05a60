import {
  isComplexRole,
  staffAccountCreationSchema,
  staffAccountSchema,
  staffAccountUpdateSchema,
  staffPasswordSchema,
} from '@domivo/domain';
import { hash } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { acquireTransactionLock } from '../../database/locks';
import type { HttpApp } from '../../http/app';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { complexes } from '../addresses/tables';
import { resetAttempts } from '../verification/attemptLimits';
import { registerStaffCrud } from './crud';
import { filterByText, filterByValue } from './filters';
import { registerStaffAction, registerStaffResource } from './resources';
import { STAFF_ATTEMPT_LIMIT } from './sessionRoutes';
import { endAccountSessions, setStaffPassword } from './sessions';
import { staffAccounts } from './tables';

async function assertAdminRemains(transaction: Transaction): Promise<void> {
  // Without the lock, two admins could remove each other at the same time.
  await acquireTransactionLock(transaction, 'staff_admins');
  const adminCount = await transaction.$count(
    staffAccounts,
    and(eq(staffAccounts.role, 'admin'), staffAccounts.isActive),
  );
  if (adminCount === 0) {
    throw new ProblemError('last_admin', 'the change leaves no active admin');
  }
}

export function registerAccountRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const accounts = registerStaffResource(app, context, {
    name: 'accounts',
    table: staffAccounts,
    itemSchema: staffAccountSchema,
    fields: { complexName: complexes.name },
    joins: [[complexes, eq(complexes.id, staffAccounts.complexId)]],
    orderBy: [staffAccounts.fullName],
    filters: {
      q: filterByText(staffAccounts.fullName, staffAccounts.username),
      role: filterByValue(staffAccounts.role, staffAccountSchema.shape.role),
    },
  });

  registerStaffCrud(accounts, {
    creationSchema: staffAccountCreationSchema,
    updateSchema: staffAccountUpdateSchema,
    getValues: async body => ({
      ...body,
      complexId: isComplexRole(body.role) ? body.complexId : null,
      passwordHash:
        'password' in body ? await hash(String(body.password)) : undefined,
    }),
    async onChange({ transaction, previous, current }) {
      if (previous?.role === 'admin') {
        await assertAdminRemains(transaction);
      }
      if (current && !current.isActive) {
        await endAccountSessions(transaction, current.id);
      }
    },
  });

  registerStaffAction(accounts, {
    action: 'reset-password',
    summary: "Set a staff member's password, and end that member's sessions",
    body: staffPasswordSchema,
    prepare: ({ body }) => hash(body.password),
    async apply(transaction, { row, prepared: passwordHash }) {
      await setStaffPassword(transaction, row.id, passwordHash);
      return row.username;
    },
    complete: username => resetAttempts(context, STAFF_ATTEMPT_LIMIT, username),
  });
}
