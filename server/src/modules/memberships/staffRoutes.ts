import {
  flatCodeRecordSchema,
  issuedFlatCodeSchema,
  type LocalizedText,
  managementContactInputSchema,
  managementContactRecordSchema,
  MEMBERSHIP_STATUSES,
  type MembershipRecord,
  membershipRecordSchema,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Transaction } from '../../database/connection';
import { pipelineDelete, pipelineUpdate } from '../../database/rows';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { buildings, complexes, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { notifyContractUsers } from '../notifications/service';
import { BUILDING_FIELDS, listBuildingJoins } from '../staff/buildingJoins';
import { registerStaffCrud } from '../staff/crud';
import {
  defineFilter,
  filterByLowerCaseText,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import {
  BUILDING_TEXT,
  COMPLEX_TEXT,
  defineTextSource,
  filterByIndexedText,
} from '../staff/indexedText';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import {
  createFlatFilters,
  filterByBuilding,
  FLAT_ORDER,
  matchFlatNumber,
} from './flatAddress';
import { publishComplexRecordChange, publishComplexUpdate } from './members';
import { issueFlatCode } from './registration';
import { managementContacts, memberships } from './tables';

const searchFilter = {
  // Each of these addresses adds all of its memberships to the sort.
  ...filterByIndexedText(
    { ...COMPLEX_TEXT, id: memberships.complexId, maxIdCount: 10 },
    { ...BUILDING_TEXT, id: memberships.buildingId, maxIdCount: 50 },
    {
      ...defineTextSource(
        contracts.id,
        contracts.number,
        contracts.holderName,
        contracts.phone,
      ),
      id: memberships.contractId,
    },
  ),
  match: filterByLowerCaseText(memberships.searchText).match,
};

const DECISION_TITLES = {
  approved: {
    en: 'Your flat is confirmed in My Complex',
    ru: 'Квартира подтверждена в разделе «Мой ЖК»',
  },
  declined: {
    en: 'The management company declined your registration in My Complex',
    ru: 'Управляющая компания отклонила регистрацию в разделе «Мой ЖК»',
  },
  ended: {
    en: 'The management company closed your access to My Complex',
    ru: 'Управляющая компания закрыла доступ к разделу «Мой ЖК»',
  },
} satisfies Record<string, LocalizedText>;

async function announceDecision(
  transaction: Transaction,
  { id, contractId }: Pick<MembershipRecord, 'id' | 'contractId'>,
  decision: keyof typeof DECISION_TITLES,
): Promise<void> {
  await publishComplexUpdate(transaction, contractId);
  await notifyContractUsers(transaction, 'complex', {
    contractId,
    kind: 'request_status',
    refType: 'membership',
    refId: id,
    title: DECISION_TITLES[decision],
  });
}

function registerMemberships(app: HttpApp, context: ServerContext): void {
  const resource = registerStaffResource(app, context, {
    name: 'memberships',
    table: memberships,
    itemSchema: membershipRecordSchema,
    complexId: memberships.complexId,
    orderBy: [sql`(${memberships.status} = 'pending')`, memberships.createdAt],
    isDescending: true,
    shouldSortSubsets: true,
    filters: {
      buildingId: filterByBuilding(memberships.buildingId),
      flatNumber: defineFilter(searchTextSchema, text =>
        matchFlatNumber(memberships.flatNumber, text),
      ),
      q: searchFilter,
      status: filterByValue(memberships.status, z.enum(MEMBERSHIP_STATUSES)),
    },
  });

  registerStaffAction(resource, {
    action: 'approve',
    summary: 'Confirm a pending membership',
    async apply(transaction, { row }) {
      if (row.status === 'pending') {
        await pipelineUpdate(transaction, memberships, row.id, {
          status: 'confirmed',
        });
        await announceDecision(transaction, row, 'approved');
      }
    },
  });

  registerStaffAction(resource, {
    action: 'end',
    summary: 'Decline a pending membership, or end a confirmed one',
    response: membershipRecordSchema,
    async apply(transaction, { row, staff }) {
      const record = await resource.getRecord(transaction, staff, row.id);
      await pipelineDelete(transaction, memberships, row.id);
      const decision = row.status === 'pending' ? 'declined' : 'ended';
      await announceDecision(transaction, row, decision);
      return record;
    },
  });
}

function registerFlatCodes(app: HttpApp, context: ServerContext): void {
  const resource = registerStaffResource(app, context, {
    name: 'flat-codes',
    table: flats,
    itemSchema: flatCodeRecordSchema,
    fields: {
      ...BUILDING_FIELDS,
      flatNumber: flats.number,
      isRegistered: sql`exists (
        select from ${memberships}
        where ${memberships.flatId} = ${flats.id} and ${memberships.status} = 'confirmed'
      )`,
    },
    joins: listBuildingJoins(flats.buildingId),
    where: eq(buildings.isConnected, true),
    complexId: buildings.complexId,
    orderBy: [buildings.address, ...FLAT_ORDER],
    filters: createFlatFilters({
      buildingId: flats.buildingId,
      flatNumber: flats.number,
    }),
  });

  registerStaffAction(resource, {
    action: 'issue',
    summary: "Issue a flat's confirmation code, which is shown only once",
    response: issuedFlatCodeSchema,
    apply: async (transaction, { row }) => ({
      code: await issueFlatCode(context, transaction, row.id),
    }),
  });
}

function registerContacts(app: HttpApp, context: ServerContext): void {
  const resource = registerStaffResource(app, context, {
    name: 'management-contacts',
    table: managementContacts,
    itemSchema: managementContactRecordSchema,
    fields: { complexName: complexes.name },
    joins: [[complexes, eq(complexes.id, managementContacts.complexId)]],
    complexId: managementContacts.complexId,
    orderBy: [complexes.name],
  });

  registerStaffCrud(resource, {
    creationSchema: managementContactInputSchema,
    updateSchema: managementContactInputSchema,
    isDeletable: true,
    async onChange({ transaction, previous, current }) {
      await publishComplexRecordChange(transaction, [previous, current]);
    },
  });
}

export function registerMembershipStaffRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  registerMemberships(app, context);
  registerFlatCodes(app, context);
  registerContacts(app, context);
}
