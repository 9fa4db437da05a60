import { and, eq, isNull, sql } from 'drizzle-orm';
import { NOW } from '../../database/columns';
import { runTransaction } from '../../database/connection';
import {
  defineSqlStatement,
  type Placeholders,
} from '../../database/statements';
import type { ServerContext } from '../../ServerContext';
import { notifyAudience } from '../notifications/broadcasts';
import { IS_RUNNING } from './queries';
import { offerParticipations, offers } from './tables';

/** Has no effect unless the offer is running and the contract has not joined. */
export const insertParticipation = defineSqlStatement(
  ({
    contractId,
    offerId,
  }: Placeholders<{ contractId: string; offerId: string }>) => sql`
    with inserted as (
      insert into ${offerParticipations} (offer_id, contract_id)
      select ${offers.id}, ${contractId} from ${offers}
      where ${and(eq(offers.id, offerId), IS_RUNNING)}
      for no key update
      on conflict do nothing
      returning offer_id
    )
    update ${offers} set participant_count = participant_count + 1
    where ${offers.id} = (select offer_id from inserted)`,
);

/** Notifies subscribers of each started offer that asks for it, once. */
export function announceOffers({ database }: ServerContext): Promise<void> {
  return runTransaction(database, async transaction => {
    const dueOffers = await transaction
      .update(offers)
      .set({ announcedAt: NOW })
      .where(and(offers.shouldNotify, isNull(offers.announcedAt), IS_RUNNING))
      .returning();
    for (const { id, title } of dueOffers) {
      await notifyAudience(
        transaction,
        { permission: 'offers' },
        {
          kind: 'offer',
          refType: 'offer',
          refId: id,
          title: { en: title, ru: title },
        },
      );
    }
  });
}
