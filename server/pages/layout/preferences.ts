import { type Language, selectLanguage } from '@domivo/domain';
import { getQueryParameter } from '../pageUrl';

export type Theme = 'light' | 'dark';

export function getInitialLanguage(): Language {
  const requestedTags = getQueryParameter('ui_locales')?.split(' ') ?? [];
  return selectLanguage([...requestedTags, ...navigator.languages]);
}

export function getInitialTheme(): Theme {
  const requestedTheme = getQueryParameter('theme');
  if (requestedTheme === 'light' || requestedTheme === 'dark') {
    return requestedTheme;
  }
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

export function applyTheme(theme: Theme): void {
  document.documentElement.dataset.theme = theme;
}
