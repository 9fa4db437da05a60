import {
  type ChargeSummary,
  type ChargeType,
  listMonths,
  type MonthSummary,
  type ServiceKind,
  SPENDING_MONTH_COUNT,
} from '@domivo/domain';
import { getOnlyRow } from '../../database/connection';

/** Sum for one month, type and service. A month without charges has one null row. */
interface ChargeTotal {
  lastMonth: string;
  earliestMonth: string | null;
  monthIndex: number;
  type: ChargeType | null;
  serviceKind: ServiceKind | null;
  amount: number;
}

function summarizeMonth(month: string, totals: ChargeTotal[]): MonthSummary {
  const amountsByType = { charge: 0, payment: 0, refund: 0 };
  const amountsByKind = new Map<ServiceKind | null, number>();
  for (const { type, serviceKind, amount } of totals) {
    if (type) {
      amountsByType[type] += amount;
    }
    if (type === 'charge') {
      amountsByKind.set(
        serviceKind,
        (amountsByKind.get(serviceKind) ?? 0) + amount,
      );
    }
  }
  return {
    month,
    charged: amountsByType.charge,
    paid: -amountsByType.payment,
    refunded: amountsByType.refund,
    services: [...amountsByKind]
      .map(([serviceKind, charged]) => ({ serviceKind, charged }))
      .sort((left, right) => right.charged - left.charged),
  };
}

export function buildChargeSummary(totals: ChargeTotal[]): ChargeSummary {
  const { lastMonth, earliestMonth } = getOnlyRow(totals.slice(0, 1));
  return {
    months: listMonths(lastMonth, SPENDING_MONTH_COUNT).map((month, index) =>
      summarizeMonth(
        month,
        totals.filter(total => total.monthIndex === index),
      ),
    ),
    earliestMonth,
  };
}
