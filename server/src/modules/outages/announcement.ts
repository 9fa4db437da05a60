import type {
  Language,
  LocalizedText,
  OutageStatus,
  ServiceKind,
} from '@domivo/domain';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, runTransaction } from '../../database/connection';
import { SERVICE_NAMES } from '../../formatting';
import { defineJob } from '../../jobs/definitions';
import type { ServerContext } from '../../ServerContext';
import { flats } from '../addresses/tables';
import { publishContractUpdates } from '../contracts/links';
import { contractLinks, contracts } from '../contracts/tables';
import { notifyUsers } from '../notifications/service';
import { AFFECTED_KINDS, OUTAGE_STATUS } from './queries';
import { outageBuildings, outages } from './tables';

interface OutageBuilding {
  outageId: string;
  buildingId: string;
}

export const announceOutageJob = defineJob<OutageBuilding>('announce_outage', {
  priority: 'bulk',
});

function getOutageTitle(
  status: OutageStatus,
  serviceKinds: ServiceKind[],
): LocalizedText {
  const listNames = (language: Language): string =>
    serviceKinds.map(kind => SERVICE_NAMES[kind][language]).join(', ');
  return status === 'active'
    ? {
        en: `Outage in your building: ${listNames('en')}`,
        ru: `Перебои в вашем доме: ${listNames('ru')}`,
      }
    : {
        en: `The outage is over: ${listNames('en')}`,
        ru: `Работа восстановлена: ${listNames('ru')}`,
      };
}

/**
 * Notifies one building's affected users once per status. After another change
 * of the outage, it only makes their open apps read Home again.
 */
export function announceOutage(
  { database }: ServerContext,
  { outageId, buildingId }: OutageBuilding,
): Promise<void> {
  return runTransaction(database, async transaction => {
    const isTarget = and(
      eq(outageBuildings.outageId, outageId),
      eq(outageBuildings.buildingId, buildingId),
    );
    const [target] = await transaction
      .select()
      .from(outageBuildings)
      .where(isTarget)
      .for('no key update');
    if (!target) {
      return;
    }
    const { status, serviceKinds } = getOnlyRow(
      await transaction
        .select({ status: OUTAGE_STATUS, serviceKinds: outages.serviceKinds })
        .from(outages)
        .where(eq(outages.id, outageId)),
    );
    const recipients = await transaction
      .select({ userId: contractLinks.userId, contractId: contracts.id })
      .from(flats)
      .innerJoin(contracts, eq(contracts.flatId, flats.id))
      .innerJoin(contractLinks, eq(contractLinks.contractId, contracts.id))
      .innerJoin(outages, eq(outages.id, outageId))
      .where(
        and(eq(flats.buildingId, buildingId), sql`${AFFECTED_KINDS} <> '{}'`),
      );
    if (status === target.notifiedStatus) {
      await publishContractUpdates(transaction, recipients);
      return;
    }
    await notifyUsers(transaction, recipients, {
      kind: 'important',
      refType: 'outage',
      refId: outageId,
      title: getOutageTitle(status, serviceKinds),
    });
    await transaction
      .update(outageBuildings)
      .set({ notifiedStatus: status })
      .where(isTarget);
  });
}
