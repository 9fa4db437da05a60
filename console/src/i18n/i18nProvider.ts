import { selectLanguage } from '@domivo/domain';
import createPolyglotProvider from 'ra-i18n-polyglot';
import { getMessages } from './messages';

export const i18nProvider = createPolyglotProvider(
  locale => {
    document.documentElement.lang = locale;
    return getMessages(selectLanguage([locale]));
  },
  selectLanguage(navigator.languages),
  [
    { locale: 'en', name: 'English' },
    { locale: 'ru', name: 'Русский' },
  ],
);
