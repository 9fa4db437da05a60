import { addMonths, SPENDING_MONTH_COUNT } from '@domivo/domain';

/**
 * Returns the last month of the chart that contains `month`. Periods count back
 * from `currentMonth`, so selecting a bar moves no bars and needs no request.
 */
export function getChartEndMonth(month: string, currentMonth: string): string {
  const previousEndMonth = addMonths(currentMonth, -SPENDING_MONTH_COUNT);
  return month > previousEndMonth
    ? currentMonth
    : getChartEndMonth(month, previousEndMonth);
}
