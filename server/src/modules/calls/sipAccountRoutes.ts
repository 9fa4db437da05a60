import { hash, randomBytes } from 'node:crypto';
import { sipAccountRecordSchema, sipCredentialsSchema } from '@domivo/domain';
import { eq } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import type { HttpApp } from '../../http/app';
import { SIP_REALM } from '../../integrations/calls/callConfig';
import type { ServerContext } from '../../ServerContext';
import { buildings } from '../addresses/tables';
import { intercoms } from '../doors/tables';
import {
  BUILDING_TEXT,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { sipAccounts } from './tables';

// Panels limit these fields to as few as 16 characters.
const USERNAME_BYTES = 6;
const PASSWORD_BYTES = 12;

export function registerSipAccountRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'sip-accounts',
    table: intercoms,
    itemSchema: sipAccountRecordSchema,
    fields: {
      buildingAddress: buildings.address,
      sipUsername: sipAccounts.username,
      issuedAt: sipAccounts.issuedAt,
    },
    joins: [
      [buildings, eq(buildings.id, intercoms.buildingId)],
      [sipAccounts, eq(sipAccounts.intercomId, intercoms.id)],
    ],
    orderBy: [buildings.address, intercoms.name],
    filters: {
      q: filterByIndexedText(
        defineTextSource(intercoms.id, intercoms.name),
        BUILDING_TEXT,
        defineTextSource(sipAccounts.intercomId, sipAccounts.username),
      ),
    },
  });

  registerStaffAction(resource, {
    action: 'issue-credentials',
    summary: "Replace a panel's SIP credentials, and return them once",
    response: sipCredentialsSchema,
    async apply(transaction, { row }) {
      const username = randomBytes(USERNAME_BYTES).toString('hex');
      const password = randomBytes(PASSWORD_BYTES).toString('base64url');
      const ha1 = hash('md5', `${username}:${SIP_REALM}:${password}`);
      const values = { username, ha1, issuedAt: NOW };
      await transaction
        .insert(sipAccounts)
        .values({ ...values, intercomId: row.id })
        .onConflictDoUpdate({ target: sipAccounts.intercomId, set: values });
      return { username, password };
    },
  });
}
