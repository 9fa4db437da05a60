// Resolves the addresses and identifiers in a file to stored records.
import type { ImportColumn } from '@domivo/domain';
import { and, not, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../../database/connection';
import { buildings, complexes, entrances, flats } from '../addresses/tables';
import { contracts } from '../contracts/tables';
import { refuseCell } from './ImportDefinition';
import { NameIndex } from './NameIndex';

export type Complex = Pick<typeof complexes.$inferSelect, 'id' | 'name'>;
export type Building = typeof buildings.$inferSelect;
export type Entrance = typeof entrances.$inferSelect;
export type Flat = Omit<typeof flats.$inferSelect, 'leadingNumber'>;

type OpenContract = Pick<
  typeof contracts.$inferSelect,
  'id' | 'number' | 'flatId'
>;

interface BuildingRow {
  complexName: string;
  buildingAddress: string;
}

interface FlatRow extends BuildingRow {
  flatNumber: string;
}

export interface AddressIndex {
  complexes: NameIndex<Complex>;
  buildings: NameIndex<Building>;
  entrances: NameIndex<Entrance>;
  getBuilding(row: BuildingRow): Building;
  /** Reads those of the rows' flats that exist. */
  loadFlats(rows: FlatRow[]): Promise<Flat[]>;
}

/** The parent id of a complex in a NameIndex. */
export const ROOT_ID = '';

const MAX_LOST_ZERO_COUNT = 9;

/** Unlike inArray, passes `values` as one parameter. */
export function matchAny(column: PgColumn, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function indexFlats(items: Flat[]): NameIndex<Flat> {
  return new NameIndex('flatNumber', items, flat => [
    flat.buildingId,
    flat.number,
  ]);
}

/** Holds the whole register except its flats, which are read for each batch. */
export async function loadAddressIndex(
  transaction: Transaction,
): Promise<AddressIndex> {
  const index: AddressIndex = {
    complexes: new NameIndex<Complex>(
      'complexName',
      await transaction.select().from(complexes),
      complex => [ROOT_ID, complex.name],
    ),
    buildings: new NameIndex(
      'buildingAddress',
      await transaction.select().from(buildings),
      building => [building.complexId, building.address],
    ),
    entrances: new NameIndex(
      'entranceName',
      await transaction.select().from(entrances),
      entrance => [entrance.buildingId, entrance.name],
    ),
    getBuilding: ({ complexName, buildingAddress }) =>
      index.buildings.getItem(
        index.complexes.getItem(ROOT_ID, complexName).id,
        buildingAddress,
      ),
    loadFlats(rows) {
      const keys = rows.flatMap(row => {
        try {
          return { id: index.getBuilding(row).id, number: row.flatNumber };
        } catch {
          // The row's plan reports or creates the missing building.
          return [];
        }
      });
      return transaction
        .select()
        .from(flats)
        .where(
          sql`(${flats.buildingId}, ${flats.number}) in (
          select * from json_to_recordset(${JSON.stringify(keys)}) as key(id uuid, number text)
        )`,
        );
    },
  };
  return index;
}

/** Returns what `identifier` can have been before a spreadsheet read it as a number. */
function listPaddedForms(identifier: string): string[] {
  return /^[1-9]\d*$/.test(identifier)
    ? Array.from(
        { length: MAX_LOST_ZERO_COUNT },
        (_, index) => '0'.repeat(index + 1) + identifier,
      )
    : [];
}

/**
 * Reads records by an identifier whose leading zeros are significant. The
 * returned function refuses one that is stored only with leading zeros.
 */
export async function loadByIdentifier<Item>(
  column: ImportColumn,
  identifiers: string[],
  selectItems: (identifiers: string[]) => Promise<Item[]>,
  getIdentifier: (item: Item) => string,
): Promise<(identifier: string) => Item | undefined> {
  const itemsByIdentifier = new Map<string, Item[]>();
  async function loadItems(values: string[]): Promise<void> {
    for (const item of await selectItems(values)) {
      const key = getIdentifier(item);
      itemsByIdentifier.set(key, [...(itemsByIdentifier.get(key) ?? []), item]);
    }
  }
  const isMissing = (value: string): boolean => !itemsByIdentifier.has(value);
  await loadItems(identifiers);
  await loadItems(
    identifiers.filter(isMissing).flatMap(listPaddedForms).filter(isMissing),
  );

  return identifier => {
    const items = itemsByIdentifier.get(identifier) ?? [];
    if (items.length > 1) {
      refuseCell('match_ambiguous', column);
    }
    if (items.length === 0 && !listPaddedForms(identifier).every(isMissing)) {
      refuseCell('leading_zeros_lost', column);
    }
    return items[0];
  };
}

export async function loadOpenContracts(
  transaction: Transaction,
  rows: { contractNumber?: string }[],
): Promise<(contractNumber: string) => OpenContract> {
  const findContract = await loadByIdentifier<OpenContract>(
    'contractNumber',
    rows.flatMap(row => row.contractNumber ?? []),
    numbers =>
      transaction
        .select({
          id: contracts.id,
          number: contracts.number,
          flatId: contracts.flatId,
        })
        .from(contracts)
        .where(
          and(matchAny(contracts.number, numbers), not(contracts.isClosed)),
        ),
    contract => contract.number,
  );
  return contractNumber =>
    findContract(contractNumber) ??
    refuseCell('contract_not_found', 'contractNumber');
}
