import {
  addAmountSigns,
  type Language,
  LOCALES,
  type LocalizedText,
  type ServiceKind,
  toDecimalAmount,
} from '@domivo/domain';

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
  hasPlusSign: boolean = false,
): string {
  const amount = toDecimalAmount(amountMinorUnits);
  const digits = Math.abs(amount).toLocaleString(LOCALES[language], {
    minimumFractionDigits: 2,
  });
  return addAmountSigns(digits, amount, { currency, language, hasPlusSign });
}
