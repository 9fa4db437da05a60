import { LOCALES, selectLanguage } from '@domivo/domain';
import { useLocaleState } from 'react-admin';

export function useIntlLocale(): string {
  const [language] = useLocaleState();
  return LOCALES[selectLanguage([language])];
}
