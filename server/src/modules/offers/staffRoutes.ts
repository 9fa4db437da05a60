import {
  idSchema,
  offerInputSchema,
  offerParticipantSchema,
  staffOfferSchema,
} from '@domivo/domain';
import { eq, sql } from 'drizzle-orm';
import type { HttpApp } from '../../http/app';
import type { ServerContext } from '../../ServerContext';
import { contracts } from '../contracts/tables';
import { registerStaffCrud } from '../staff/crud';
import {
  filterByIndexPrefix,
  filterByText,
  filterByValue,
} from '../staff/filters';
import { registerStaffResource } from '../staff/resources';
import { HAS_STARTED, IS_RUNNING } from './queries';
import { offerParticipations, offers } from './tables';

const STATUS = sql`(case when ${IS_RUNNING} then 'running'
  when ${HAS_STARTED} then 'ended' else 'scheduled' end)`;

export function registerStaffOfferRoutes(
  app: HttpApp,
  context: ServerContext,
): void {
  const offerResource = registerStaffResource(app, context, {
    name: 'offers',
    table: offers,
    itemSchema: staffOfferSchema,
    fields: { status: STATUS },
    orderBy: [offers.startsAt],
    isDescending: true,
    filters: {
      q: filterByText(offers.title),
      status: filterByValue(STATUS, staffOfferSchema.shape.status),
    },
  });

  registerStaffCrud(offerResource, {
    creationSchema: offerInputSchema,
    updateSchema: offerInputSchema,
    isDeletable: true,
    getValues: body => ({
      ...body,
      startsAt: new Date(body.startsAt),
      endsAt: new Date(body.endsAt),
    }),
  });

  registerStaffResource(app, context, {
    name: 'offer-participants',
    table: offerParticipations,
    itemSchema: offerParticipantSchema,
    fields: {
      contractNumber: contracts.number,
      holderName: contracts.holderName,
      address: contracts.address,
    },
    joins: [[contracts, eq(contracts.id, offerParticipations.contractId)]],
    orderBy: [offerParticipations.joinedAt],
    isDescending: true,
    filters: {
      offerId: filterByIndexPrefix(offerParticipations.offerId, idSchema),
    },
  });
}
