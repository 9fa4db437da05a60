import { SERVICE_ACTIONS } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog, type DialogProps } from '../../components/dialog/Dialog';
import { Column } from '../../components/Layout';

/** Offers an owner the kinds of request. */
export function NewRequestDialog({
  isVisible,
  onClose,
}: Omit<DialogProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Dialog
      isVisible={isVisible}
      title={t('requests.create')}
      onClose={onClose}
    >
      <Column gap="sm">
        <Button
          variant="secondary"
          label={t('support.write')}
          onPress={() => {
            onClose();
            navigation.navigate('NewTicket');
          }}
        />
        {SERVICE_ACTIONS.map(action => (
          <Button
            key={action}
            variant="secondary"
            label={t(`services.${action}.title`)}
            onPress={() => {
              onClose();
              navigation.navigate('NewServiceRequest', { action });
            }}
          />
        ))}
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
