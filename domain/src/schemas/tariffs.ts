import { z } from 'zod';
import { PAYMENT_AMOUNT_RANGE } from '../limits';
import type { AmountRange } from '../money';
import {
  amountSchema,
  createBoundedAmountSchema,
  createPageSchema,
  createTextField,
  idSchema,
} from './fields';
import { SERVICE_KINDS } from './services';

export const MAX_TARIFF_ATTRIBUTE_COUNT = 3;
export const TARIFF_PRICE_RANGE: AmountRange = {
  minimum: 0,
  maximum: PAYMENT_AMOUNT_RANGE.maximum,
};

export const tariffSchema = z.object({
  id: idSchema,
  kind: z.enum(SERVICE_KINDS),
  /** Equals `tariffName` of the services that billing has on this tariff. */
  name: z.string(),
  description: z.string(),
  monthlyPrice: amountSchema,
  /** As in `{label: "Speed", value: "300 Mbps"}`. */
  attributes: z.array(z.object({ label: z.string(), value: z.string() })),
  isPublished: z.boolean(),
});

export const tariffPageSchema = createPageSchema(tariffSchema);

const attributeTextSchema = createTextField({ minLength: 1, maxLength: 24 });

export const tariffInputSchema = z.object({
  kind: z.enum(SERVICE_KINDS),
  name: createTextField({ minLength: 1, maxLength: 80 }),
  description: createTextField({ minLength: 0, maxLength: 300 }).default(''),
  monthlyPrice: createBoundedAmountSchema(TARIFF_PRICE_RANGE),
  attributes: z
    .array(z.object({ label: attributeTextSchema, value: attributeTextSchema }))
    .max(MAX_TARIFF_ATTRIBUTE_COUNT, 'too_long')
    .default([]),
  isPublished: z.boolean().default(true),
});

export type Tariff = z.output<typeof tariffSchema>;
