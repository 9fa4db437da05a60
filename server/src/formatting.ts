import {
  type Language,
  type LocalizedText,
  type ServiceKind,
  toDecimalAmount,
} from '@domivo/domain';

export const LOCALES: Record<Language, string> = { en: 'en-GB', ru: 'ru-RU' };

export const SERVICE_NAMES: Record<ServiceKind, LocalizedText> = {
  internet: { en: 'Internet', ru: 'Интернет' },
  tv: { en: 'TV', ru: 'ТВ' },
  cctv: { en: 'Cameras', ru: 'Камеры' },
  intercom: { en: 'Intercom', ru: 'Домофон' },
  barrier: { en: 'Barrier', ru: 'Шлагбаум' },
};

export function formatAmount(
  amountMinorUnits: number,
  currency: string,
  language: Language,
  signDisplay: 'auto' | 'exceptZero' = 'auto',
): string {
  return toDecimalAmount(amountMinorUnits)
    .toLocaleString(LOCALES[language], {
      style: 'currency',
      currency,
      currencyDisplay: 'narrowSymbol',
      signDisplay,
    })
    .replace('-', '\u2212');
}
