import {
  CONSUMPTION_MONTH_COUNT,
  type Meter,
  type MeterHistory,
} from '@domivo/domain';
import { and, desc, eq, gte, or, sql } from 'drizzle-orm';
import type { Config } from '../../config';
import type { Database } from '../../database/connection';
import { requireFound } from '../../http/problems';
import { selectContractTimeZone } from '../contracts/queries';
import { members, requireMembership } from '../memberships/members';
import { memberships } from '../memberships/tables';
import { serializeReading } from './readings';
import { meterReadings, meters } from './tables';

export interface MeterQueries {
  listMeters(contractId: string): Promise<Meter[]>;
  getMeterHistory(contractId: string, meterId: string): Promise<MeterHistory>;
}

export function prepareMeterQueries(
  database: Database,
  config: Config,
): MeterQueries {
  const contractParameter = sql.placeholder('contractId');
  const lastReadings = database
    .select()
    .from(meterReadings)
    .where(eq(meterReadings.meterId, meters.id))
    .orderBy(desc(meterReadings.id))
    .limit(1)
    .as('last_readings');
  const metersQuery = database
    .select({
      meter: { id: meters.id, kind: meters.kind, serial: meters.serial },
      reading: {
        id: lastReadings.id,
        contractId: lastReadings.contractId,
        value: lastReadings.value,
        previousValue: lastReadings.previousValue,
        takenAt: lastReadings.takenAt,
      },
    })
    .from(members)
    .leftJoin(meters, and(eq(meters.flatId, members.flatId), meters.isActive))
    .leftJoinLateral(lastReadings, sql`true`)
    .where(eq(members.contractId, contractParameter))
    .orderBy(meters.kind, meters.serial)
    .prepare('select_meters');

  const zoneName = selectContractTimeZone(config, contractParameter);
  const monthStart = sql`(select date_trunc('month', now() at time zone ${zoneName})) - make_interval(months => month_offset)`;
  // It saves the conversion of older readings to the contract's time zone.
  const isRecentReading = sql`${meterReadings.takenAt} > (select now() - make_interval(months => ${CONSUMPTION_MONTH_COUNT + 1}))`;
  // Without this, a new resident would see when the previous one was away.
  const isOwnReading = or(
    eq(meterReadings.contractId, contractParameter),
    gte(
      meterReadings.takenAt,
      database
        .select({ createdAt: memberships.createdAt })
        .from(memberships)
        .where(eq(memberships.contractId, contractParameter)),
    ),
  );
  const monthTotals = database
    .select({
      start:
        sql`date_trunc('month', ${meterReadings.takenAt} at time zone ${zoneName})`.as(
          'month_start',
        ),
      consumption:
        sql`sum(${meterReadings.value} - ${meterReadings.previousValue})`
          .mapWith(Number)
          .as('consumption'),
      lastValue: sql`max(${meterReadings.value})`
        .mapWith(Number)
        .as('last_value'),
    })
    .from(meterReadings)
    .where(
      and(
        eq(meterReadings.meterId, sql.placeholder('meterId')),
        isRecentReading,
        isOwnReading,
      ),
    )
    .groupBy(({ start }) => start)
    .as('month_totals');
  // With a parameter, the reusable plan would expect 1,000 months.
  const monthOffsets =
    sql`generate_series(0, ${CONSUMPTION_MONTH_COUNT - 1}) as month_offset`.inlineParams();
  const monthsQuery = database
    .select({
      month: sql<string>`to_char(${monthStart}, 'YYYY-MM')`,
      consumption: monthTotals.consumption,
      lastValue: monthTotals.lastValue,
    })
    .from(monthOffsets)
    .leftJoin(monthTotals, eq(monthTotals.start, monthStart))
    .orderBy(sql`month_offset desc`)
    .prepare('select_meter_months');

  async function listMeters(contractId: string): Promise<Meter[]> {
    const rows = await metersQuery.execute({ contractId });
    requireMembership(rows[0], contractId);
    return rows.flatMap(({ meter, reading }) => {
      if (!meter || !reading) {
        return [];
      }
      const isOwn = reading.contractId === contractId;
      const previousValue = isOwn ? reading.previousValue : null;
      return {
        ...meter,
        lastReading: serializeReading({ ...reading, previousValue }),
        isLastReadingCorrectable: isOwn,
      };
    });
  }

  return {
    listMeters,
    async getMeterHistory(contractId, meterId) {
      const meter = (await listMeters(contractId)).find(
        ({ id }) => id === meterId.toLowerCase(),
      );
      return {
        ...requireFound(meter, 'meter', meterId),
        months: await monthsQuery.execute({ contractId, meterId }),
      };
    },
  };
}
