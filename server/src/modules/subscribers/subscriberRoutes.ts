import {
  idSchema,
  staffPasswordSchema,
  subscriberRecordSchema,
} from '@domivo/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import { getRequestLanguage } from '../../http/language';
import { ProblemError } from '../../http/problems';
import type { ServerContext } from '../../ServerContext';
import { buildings, flats } from '../addresses/tables';
import { PASSWORD_ATTEMPT_LIMIT, setContractPassword } from '../auth/passwords';
import { services } from '../billing/tables';
import { contractLinks, contracts } from '../contracts/tables';
import {
  defineFilter,
  filterByValue,
  searchTextSchema,
} from '../staff/filters';
import { registerStaffAction, registerStaffResource } from '../staff/resources';
import { getAuthSubject } from '../users/queries';
import { users } from '../users/tables';
import { resetAttempts } from '../verification/attemptLimits';
import { matchSubscriberSearch } from './search';

function selectJsonArray(query: SQL): SQL {
  return sql`(select coalesce(json_agg(item), '[]') from (${query}) as item)`;
}

const SERVICE_LIST = selectJsonArray(sql`
  select ${services.id}, ${services.kind}, ${services.status},
    ${services.tariffName} as "tariffName", ${services.monthlyPrice} as "monthlyPrice"
  from ${services}
  where ${services.contractId} = ${contracts.id} and ${services.status} <> 'terminated'
  order by ${services.kind}`);

const USER_LIST = selectJsonArray(sql`
  select ${users.id}, ${users.phone}, ${contractLinks.role}
  from ${contractLinks} join ${users} on ${users.id} = ${contractLinks.userId}
  where ${contractLinks.contractId} = ${contracts.id}
  order by ${contractLinks.role}, ${users.phone}`);

export function registerSubscriberRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const resource = registerStaffResource(app, context, {
    name: 'subscribers',
    table: contracts,
    itemSchema: subscriberRecordSchema,
    fields: {
      contractNumber: contracts.number,
      buildingAddress: buildings.address,
      flatNumber: flats.number,
      services: SERVICE_LIST,
      users: USER_LIST,
    },
    detailFields: ['buildingAddress', 'flatNumber', 'services', 'users'],
    joins: [
      [buildings, eq(buildings.id, contracts.buildingId)],
      [flats, eq(flats.id, contracts.flatId)],
    ],
    orderBy: [contracts.number],
    filters: {
      q: defineFilter(searchTextSchema, (text, page) =>
        matchSubscriberSearch(context.config, text, page),
      ),
      flatId: filterByValue(contracts.flatId, idSchema),
    },
  });

  registerStaffAction(resource, {
    action: 'reset-password',
    summary: "Set a contract's password, and sign its password user out",
    body: staffPasswordSchema,
    async apply(transaction, { row, body, request }) {
      const contractId = row.id;
      if (row.isClosed) {
        throw new ProblemError(
          'contract_closed',
          `contract id=${contractId} is closed`,
        );
      }
      const [user] = await transaction
        .select()
        .from(users)
        .where(eq(users.authSubject, getAuthSubject({ contractId })));
      const language = user?.language ?? getRequestLanguage(request);
      await setContractPassword(
        transaction,
        contractId,
        body.password,
        language,
      );
      return row.number;
    },
    complete: contractNumber =>
      resetAttempts(context, PASSWORD_ATTEMPT_LIMIT, contractNumber),
  });
}
