export const LANGUAGES = ['en', 'ru'] as const;

export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;

/** The locales of dates and numbers. English has day-first dates and 24 hours. */
export const LOCALES: Record<Language, string> = { en: 'en-GB', ru: 'ru-RU' };

/** Returns the first supported language of BCP 47 `languageTags`, or English. */
export function selectLanguage(languageTags: readonly string[]): Language {
  const supportedLanguage = languageTags
    .map(tag => tag.trim().toLowerCase().split(/[-_;]/)[0])
    .find((code): code is Language => LANGUAGES.includes(code as Language));
  return supportedLanguage ?? 'en';
}
