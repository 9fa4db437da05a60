import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Grid } from '../../components/Grid';
import { IconCircle } from '../../components/IconCircle';
import { SectionCard } from '../../components/SectionCard';
import { Touchable } from '../../components/Touchable';
import { useShortcuts } from '../../navigation/shortcuts';
import { SPACING } from '../../theme/metrics';

export function QuickTiles(): ReactNode {
  const shortcuts = useShortcuts('home');
  return (
    <SectionCard style={styles.card}>
      <Grid columnCount={4}>
        {shortcuts.map(({ id, icon, label, open }) => (
          <Touchable
            key={id}
            aria-label={label}
            style={styles.tile}
            onPress={open}
          >
            <IconCircle icon={icon} size="medium" />
            <AppText variant="caption" isCentered style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  tile: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
  label: { letterSpacing: -0.2 },
});
