import {
  type Language,
  METER_VALUE_SCALE,
  type MeterKind,
} from '@domivo/domain';
import { and, eq, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { CsvRow } from '../../http/csv';
import type { ServerContext } from '../../ServerContext';
import { selectBuildingTimeZone } from '../addresses/queries';
import { buildings, complexes, flats } from '../addresses/tables';
import { FLAT_ORDER } from '../memberships/flatAddress';
import { meterReadings, meters } from './tables';

const HEADER_ROWS: Record<Language, CsvRow> = {
  en: [
    'Complex',
    'Building',
    'Flat',
    'Meter',
    'Unit',
    'Serial number',
    'Previous reading',
    'Reading',
    'Consumption',
    'Submitted',
    'Corrected',
  ],
  ru: [
    'ЖК',
    'Дом',
    'Квартира',
    'Счётчик',
    'Единица',
    'Заводской номер',
    'Прошлое показание',
    'Показание',
    'Расход',
    'Передано',
    'Исправлено',
  ],
};

export const KIND_CELLS: Record<MeterKind, Record<Language, CsvRow>> = {
  cold_water: { en: ['Cold water', 'm³'], ru: ['Холодная вода', 'м³'] },
  hot_water: { en: ['Hot water', 'm³'], ru: ['Горячая вода', 'м³'] },
  electricity: { en: ['Electricity', 'kWh'], ru: ['Электричество', 'кВт·ч'] },
  gas: { en: ['Gas', 'm³'], ru: ['Газ', 'м³'] },
  heating: { en: ['Heating', 'Gcal'], ru: ['Отопление', 'Гкал'] },
};

/** Without the sign, a spreadsheet reads 12/1 as a date and 00471 as 471. */
function formatIdentifier(identifier: string): string {
  return /^\d/.test(identifier) ? `№ ${identifier}` : identifier;
}

function toUnits(thousandths: number | null): number | null {
  return thousandths === null ? null : thousandths / METER_VALUE_SCALE;
}

/**
 * Yields the readings that were submitted or corrected in `month`, by each
 * building's own clock. Only one building's rows are in memory at a time.
 */
export async function* listReadingRows(
  { database, config }: ServerContext,
  isBuildingIncluded: SQL | undefined,
  month: string,
  language: Language,
): AsyncGenerator<CsvRow> {
  const includedBuildings = await database
    .select({
      id: buildings.id,
      address: buildings.address,
      complexName: complexes.name,
      timeZone: selectBuildingTimeZone(config),
    })
    .from(buildings)
    .innerJoin(complexes, eq(complexes.id, buildings.complexId))
    .where(isBuildingIncluded)
    .orderBy(complexes.name, buildings.address);

  yield HEADER_ROWS[language];
  for (const building of includedBuildings) {
    const formatTime = (instant: SQLWrapper): SQL<string | null> =>
      sql`to_char(${instant} at time zone ${building.timeZone}, 'YYYY-MM-DD HH24:MI')`;
    const takenAt = formatTime(meterReadings.takenAt);
    const correctedAt = formatTime(meterReadings.correctedAt);
    const readings = await database
      .select({
        flat: flats.number,
        kind: meters.kind,
        serial: meters.serial,
        previousValue: meterReadings.previousValue,
        value: meterReadings.value,
        takenAt,
        correctedAt,
      })
      .from(flats)
      .innerJoin(meters, eq(meters.flatId, flats.id))
      .innerJoin(meterReadings, eq(meterReadings.meterId, meters.id))
      .where(
        and(
          eq(flats.buildingId, building.id),
          or(
            sql`starts_with(${takenAt}, ${month})`,
            sql`starts_with(${correctedAt}, ${month})`,
          ),
        ),
      )
      .orderBy(...FLAT_ORDER, meters.kind, meters.serial, meterReadings.id);
    for (const { value, previousValue, ...reading } of readings) {
      yield [
        building.complexName,
        building.address,
        formatIdentifier(reading.flat),
        ...KIND_CELLS[reading.kind][language],
        formatIdentifier(reading.serial),
        toUnits(previousValue),
        toUnits(value),
        toUnits(previousValue === null ? null : value - previousValue),
        reading.takenAt,
        reading.correctedAt,
      ];
    }
  }
}
