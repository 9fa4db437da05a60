import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { Grid } from '../../components/Grid';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SignOutButton } from '../../components/SignOutButton';
import { useContract } from '../../hooks/useAccount';
import { useSignedInLabel } from '../../hooks/useSignedInLabel';
import { SHORTCUT_GROUPS, useShortcuts } from '../../navigation/shortcuts';
import { SPACING } from '../../theme/metrics';

/** Below this window width, a long word fits a tile only in smaller type. */
const REGULAR_LABEL_MIN_WIDTH = 360;

export function MenuScreen(): ReactNode {
  const { t } = useTranslation();
  const { number } = useContract();
  const shortcuts = useShortcuts('menu');
  const sections = SHORTCUT_GROUPS.map(group => ({
    group,
    items: shortcuts.filter(shortcut => shortcut.group === group),
  })).filter(({ items }) => items.length > 0);
  const signedInLabel = useSignedInLabel();
  const isNarrow = useWindowDimensions().width < REGULAR_LABEL_MIN_WIDTH;

  return (
    <Screen
      title={t('menu.title')}
      subtitle={t('common.contractNumber', { number })}
      hasBackButton={false}
    >
      {sections.map(({ group, items }) => (
        <Column key={group} gap="md">
          <SectionTitle title={t(`menu.groups.${group}`)} />
          <Grid columnCount={2} gap="md">
            {items.map(({ id, icon, label, open }) => (
              <CardButton
                key={id}
                aria-label={label}
                style={styles.tile}
                onPress={open}
              >
                <IconCircle icon={icon} />
                <AppText variant={isNarrow ? 'chip' : 'label'}>{label}</AppText>
              </CardButton>
            ))}
          </Grid>
        </Column>
      ))}
      <Column gap="md" style={styles.signOut}>
        <AppText color="muted" isCentered>
          {signedInLabel}
        </AppText>
        <SignOutButton />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minHeight: 60, gap: SPACING.sm, padding: 10 },
  signOut: { marginTop: 'auto' },
});
