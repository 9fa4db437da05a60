import { useTranslation } from 'react-i18next';
import { type Language, selectLanguage } from '@domivo/domain';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
