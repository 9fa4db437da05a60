import { toMinorUnits } from '@domivo/domain';
import type { CountryCode } from '@domivo/domain/phone';
import { z } from 'zod';
import { formatIssuePaths } from '../httpClient';
import { IntegrationError } from '../IntegrationError';
import type { TmForumConfig } from './tmForumConfig';

export interface MappingContext {
  config: TmForumConfig;
  defaultCountry: CountryCode;
  /** ISO 4217 code of the operator's only currency. */
  currency: string;
}

/**
 * Returns null for a row that the product does not use, and throws an
 * InvalidRowError for one that lacks a required value.
 */
export type RowMapper<Item> = (
  row: unknown,
  context: MappingContext,
) => Item | null;

export class InvalidRowError extends IntegrationError {
  constructor(fieldNames: string) {
    super(`Billing row has no valid value for ${fieldNames}`);
  }
}

export function parseRow<Row>(row: unknown, schema: z.ZodType<Row>): Row {
  const result = schema.safeParse(row);
  if (!result.success) {
    throw new InvalidRowError(formatIssuePaths(result.error));
  }
  return result.data;
}

export function requireField<Value>(
  fieldName: string,
  value: Value | null | undefined,
): Value {
  if (value === null || value === undefined) {
    throw new InvalidRowError(fieldName);
  }
  return value;
}

export const entitySchema = z.object({ id: z.string().min(1) });

/** A time without a UTC offset is invalid, because its zone is unknown. */
export const dateTimeSchema = z.iso
  .datetime({ offset: true })
  .transform(text => new Date(text));

export const optionalTextSchema = z.string().trim().nullish();

export const moneySchema = z
  .object({ value: z.number().nullish(), unit: optionalTextSchema })
  .nullish();

export type Money = z.output<typeof moneySchema>;

/** Returns the sum in minor units. An amount with no unit is in `currency`. */
export function sumMoney(
  fieldName: string,
  amounts: Money[],
  currency: string,
): number {
  let decimalTotal = 0;
  for (const amount of amounts) {
    if (amount?.unit && amount.unit.toUpperCase() !== currency) {
      throw new InvalidRowError(`${fieldName}.unit`);
    }
    decimalTotal += requireField(`${fieldName}.value`, amount?.value);
  }
  const totalMinorUnits = toMinorUnits(decimalTotal);
  if (!Number.isSafeInteger(totalMinorUnits)) {
    throw new InvalidRowError(`${fieldName}.value`);
  }
  return totalMinorUnits;
}

/** Unlike the unary operator, it never returns -0. */
export function negateAmount(amountMinorUnits: number): number {
  return 0 - amountMinorUnits;
}
