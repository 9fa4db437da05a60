import type { LocalizedText } from '@domivo/domain';

export type CodePurpose = 'sign_in' | 'contract_link' | 'password_reset';

/** Each text names the purpose, so that a caller cannot obtain it by pretext. */
export const CODE_MESSAGES: Record<
  CodePurpose,
  (operatorName: string, code: string) => LocalizedText
> = {
  sign_in: (operatorName, code) => ({
    en: `${code} is your ${operatorName} sign-in code. Do not share it.`,
    ru: `${code} — код для входа в ${operatorName}. Никому его не сообщайте.`,
  }),
  contract_link: (operatorName, code) => ({
    en: `${code} is the code to link your contract in ${operatorName}. Do not share it.`,
    ru: `${code} — код привязки договора в ${operatorName}. Никому его не сообщайте.`,
  }),
  password_reset: (operatorName, code) => ({
    en: `${code} is the code to set your ${operatorName} password. Do not share it.`,
    ru: `${code} — код для смены пароля в ${operatorName}. Никому его не сообщайте.`,
  }),
};
