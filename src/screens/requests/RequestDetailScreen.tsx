import { hasPermission, type RequestDetail } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { DetailRow } from '../../components/DetailRow';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { Column } from '../../components/Layout';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import { useRefresh } from '../../hooks/useRefresh';
import { useResultToast } from '../../hooks/useResultToast';
import type { RootScreenProps } from '../../navigation/routes';
import {
  useCancelRequestMutation,
  useGetRequestQuery,
} from '../../services/endpoints/requestsApi';
import { RequestStatusChip } from './RequestStatusChip';
import { getRequestTitle } from './requestTitle';
import { StatusHistory } from './StatusHistory';

function RequestSummary({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { type, serviceKind, tariffName, desiredDate, comment } = request;

  return (
    <SectionCard title={getRequestTitle(t, request)}>
      <Column>
        <DetailRow
          label={t('common.status')}
          value={<RequestStatusChip {...request} />}
        />
        {type === 'management' && (
          <DetailRow
            label={t('requests.recipient')}
            value={t('requests.types.management')}
          />
        )}
        {serviceKind && (
          <DetailRow
            label={t('services.service')}
            value={t(`common.serviceKinds.${serviceKind}`)}
          />
        )}
        {tariffName !== null && (
          <DetailRow label={t('services.tariff')} value={tariffName} />
        )}
        {request.previousTariffName ? (
          <DetailRow
            label={t('tariffChange.previousTariff')}
            value={request.previousTariffName}
          />
        ) : null}
        {desiredDate !== null && (
          <DetailRow
            label={t('requests.desiredDate')}
            value={formatDate(desiredDate)}
          />
        )}
      </Column>
      {comment !== '' && (
        <Column gap="xs">
          <AppText color="muted">{t('requests.comment')}</AppText>
          <AppText selectable>{comment}</AppText>
        </Column>
      )}
      <PhotoGallery urls={request.photoUrls} />
    </SectionCard>
  );
}

function CancelButton({ request }: { request: RequestDetail }): ReactNode {
  const { t } = useTranslation();
  const { role } = useContract();
  const showResult = useResultToast();
  const [cancelRequest, { isLoading }] = useCancelRequestMutation();
  const isPermitted =
    request.type !== 'service' || hasPermission(role, 'serviceRequests');

  async function submitCancellation(): Promise<void> {
    showResult(await cancelRequest(request.id));
  }

  return request.status === 'new' && isPermitted ? (
    <ConfirmButton
      label={t('requests.cancel')}
      isLoading={isLoading}
      dialog={{
        title: t('requests.cancelTitle'),
        message: t('requests.cancelMessage'),
        confirmLabel: t('requests.cancelConfirm'),
        dismissLabel: t('requests.keep'),
      }}
      onConfirm={submitCancellation}
    />
  ) : null;
}

export function RequestDetailScreen({
  route,
}: RootScreenProps<'RequestDetail'>): ReactNode {
  const { requestId } = route.params;
  const { t } = useTranslation();
  const query = useGetRequestQuery(requestId);

  return (
    <Screen
      title={t('requests.detailTitle', { number: requestId })}
      refresh={useRefresh([query])}
    >
      <QueryState query={query}>
        {request => (
          <>
            <RequestSummary request={request} />
            <SectionCard title={t('requests.history')}>
              <StatusHistory {...request} />
            </SectionCard>
            <CancelButton request={request} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
