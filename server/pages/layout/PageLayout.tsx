import { mdiWeatherNight, mdiWeatherSunny, mdiWeb } from '@mdi/js';
import type { ComponentChildren, VNode } from 'preact';
import { useLayoutEffect, useState } from 'preact/hooks';
import { LanguageContext, TRANSLATIONS } from '../i18n/translations';
import { Icon } from './Icon';
import { applyTheme, getInitialLanguage, getInitialTheme } from './preferences';
import { TextButton } from './TextButton';

interface PageLayoutProps {
  children: ComponentChildren;
}

/** The operator's logo, the card, and the language and theme toggles. */
export function PageLayout({ children }: PageLayoutProps): VNode {
  const [language, setLanguage] = useState(getInitialLanguage);
  const [theme, setTheme] = useState(getInitialTheme);
  const nextLanguage = language === 'en' ? 'ru' : 'en';
  const nextTheme = theme === 'light' ? 'dark' : 'light';

  useLayoutEffect(() => applyTheme(theme), [theme]);
  useLayoutEffect(() => {
    document.documentElement.lang = language;
  }, [language]);

  return (
    <LanguageContext.Provider value={language}>
      <div class="page">
        <header class="brand">
          <img src="../assets/logo.svg" alt="" />
          {OPERATOR_NAME}
        </header>
        <main class="card stack">{children}</main>
        <footer class="preferences">
          <TextButton onClick={() => setLanguage(nextLanguage)}>
            <Icon path={mdiWeb} />
            <span lang={nextLanguage}>
              {TRANSLATIONS[nextLanguage].languageName}
            </span>
          </TextButton>
          <TextButton onClick={() => setTheme(nextTheme)}>
            <Icon
              path={nextTheme === 'dark' ? mdiWeatherNight : mdiWeatherSunny}
            />
            {TRANSLATIONS[language].themes[nextTheme]}
          </TextButton>
        </footer>
      </div>
    </LanguageContext.Provider>
  );
}
