import type { Language } from '@domivo/domain';
import * as en from './en';
import * as ru from './ru';

export const TRANSLATIONS: Record<Language, typeof en> = {
  en: { ...en },
  ru: { ...ru },
};

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ru: 'Русский',
};
