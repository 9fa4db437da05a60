import {
  IMPORT_HEADINGS,
  type ImportColumn,
  selectLanguage,
} from '@domivo/domain';
import { useLocaleState } from 'react-admin';

export function useHeading(): (column: ImportColumn) => string {
  const [locale] = useLocaleState();
  return column => IMPORT_HEADINGS[column][selectLanguage([locale])];
}
