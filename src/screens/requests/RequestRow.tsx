import type { RequestEntry, RequestType } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { ListCard } from '../../components/ListCard';
import { SERVICE_ICONS } from '../../components/serviceIcons';
import { useFormatter } from '../../hooks/useFormatter';
import { RequestStatusChip } from './RequestStatusChip';
import { getRequestTitle } from './requestTitle';

const TYPE_ICONS: Record<RequestType, IconName> = {
  service: 'router-wireless',
  ticket: 'headset',
  management: 'wrench-outline',
  building_connection: 'office-building-outline',
};

export const RequestRow = memo(
  ({ request }: { request: RequestEntry }): ReactNode => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatDateTime } = useFormatter();
    const { id, type, serviceKind, tariffName, comment, updatedAt } = request;

    return (
      <ListCard
        icon={serviceKind ? SERVICE_ICONS[serviceKind] : TYPE_ICONS[type]}
        title={getRequestTitle(t, request)}
        subtitle={
          serviceKind
            ? `${t(`common.serviceKinds.${serviceKind}`)} · ${tariffName}`
            : comment
        }
        caption={`${t('requests.number', { number: id })} · ${formatDateTime(updatedAt)}`}
        accessory={<RequestStatusChip {...request} />}
        onPress={() =>
          type === 'ticket'
            ? navigation.navigate('Ticket', { ticketId: id })
            : navigation.navigate('RequestDetail', { requestId: id })
        }
      />
    );
  },
);
