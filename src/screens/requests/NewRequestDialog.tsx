import { hasPermission, SERVICE_ACTIONS } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog, type DialogProps } from '../../components/dialog/Dialog';
import { Column } from '../../components/Layout';
import { hasFeature, useAccount, useContract } from '../../hooks/useAccount';
import { useGetComplexQuery } from '../../services/endpoints/complexApi';

/** Offers the kinds of request that the user's role permits. */
export function NewRequestDialog({
  isVisible,
  onClose,
}: Omit<DialogProps, 'title'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, role } = useContract();
  const hasComplex =
    hasFeature(useAccount(), 'complex') && hasPermission(role, 'complex');
  const { currentData: complexState } = useGetComplexQuery(id, {
    skip: !isVisible || !hasComplex,
  });
  const isRegistered = complexState?.membership?.status === 'confirmed';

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
        {hasPermission(role, 'serviceRequests') &&
          SERVICE_ACTIONS.map(action => (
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
        {hasComplex && (
          <Button
            variant="secondary"
            label={t('complex.requests.write')}
            onPress={() => {
              onClose();
              navigation.navigate(
                isRegistered ? 'NewManagementRequest' : 'Complex',
              );
            }}
          />
        )}
        <Button variant="text" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}
