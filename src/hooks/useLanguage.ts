import { type Language, selectLanguage } from '@domivo/domain';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}
