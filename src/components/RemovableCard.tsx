import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../theme/colors';
import { RADIUS, SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { ConfirmDialog } from './dialog/ConfirmDialog';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { Column, Row } from './Layout';
import { SectionCard } from './SectionCard';

interface RemovableCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle: string;
  caption: string;
  button: { icon: IconName; label: string; isLoading: boolean };
  dialog: { title: string; message: string; confirmLabel: string };
  onRemove(): void;
}

/** A list card with a button that removes its item after a confirmation. */
export function RemovableCard({
  icon,
  tone,
  title,
  subtitle,
  caption,
  button,
  dialog,
  onRemove,
}: RemovableCardProps): ReactNode {
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  return (
    <SectionCard style={styles.card}>
      <Row>
        <IconCircle icon={icon} tone={tone} />
        <Column isFlexible accessible>
          <AppText variant="rowTitle">{title}</AppText>
          <AppText color="muted">{subtitle}</AppText>
          <AppText variant="caption" color="muted">
            {caption}
          </AppText>
        </Column>
        <IconButton {...button} onPress={() => setIsDialogVisible(true)} />
      </Row>
      <ConfirmDialog
        {...dialog}
        isVisible={isDialogVisible}
        onConfirm={onRemove}
        onClose={() => setIsDialogVisible(false)}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.lg, borderRadius: RADIUS.md },
});
