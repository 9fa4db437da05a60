import { parseAmount, PAYMENT_AMOUNT_RANGE } from '@domivo/domain';
import { createFormatter } from './formatter';

// jest.config.js puts the device in America/New_York.
function createTestFormatter(overrides = {}) {
  return createFormatter({
    language: 'en',
    currency: 'RUB',
    timeZone: 'Europe/Moscow',
    utcOffsetMinutes: 180,
    getServerTime: () => Date.parse('2025-03-04T21:30:00Z'),
    ...overrides,
  });
}

const normalizeSpaces = (text: string) => text.replace(/\s/g, ' ');

afterEach(() => jest.restoreAllMocks());

it.each([
  ['en', -0, {}, '0.00 ₽'],
  ['en', -0, { hasPlusSign: true }, '0.00 ₽'],
  ['en', 35000, { hasPlusSign: true }, '+350.00 ₽'],
  ['en', -1, {}, '−0.01 ₽'],
  ['en', -123456, { currency: 'USD' }, '−$1,234.56'],
  ['en', 100_000_00, { isCompact: true }, '100,000 ₽'],
  ['en', 1050, { isCompact: true, currency: 'PLN' }, '10.50 PLN'],
  ['ru', -1234567, {}, '−12 345,67 ₽'],
])(
  'formats in %s the amount %d with %j',
  (language, amount, options, expectedText) => {
    expect(
      normalizeSpaces(
        createTestFormatter({ language }).formatAmount(amount, options),
      ),
    ).toBe(expectedText);
  },
);

it.each(['en', 'ru'])(
  'prefills in %s text that parses to the same amount',
  language => {
    const { formatAmountInput } = createTestFormatter({ language });
    for (const amount of [1000, 1999, 150000, 123450, 100_000_00]) {
      expect(
        parseAmount(formatAmountInput(amount), 'RUB', PAYMENT_AMOUNT_RANGE),
      ).toEqual({ ok: true, value: amount });
    }
  },
);

it('takes today from the contract’s zone', () => {
  expect(createTestFormatter().getCurrentDate()).toBe('2025-03-05');
});

it.each([
  ['Europe/Moscow', '2025-03-04T21:00:59Z', '5 Mar, 00:00 UTC+3'],
  ['America/New_York', '2025-03-04T21:30:00Z', '4 Mar, 16:30'],
  ['Europe/Berlin', '2025-01-15T12:00:00Z', '15 Jan, 13:00 UTC+1'],
  ['Europe/Berlin', '2024-07-15T12:00:00Z', '15 Jul 2024, 14:00 UTC+2'],
  ['America/St_Johns', '2025-01-15T12:00:00Z', '15 Jan, 08:30 UTC−3:30'],
])('formats in %s the instant %s', (timeZone, instant, expectedText) => {
  expect(
    normalizeSpaces(createTestFormatter({ timeZone }).formatDateTime(instant)),
  ).toBe(expectedText);
});

it('uses the server’s offset when the device lacks Europe/Kyiv', () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === 'Europe/Kyiv') {
      throw new RangeError('Invalid time zone');
    }
    return new DateTimeFormat(locale, options);
  });
  const { formatDateTime } = createTestFormatter({
    timeZone: 'Europe/Kyiv',
    utcOffsetMinutes: 120,
  });

  expect(normalizeSpaces(formatDateTime('2025-03-04T22:30:00Z'))).toBe(
    '5 Mar, 00:30 UTC+2',
  );
});

it('declines Russian months, and never shifts a calendar date', () => {
  const { formatDate, formatMonth } = createTestFormatter({ language: 'ru' });

  expect(formatDate('2025-03-01')).toBe('1 марта');
  expect(formatMonth('2025-03')).toBe('Март 2025');
});
