import { addMonths, listMonths, type ServiceKind } from '@domivo/domain';
import type { FakeAccount, NewFakeEntry } from '../fakes/FakeBillingStore';

const FILM_RENTAL = { kind: 'tv', note: 'Film rental' } as const;

/** Charges other than monthly fees, by their age in months. */
const OCCASIONAL_CHARGES: {
  monthAge: number;
  day: number;
  amountMinorUnits: number;
  note: string;
  kind?: ServiceKind;
}[] = [
  { monthAge: 0, day: 2, amountMinorUnits: 350_00, ...FILM_RENTAL },
  { monthAge: 1, day: 27, amountMinorUnits: 199_00, ...FILM_RENTAL },
  {
    monthAge: 1,
    day: 12,
    amountMinorUnits: 299_00,
    kind: 'tv',
    note: 'Sports channels',
  },
  {
    monthAge: 3,
    day: 18,
    amountMinorUnits: -65_00,
    kind: 'internet',
    note: 'Outage compensation',
  },
  { monthAge: 4, day: 9, amountMinorUnits: 800_00, note: 'Technician visit' },
  {
    monthAge: 6,
    day: 1,
    amountMinorUnits: -325_00,
    kind: 'internet',
    note: 'Referral discount',
  },
  { monthAge: 7, day: 21, amountMinorUnits: 149_50, ...FILM_RENTAL },
  {
    monthAge: 9,
    day: 14,
    amountMinorUnits: 180_00,
    kind: 'internet',
    note: 'Static IP address setup',
  },
  {
    monthAge: 11,
    day: 2,
    amountMinorUnits: 1_200_00,
    kind: 'cctv',
    note: 'Camera installation',
  },
];

function getDayInMonth(month: string, day: number, time: string): Date {
  return new Date(`${month}-${String(day).padStart(2, '0')}T${time}:00Z`);
}

function getCurrentMonth(): string {
  return new Date().toISOString().slice(0, 7);
}

export function getNextChargeTime(): Date {
  return getDayInMonth(addMonths(getCurrentMonth(), 1), 1, '09:00');
}

/**
 * Returns `monthCount` months of entries that end now. Each month's payment
 * covers its fees and the previous month's other charges.
 */
export function createHistory(
  { products }: FakeAccount,
  monthCount: number,
): NewFakeEntry[] {
  const entries: NewFakeEntry[] = [];
  listMonths(getCurrentMonth(), monthCount).forEach((month, index) => {
    // The list is newest first, so the first product is posted last.
    for (const product of products.toReversed()) {
      entries.push({
        type: 'charge',
        amountMinorUnits: product.monthlyPriceMinorUnits,
        postedAt: getDayInMonth(
          month,
          1,
          `00:0${9 - products.indexOf(product)}`,
        ),
        note: product.tariffName,
        productId: product.productId,
      });
    }
    entries.push({
      type: 'payment',
      amountMinorUnits: -entries.reduce(
        (sum, entry) => sum + entry.amountMinorUnits,
        0,
      ),
      postedAt: getDayInMonth(month, 1, `1${index % 8}:${12 + (index % 40)}`),
      note: index % 5 === 2 ? 'Bank transfer' : 'Card payment',
    });
    for (const { monthAge, day, kind, ...charge } of OCCASIONAL_CHARGES) {
      const product = products.find(candidate => candidate.kind === kind);
      if (monthAge === monthCount - 1 - index && (product || !kind)) {
        entries.push({
          ...charge,
          type: 'charge',
          postedAt: getDayInMonth(month, day, '17:40'),
          productId: product?.productId,
        });
      }
    }
  });
  return entries.filter(entry => entry.postedAt <= new Date());
}
