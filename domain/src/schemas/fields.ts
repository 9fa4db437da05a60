import { z } from 'zod';
import { checkAmountRange, parseAmount } from '../input/amount';
import {
  parseContractNumber,
  parseNewPassword,
  parseSmsCode,
} from '../input/credentials';
import {
  MAX_FIELD_LENGTH,
  type ParseResult,
  parseText,
  type TextRules,
} from '../input/text';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE } from '../limits';
import { type AmountRange, toDecimalAmount, toMinorUnits } from '../money';

/** Wraps a parser of typed text. The issue's message is the InputErrorCode. */
export function createParsedField<Value>(
  parseInput: (text: string) => ParseResult<Value>,
  maxRawLength: number = MAX_FIELD_LENGTH,
): z.ZodType<Value, string> {
  return z
    .string()
    .max(maxRawLength, 'too_long')
    .transform((text, context) => {
      const result = parseInput(text);
      if (result.ok) {
        return result.value;
      }
      context.addIssue(result.error);
      return z.NEVER;
    });
}

/** A name or a message that a person types. */
export function createTextField(rules: TextRules): z.ZodType<string, string> {
  // A code point is up to two UTF-16 units, and trimming can shorten the text.
  return createParsedField(
    text => parseText(text, rules),
    2 * rules.maxLength + MAX_FIELD_LENGTH,
  );
}

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime();
export const monthSchema = z
  .string()
  .regex(/^\d{4}-(?:0[1-9]|1[0-2])$/, { abort: true });
export const contractNumberSchema = createParsedField(parseContractNumber);
export const smsCodeSchema = createParsedField(parseSmsCode);
export const newPasswordSchema = createParsedField(parseNewPassword);
export const requiredTextSchema = z
  .string()
  .min(1, 'required')
  .max(MAX_FIELD_LENGTH, 'too_long');

/**
 * A decimal number on the wire and integer minor units in code: parsing
 * converts 350.5 to 35050, and encoding converts it back.
 */
export const amountSchema = z.codec(
  z
    .number()
    .refine(
      amount => toDecimalAmount(toMinorUnits(amount)) === amount,
      'amount_too_precise',
    ),
  z.int(),
  { decode: toMinorUnits, encode: toDecimalAmount },
);

export function createBoundedAmountSchema(
  range: AmountRange,
): z.ZodType<number, number> {
  return amountSchema.superRefine((amountMinorUnits, context) => {
    const result = checkAmountRange(amountMinorUnits, range);
    if (!result.ok) {
      context.addIssue(result.error);
    }
  });
}

/** A form field that parses a typed amount into minor units. */
export function createAmountField(
  currency: string,
  range: AmountRange,
): z.ZodType<number, string> {
  return createParsedField(text => parseAmount(text, currency, range));
}

/** `contractId` defaults to the user's first contract. */
export const contractScopeSchema = z.object({
  contractId: idSchema.optional(),
});

export const idParamsSchema = z.object({ id: idSchema });

export const pageQuerySchema = z.object({
  cursor: z.string().max(MAX_FIELD_LENGTH).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item, WireItem>(
  itemSchema: z.ZodType<Item, WireItem>,
): z.ZodType<Page<Item>, Page<WireItem>> {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export type ContractScope = z.output<typeof contractScopeSchema>;
export type PageQuery = z.output<typeof pageQuerySchema>;
