import { z } from 'zod';
import type { BillingProduct } from './BillingGateway';
import { keywordSchema } from './tmForumConfig';
import {
  entitySchema,
  InvalidRowError,
  type MappingContext,
  moneySchema,
  optionalTextSchema,
  parseRow,
  requireField,
  sumMoney,
} from './tmForumRows';

const PRODUCT_STATUSES = new Map<string, BillingProduct['status']>([
  ['created', 'pending'],
  ['pendingactive', 'pending'],
  ['active', 'active'],
  ['pendingterminate', 'active'],
  ['suspended', 'suspended'],
  ['cancelled', 'terminated'],
  ['terminated', 'terminated'],
  ['aborted', 'terminated'],
]);

const PERIODS_PER_YEAR = new Map([
  ['day', 365],
  ['daily', 365],
  ['week', 52],
  ['weekly', 52],
  ['month', 12],
  ['monthly', 12],
  ['quarter', 4],
  ['quarterly', 4],
  ['year', 1],
  ['yearly', 1],
  ['annual', 1],
]);

const MONTHS_PER_YEAR = 12;

const catalogReferenceSchema = entitySchema
  .extend({ name: optionalTextSchema })
  .nullish();

const productSchema = entitySchema.extend({
  name: optionalTextSchema,
  status: keywordSchema.nullish(),
  isCustomerVisible: z.boolean().nullish(),
  billingAccount: entitySchema.nullish(),
  productOffering: catalogReferenceSchema,
  productSpecification: catalogReferenceSchema,
});

const priceSchema = z.object({
  priceType: keywordSchema,
  recurringChargePeriod: keywordSchema.nullish(),
  price: z.object({ taxIncludedAmount: moneySchema }),
});

const pricedProductSchema = z.object({
  productPrice: z.array(priceSchema),
});

function getMonthlyPrice(row: unknown, currency: string): number {
  const recurringPrices = parseRow(
    row,
    pricedProductSchema,
  ).productPrice.filter(({ priceType }) => priceType.startsWith('recurring'));
  if (recurringPrices.length === 0) {
    throw new InvalidRowError('productPrice with priceType=recurring');
  }
  let yearlyMinorUnits = 0;
  for (const { price, recurringChargePeriod } of recurringPrices) {
    const periodCount = requireField(
      'recurringChargePeriod',
      PERIODS_PER_YEAR.get(recurringChargePeriod ?? ''),
    );
    yearlyMinorUnits +=
      periodCount *
      sumMoney('price.taxIncludedAmount', [price.taxIncludedAmount], currency);
  }
  return Math.round(yearlyMinorUnits / MONTHS_PER_YEAR);
}

/** Maps a TMF637 product; null when it is hidden or has no configured kind. */
export function mapProduct(
  row: unknown,
  { config, currency }: MappingContext,
): BillingProduct | null {
  const product = parseRow(row, productSchema);
  const { productOffering, productSpecification } = product;
  const kind =
    config.BILLING_PRODUCT_KINDS.get(productOffering?.id ?? '') ??
    config.BILLING_PRODUCT_KINDS.get(productSpecification?.id ?? '');
  if (!kind || product.isCustomerVisible === false) {
    return null;
  }
  const status = requireField(
    'status',
    PRODUCT_STATUSES.get(product.status ?? ''),
  );
  return {
    productId: product.id,
    accountId: requireField('billingAccount', product.billingAccount).id,
    kind,
    tariffName: requireField(
      'name',
      productOffering?.name || product.name || productSpecification?.name,
    ),
    // A terminated product costs nothing, and billing can omit its prices.
    monthlyPriceMinorUnits:
      status === 'terminated' ? 0 : getMonthlyPrice(row, currency),
    status,
  };
}
