// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type { Language } from '@domivo/domain';
import { createInstance, type i18n as I18n } from 'i18next';
import { TRANSLATIONS } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: (typeof TRANSLATIONS)['en'] };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: Object.fromEntries(
      Object.entries(TRANSLATIONS).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
