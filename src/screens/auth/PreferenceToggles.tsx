import { LANGUAGES } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/translations';
import { useAppDispatch } from '../../store/hooks';
import { languageSelected, themeSelected } from '../../store/preferencesSlice';
import { useTheme } from '../../theme/ThemeProvider';

/** Switches the language and the theme before Settings can be reached. */
export function PreferenceToggles(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nextLanguage =
    LANGUAGES[LANGUAGES.indexOf(useLanguage()) + 1] ?? LANGUAGES[0];
  const nextScheme = useTheme().scheme === 'dark' ? 'light' : 'dark';

  return (
    <Row gap="xs" style={styles.toggles}>
      <Button
        label={LANGUAGE_NAMES[nextLanguage]}
        variant="text"
        isSmall
        onPress={() => dispatch(languageSelected(nextLanguage))}
      />
      <IconButton
        icon={nextScheme === 'dark' ? 'weather-night' : 'white-balance-sunny'}
        label={t(`auth.switchTheme.${nextScheme}`)}
        onPress={() => dispatch(themeSelected(nextScheme))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ toggles: { justifyContent: 'flex-end' } });
