import { LANGUAGES } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { VersionLine } from '../../components/VersionLine';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/translations';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  languageSelected,
  THEME_PREFERENCES,
  themeSelected,
} from '../../store/preferencesSlice';
import { ChoiceSetting } from './ChoiceSetting';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.preferences.theme);
  const language = useLanguage();

  return (
    <Screen title={t('settings.title')} subtitle={t('settings.subtitle')}>
      <Column gap="md">
        <SectionTitle title={t('settings.appearance')} />
        <ChoiceSetting
          icon="theme-light-dark"
          title={t('settings.theme')}
          options={THEME_PREFERENCES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
          selectedValue={theme}
          onSelect={value => dispatch(themeSelected(value))}
        />
        <ChoiceSetting
          icon="translate"
          title={t('settings.language')}
          options={LANGUAGES.map(value => ({
            value,
            label: LANGUAGE_NAMES[value],
          }))}
          selectedValue={language}
          onSelect={value => dispatch(languageSelected(value))}
        />
      </Column>
      <VersionLine />
    </Screen>
  );
}
