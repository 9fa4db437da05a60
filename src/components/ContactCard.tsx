import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText } from './AppText';
import { CardButton } from './CardButton';
import { IconCircle } from './IconCircle';
import { Column } from './Layout';
import { showToast } from './ToastHost';

interface ContactCardProps {
  name: string;
  phone: string;
  hours?: string;
}

export function ContactCard({
  name,
  phone,
  hours,
}: ContactCardProps): ReactNode {
  const { t } = useTranslation();

  function startCall(): void {
    Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
      showToast('error', t('common.callFailed')),
    );
  }

  return (
    <CardButton
      aria-label={[t('common.call', { name, phone }), hours]
        .filter(Boolean)
        .join(', ')}
      onPress={startCall}
    >
      <Column isFlexible>
        <AppText color="muted">{name}</AppText>
        <AppText variant="cardTitle">{phone}</AppText>
        {hours !== undefined && (
          <AppText variant="caption" color="muted">
            {hours}
          </AppText>
        )}
      </Column>
      <IconCircle icon="phone-outline" size="medium" tone="success" />
    </CardButton>
  );
}
