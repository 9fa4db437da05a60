import { type PaymentSuggestion, suggestPayment } from '@domivo/domain';
import { useAccount, useContract } from './useAccount';

interface Balance {
  balance: number;
  /** Succeeded payments that `balance` does not include yet. */
  creditingAmount: number;
  /** What remains to be paid after those payments; null when nothing does. */
  suggestion: PaymentSuggestion | null;
}

/** For screens that require the billing permission. Amounts are minor units. */
export function useBalance(): Balance {
  const balance = useContract().balance ?? 0;
  const creditingAmount = useAccount().billing?.creditingAmount ?? 0;
  return {
    balance,
    creditingAmount,
    suggestion: suggestPayment(balance + creditingAmount),
  };
}
