import {
  type ChargeSummary,
  type ChargeType,
  listMonths,
  type MonthSummary,
  type ServiceKind,
  SPENDING_MONTH_COUNT,
} from '@domivo/domain';
import { getOnlyRow } from '../../database/connection';

/** Sum for one month, type and kind. A period without charges has one null row. */
interface ChargeTotal {
  lastMonth: string;
  earliestMonth: string | null;
  month: string | null;
  type: ChargeType | null;
  serviceKind: ServiceKind | null;
  amount: number;
}

function summarizeMonth(month: string, totals: ChargeTotal[]): MonthSummary {
  const selectTotals = (type: ChargeType): ChargeTotal[] =>
    totals.filter(total => total.month === month && total.type === type);
  const sumAmounts = (type: ChargeType): number =>
    selectTotals(type).reduce((sum, total) => sum + total.amount, 0);
  return {
    month,
    charged: sumAmounts('charge'),
    paid: -sumAmounts('payment'),
    refunded: sumAmounts('refund'),
    services: selectTotals('charge')
      .map(({ serviceKind, amount }) => ({ serviceKind, charged: amount }))
      .sort((left, right) => right.charged - left.charged),
  };
}

export function buildChargeSummary(totals: ChargeTotal[]): ChargeSummary {
  const { lastMonth, earliestMonth } = getOnlyRow(totals.slice(0, 1));
  return {
    months: listMonths(lastMonth, SPENDING_MONTH_COUNT).map(month =>
      summarizeMonth(month, totals),
    ),
    earliestMonth,
  };
}
