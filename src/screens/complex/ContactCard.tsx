import type { ManagementContact } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardButton } from '../../components/CardButton';
import { IconCircle } from '../../components/IconCircle';
import { Column } from '../../components/Layout';
import { showToast } from '../../components/ToastHost';

export function ContactCard({ name, phone }: ManagementContact): ReactNode {
  const { t } = useTranslation();

  function startCall(): void {
    Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
      showToast('error', t('complex.callFailed')),
    );
  }

  return (
    <CardButton
      aria-label={t('complex.call', { name, phone })}
      onPress={startCall}
    >
      <Column isFlexible>
        <AppText color="muted">{name}</AppText>
        <AppText variant="cardTitle">{phone}</AppText>
      </Column>
      <IconCircle icon="phone-outline" size="medium" tone="success" />
    </CardButton>
  );
}
