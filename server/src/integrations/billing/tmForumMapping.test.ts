import { describe, expect, test } from 'vitest';
import { mapAccount } from './tmForumAccounts';
import { tmForumConfigSchema } from './tmForumConfig';
import { mapBillSchedule, mapCharge, mapTransfer } from './tmForumLedger';
import { mapProduct } from './tmForumProducts';
import { InvalidRowError } from './tmForumRows';

const DATE = '2026-03-01T00:00:00Z';
const EXPIRED_PERIOD = { endDateTime: '2020-01-01T00:00:00Z' };

function createContext(environment = {}) {
  const config = tmForumConfigSchema.parse({
    BILLING_URL: 'https://billing.example',
    BILLING_CREDENTIAL: 'key',
    ...environment,
  });
  return { config, defaultCountry: 'RU', currency: 'RUB' };
}

const context = createContext();

test.each([
  ['BILLING_URL', 'https://user:password@billing.example'],
  ['BILLING_CREDENTIAL', ''],
  ['BILLING_PAGE_SIZE', '0'],
  ['BILLING_PRODUCT_KINDS', 'voip=phone'],
  ['BILLING_PAYMENT_API_PATH', 'payment/'],
  ['BILLING_DEDUPLICATES_CREDITS', 'maybe'],
])('the configuration refuses %s=%s', (name, value) => {
  expect(() => createContext({ [name]: value })).toThrow(name);
});

describe('mapAccount', () => {
  const createBalance = (value, fields = {}) => ({
    balanceType: 'ReceivableBalance',
    amount: { value },
    ...fields,
  });
  const createMedium = (phoneNumber, fields = {}) => ({
    characteristic: { phoneNumber },
    ...fields,
  });
  const row = { id: 'a', name: '1', accountBalance: [createBalance(19.99)] };

  test('follows the configured sign, field and states', () => {
    const customContext = createContext({
      BILLING_BALANCE_SIGN: 'debt_negative',
      BILLING_CONTRACT_NUMBER_FIELD: 'id',
      BILLING_CLOSED_STATES: 'Ended, Archived',
    });
    expect(
      mapAccount({ ...row, state: 'archived' }, customContext),
    ).toMatchObject({
      balanceMinorUnits: 19_99,
      contractNumber: 'A',
      isClosed: true,
    });
  });

  test('selects the current balance of the configured type', () => {
    const accountBalance = [
      createBalance(1, { balanceType: 'depositBalance' }),
      createBalance(2, { validFor: EXPIRED_PERIOD }),
      createBalance(3),
    ];
    expect(
      mapAccount({ ...row, accountBalance }, context).balanceMinorUnits,
    ).toBe(-3_00);
  });

  test.each([
    [[]],
    [[createBalance(null)]],
    [[createBalance('')]],
    [[createBalance(1e300)]],
    [[createBalance(1), createBalance(2)]],
    [[createBalance(1, { amount: { value: 1, unit: 'USD' } })]],
  ])('refuses accountBalance=%j', accountBalance => {
    expect(() => mapAccount({ ...row, accountBalance }, context)).toThrow(
      InvalidRowError,
    );
  });

  test("uses the primary contact's current, preferred and valid phone", () => {
    const contact = [
      {
        contactType: 'secondary',
        contactMedium: [createMedium('+79000000001', { preferred: true })],
      },
      {
        contactType: 'Primary',
        contactName: 'Anna',
        contactMedium: [
          createMedium('+79000000002'),
          createMedium('+79000000003', {
            preferred: true,
            validFor: EXPIRED_PERIOD,
          }),
          createMedium('123', { preferred: true }),
          createMedium('8 (900) 000-00-04', { preferred: true }),
          {
            characteristic: {
              city: 'Kazan',
              street1: 'Lesnaya 5',
              street2: 'flat 12',
            },
          },
        ],
      },
    ];
    expect(mapAccount({ ...row, contact }, context)).toMatchObject({
      phone: '+79000000004',
      holderName: 'Anna',
      address: 'Kazan, Lesnaya 5, flat 12',
    });
  });
});

describe('mapProduct', () => {
  const createPrice = (
    value,
    recurringChargePeriod,
    priceType = 'recurring',
  ) => ({
    priceType,
    recurringChargePeriod,
    price: { taxIncludedAmount: { value } },
  });
  const row = {
    id: 'p',
    name: 'Fibre',
    status: 'active',
    billingAccount: { id: 'a' },
    productSpecification: { id: 'internet' },
    productPrice: [createPrice(500, 'month')],
  };

  test.each([
    [{ status: 'aborted ', productPrice: undefined }, { status: 'terminated' }],
    [{ status: 'pendingTerminate' }, { status: 'active' }],
    [
      {
        productPrice: [createPrice(1200, 'Yearly'), createPrice(30, 'quarter')],
      },
      { monthlyPriceMinorUnits: 110_00 },
    ],
    [
      {
        productPrice: [
          createPrice(12, 'day'),
          createPrice(999, null, 'oneTime'),
        ],
      },
      { monthlyPriceMinorUnits: 365_00 },
    ],
  ])('maps %j', (fields, expectedProduct) => {
    expect(mapProduct({ ...row, ...fields }, context)).toMatchObject(
      expectedProduct,
    );
  });

  test.each([
    { status: 'unknown' },
    { billingAccount: undefined },
    { productPrice: [] },
    { productPrice: [createPrice(1, 'fortnight')] },
    { productPrice: [createPrice(undefined, 'month')] },
    { productPrice: [createPrice(500, 'month', 'subscription')] },
  ])('refuses %j', fields => {
    expect(() => mapProduct({ ...row, ...fields }, context)).toThrow(
      InvalidRowError,
    );
  });

  test('omits hidden products and those without a configured kind', () => {
    const customContext = createContext({
      BILLING_PRODUCT_KINDS: 'PO-7 = cctv',
    });
    expect(
      mapProduct({ ...row, productOffering: { id: 'PO-7' } }, customContext)
        .kind,
    ).toBe('cctv');
    expect(mapProduct(row, customContext)).toBeNull();
    expect(
      mapProduct({ ...row, isCustomerVisible: false }, context),
    ).toBeNull();
  });
});

describe('mapCharge', () => {
  const row = { id: 'c', billingAccount: { id: 'a' }, date: DATE };

  test.each([
    [
      {
        taxExcludedAmount: { value: 100 },
        appliedTax: [{ taxAmount: { value: 20 } }],
      },
      120_00,
    ],
    [{ type: 'rebate', taxIncludedAmount: { value: 5 } }, -5_00],
    [{ type: 'appliedBillingCredit', taxIncludedAmount: { value: -5 } }, -5_00],
  ])('maps %j to %i', (fields, expectedAmount) => {
    expect(mapCharge({ ...row, ...fields }, context).amountMinorUnits).toBe(
      expectedAmount,
    );
  });

  test.each([
    {},
    { taxExcludedAmount: { value: 100 } },
    { taxExcludedAmount: { value: 100 }, appliedTax: [{ taxRate: 20 }] },
    { taxIncludedAmount: { value: 1 }, date: '2026-03-01T00:00:00' },
  ])('refuses %j', fields => {
    expect(() => mapCharge({ ...row, ...fields }, context)).toThrow(
      InvalidRowError,
    );
  });
});

describe('mapTransfer', () => {
  const mapPayment = fields =>
    mapTransfer(
      'payment',
      { id: 't', account: { id: 'a' }, statusDate: DATE, ...fields },
      context,
    );

  test.each(['failed', 'Cancelled', 'pending'])('omits status=%s', status => {
    expect(mapPayment({ status, totalAmount: { value: 1 } })).toBeNull();
  });

  test('adds the tax to a net amount', () => {
    expect(
      mapPayment({ amount: { value: 0.1 }, taxAmount: { value: 0.2 } })
        .amountMinorUnits,
    ).toBe(-30);
  });

  test.each([{ amount: { value: 1 } }, { totalAmount: { value: -1 } }])(
    'refuses %j',
    fields => {
      expect(() => mapPayment(fields)).toThrow(InvalidRowError);
    },
  );
});

test('mapBillSchedule omits an earlier bill and one without a next date', () => {
  const row = { billingAccount: { id: 'a' }, billDate: '2026-02-01T00:00:00Z' };
  expect(mapBillSchedule(row)).toBeNull();
  expect(
    mapBillSchedule({ ...row, nextBillDate: DATE }, new Date(DATE)),
  ).toBeNull();
});
