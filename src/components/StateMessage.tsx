import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** The layout of an empty or an error state. */
export function StateMessage({
  icon,
  title,
  message,
  action,
}: StateMessageProps): ReactNode {
  return (
    <Column gap="md" style={styles.container}>
      <Icon name={icon} size={48} color="muted" />
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle" isCentered>
          {title}
        </AppText>
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} variant="secondary" isSmall />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
  },
});
