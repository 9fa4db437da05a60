import { parseContractNumber } from '@domivo/domain';
import { type CountryCode, parsePhone } from '@domivo/domain/phone';
import { z } from 'zod';
import type { BillingAccount } from './BillingGateway';
import { keywordSchema } from './tmForumConfig';
import {
  entitySchema,
  InvalidRowError,
  type MappingContext,
  moneySchema,
  negateAmount,
  optionalTextSchema,
  parseRow,
  requireField,
  sumMoney,
} from './tmForumRows';

const periodSchema = z
  .object({
    startDateTime: optionalTextSchema,
    endDateTime: optionalTextSchema,
  })
  .nullish();

const mediumSchema = z.object({
  preferred: z.boolean().nullish(),
  validFor: periodSchema,
  characteristic: z
    .object({
      phoneNumber: optionalTextSchema,
      city: optionalTextSchema,
      street1: optionalTextSchema,
      street2: optionalTextSchema,
    })
    .nullish(),
});

const contactSchema = z.object({
  contactName: optionalTextSchema,
  contactType: keywordSchema.nullish(),
  validFor: periodSchema,
  contactMedium: z.array(mediumSchema).nullish(),
});

const accountSchema = entitySchema.extend({
  state: keywordSchema.nullish(),
  accountBalance: z
    .array(
      z.object({
        balanceType: keywordSchema.nullish(),
        amount: moneySchema,
        validFor: periodSchema,
      }),
    )
    .nullish(),
  contact: z.array(contactSchema).nullish(),
  relatedParty: z
    .array(
      z.object({ name: optionalTextSchema, role: keywordSchema.nullish() }),
    )
    .nullish(),
});

type AccountRow = z.output<typeof accountSchema>;
type Contact = z.output<typeof contactSchema>;
type ContactMedium = z.output<typeof mediumSchema>;

function isCurrent({
  validFor,
}: {
  validFor?: z.output<typeof periodSchema>;
}): boolean {
  // An absent bound parses as NaN, for which both comparisons are false.
  const now = Date.now();
  return !(
    Date.parse(validFor?.startDateTime ?? '') > now ||
    Date.parse(validFor?.endDateTime ?? '') < now
  );
}

function getBalance(
  account: AccountRow,
  { config, currency }: MappingContext,
): number {
  const balances = (account.accountBalance ?? []).filter(
    balance => balance.balanceType === config.BILLING_BALANCE_TYPE,
  );
  // The period of a sole balance can be the instant of its calculation.
  const currentBalances =
    balances.length > 1 ? balances.filter(isCurrent) : balances;
  if (currentBalances.length !== 1) {
    throw new InvalidRowError(
      `accountBalance with balanceType=${config.BILLING_BALANCE_TYPE}`,
    );
  }
  const amountMinorUnits = sumMoney(
    'accountBalance.amount',
    [currentBalances[0]?.amount],
    currency,
  );
  return config.BILLING_BALANCE_SIGN === 'debt_positive'
    ? negateAmount(amountMinorUnits)
    : amountMinorUnits;
}

/** The phone receives link codes, so a primary contact excludes the others. */
function selectContacts(account: AccountRow): Contact[] {
  const contacts = account.contact?.filter(isCurrent) ?? [];
  const primaryContacts = contacts.filter(
    contact => contact.contactType === 'primary',
  );
  return primaryContacts.length > 0 ? primaryContacts : contacts;
}

function findPhone(
  media: ContactMedium[],
  defaultCountry: CountryCode,
): string | null {
  const results = media.map(medium =>
    parsePhone(medium.characteristic?.phoneNumber ?? '', defaultCountry),
  );
  return results.find(result => result.ok)?.value ?? null;
}

function formatAddress(media: ContactMedium[]): string {
  const address = media.find(
    medium => medium.characteristic?.street1,
  )?.characteristic;
  return [address?.city, address?.street1, address?.street2]
    .filter(Boolean)
    .join(', ');
}

/** Returns the canonical contract number of a billingAccount, or null. */
export function findContractNumber(
  row: unknown,
  { config }: MappingContext,
): string | null {
  const value = (row as Record<string, unknown> | null)?.[
    config.BILLING_CONTRACT_NUMBER_FIELD
  ];
  const result = parseContractNumber(typeof value === 'string' ? value : '');
  return result.ok ? result.value : null;
}

/** Maps a TMF666 billingAccount. */
export function mapAccount(
  row: unknown,
  context: MappingContext,
): BillingAccount {
  const { config, currency, defaultCountry } = context;
  const account = parseRow(row, accountSchema);
  const contacts = selectContacts(account);
  const media = contacts
    .flatMap(contact => contact.contactMedium ?? [])
    .filter(isCurrent)
    .sort(
      (first, second) => Number(!first.preferred) - Number(!second.preferred),
    );
  const holder = account.relatedParty?.find(party =>
    config.BILLING_HOLDER_ROLES.includes(party.role ?? ''),
  );
  const isClosed = config.BILLING_CLOSED_STATES.includes(account.state ?? '');
  return {
    accountId: account.id,
    contractNumber: requireField(
      config.BILLING_CONTRACT_NUMBER_FIELD,
      findContractNumber(row, context),
    ),
    holderName: holder?.name || contacts[0]?.contactName || null,
    address: formatAddress(media),
    phone: findPhone(media, defaultCountry),
    // Skipping a closed account without a balance would leave its access open.
    balanceMinorUnits:
      isClosed && !account.accountBalance?.length
        ? 0
        : getBalance(account, context),
    currency,
    isClosed,
  };
}
