import type { Language } from '@domivo/domain';
import { createContext } from 'preact';
import { useContext } from 'preact/hooks';
import { en, type Translations } from './en';
import { ru } from './ru';

export const TRANSLATIONS: Record<Language, Translations> = { en, ru };

export const LanguageContext = createContext<Language>('en');

export function useTranslations(): Translations {
  return TRANSLATIONS[useContext(LanguageContext)];
}
