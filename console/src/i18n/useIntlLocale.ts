import { useLocaleState } from 'react-admin';

/** The locale of dates and numbers. English has day-first dates and 24 hours. */
export function useIntlLocale(): string {
  const [language] = useLocaleState();
  return language === 'en' ? 'en-GB' : language;
}
