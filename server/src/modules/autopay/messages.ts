import type { LocalizedText } from '@domivo/domain';
import { formatAmount } from '../../formatting';
import type { PaymentRecord } from '../payments/tables';

export type AttemptOutcome = 'succeeded' | 'declined' | 'postponed';

export function getAttemptTitle(
  outcome: AttemptOutcome,
  { amount, currency }: PaymentRecord,
): LocalizedText {
  const englishAmount = formatAmount(amount, currency, 'en');
  const russianAmount = formatAmount(amount, currency, 'ru');
  const titles: Record<AttemptOutcome, LocalizedText> = {
    succeeded: {
      en: `Autopay topped up your balance by ${englishAmount}`,
      ru: `Автоплатёж пополнил баланс на ${russianAmount}`,
    },
    declined: {
      en: `Autopay is paused: your bank declined ${englishAmount}`,
      ru: `Автоплатёж приостановлен: банк отклонил списание ${russianAmount}`,
    },
    postponed: {
      en: `Autopay of ${englishAmount} did not go through. We will try again tomorrow`,
      ru: `Автоплатёж на ${russianAmount} не прошёл. Повторим попытку завтра`,
    },
  };
  return titles[outcome];
}
