import {
  type Language,
  type LocalizedText,
  toDecimalAmount,
} from '@domivo/domain';
import type { PaymentRecord } from '../payments/tables';

export type AttemptOutcome = 'succeeded' | 'declined' | 'postponed';

export function getAttemptTitle(
  outcome: AttemptOutcome,
  { amount, currency }: PaymentRecord,
): LocalizedText {
  const formatAmount = (language: Language): string =>
    toDecimalAmount(amount).toLocaleString(language, {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
    });
  const titles: Record<AttemptOutcome, LocalizedText> = {
    succeeded: {
      en: `Autopay topped up your balance by ${formatAmount('en')}`,
      ru: `Автоплатёж пополнил баланс на ${formatAmount('ru')}`,
    },
    declined: {
      en: `Autopay is paused: your bank declined ${formatAmount('en')}`,
      ru: `Автоплатёж приостановлен: банк отклонил списание ${formatAmount('ru')}`,
    },
    postponed: {
      en: `Autopay of ${formatAmount('en')} did not go through. We will try again tomorrow`,
      ru: `Автоплатёж на ${formatAmount('ru')} не прошёл. Повторим попытку завтра`,
    },
  };
  return titles[outcome];
}
