import type { Language } from '@domivo/domain';
import { deepmerge } from '@mui/utils';
import englishMessages from 'ra-language-english';
import russianMessages from 'ra-language-russian';
import type { TranslationMessages } from 'react-admin';

const LIBRARY_MESSAGES = { en: englishMessages, ru: russianMessages };

const translationFiles = import.meta.glob<object>(
  ['./*.json', '../features/*/*.json'],
  { eager: true, import: 'default' },
);

/** Merges the files of `language`. `fields` holds every resource's defaults. */
export function getMessages(language: Language): TranslationMessages {
  const messages = Object.entries(translationFiles)
    .filter(([path]) => path.endsWith(`/${language}.json`))
    .reduce<TranslationMessages>(
      (merged, [, file]) => deepmerge(merged, file),
      LIBRARY_MESSAGES[language],
    );
  const resources = Object.entries(messages.resources ?? {}).map(
    ([name, resource]) => [
      name,
      deepmerge({ fields: messages.fields }, resource),
    ],
  );
  return { ...messages, resources: Object.fromEntries(resources) };
}
