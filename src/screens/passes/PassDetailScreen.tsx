import { formatPassCode, type Pass } from '@domivo/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DetailRow } from '../../components/DetailRow';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { StaleNotice } from '../../components/StaleNotice';
import { StatusChip } from '../../components/StatusChip';
import { showToast } from '../../components/ToastHost';
import { useContract } from '../../hooks/useAccount';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { useRuntime } from '../../runtime/RuntimeContext';
import { CACHE_FIRST } from '../../services/api';
import {
  useGetPassesInfiniteQuery,
  useRevokePassMutation,
} from '../../services/endpoints/passesApi';
import { listPageItems } from '../../services/paging';
import { usePassDisplay } from './usePassDisplay';

/** The rows that both the screen and the shared text have. */
function usePassTerms(pass: Pass): { label: string; value: string }[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return [
    { label: t('passes.guest'), value: pass.guestName },
    { label: t('passes.plate'), value: pass.plate },
    { label: t('passes.validFrom'), value: formatDateTime(pass.validFrom) },
    {
      label: t('passes.validTo'),
      value: pass.validTo && formatDateTime(pass.validTo),
    },
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}

export function PassDetailScreen({
  route,
}: RootScreenProps<'PassDetail'>): ReactNode {
  const { t } = useTranslation();
  const { share } = useRuntime().platform;
  const { formatDateTime } = useFormatter();
  const { id: contractId, address } = useContract();
  const query = useGetPassesInfiniteQuery(contractId, CACHE_FIRST);
  const [revokePass, revocation] = useRevokePassMutation();
  const initialPass = route.params.pass;
  const pass =
    revocation.data ??
    listPageItems(query).find(({ id }) => id === initialPass.id) ??
    initialPass;
  const { title, isActive, chip } = usePassDisplay(pass);
  const terms = usePassTerms(pass);
  const code = formatPassCode(pass.code);

  function sharePass(): void {
    const lines = [
      t('passes.shareTitle', { address }),
      ...terms.map(({ label, value }) => `${label}: ${value}`),
      t('passes.shareCode', { code }),
    ];
    share
      .shareText(lines.join('\n'))
      .catch(() => showToast('error', t('passes.shareFailed')));
  }

  return (
    <Screen
      title={title}
      subtitle={t(`passes.kindTitles.${pass.kind}`)}
      footer={
        isActive && <Button label={t('passes.share')} onPress={sharePass} />
      }
    >
      <StaleNotice queries={[query]} />
      {isActive && (
        <SectionCard>
          <Column gap="xs">
            <AppText variant="label" color="muted" isCentered>
              {t('passes.code')}
            </AppText>
            <AppText testID="passCode" variant="display" selectable isCentered>
              {code}
            </AppText>
            <AppText color="muted" isCentered>
              {t(pass.plate ? 'passes.plateCodeHint' : 'passes.codeHint')}
            </AppText>
          </Column>
        </SectionCard>
      )}
      <SectionCard>
        <Column>
          <DetailRow
            label={t('common.status')}
            value={<StatusChip {...chip} />}
          />
          {terms.map(term => (
            <DetailRow key={term.label} {...term} />
          ))}
          {pass.lastEntryAt && (
            <DetailRow
              label={t('passes.lastEntry')}
              value={formatDateTime(pass.lastEntryAt)}
            />
          )}
        </Column>
      </SectionCard>
      {isActive && (
        <>
          <ErrorNotice error={revocation.error} />
          <ConfirmButton
            label={t('passes.revoke')}
            isLoading={revocation.isLoading}
            dialog={{
              title: t('passes.revokeTitle'),
              message: t('passes.revokeMessage'),
              confirmLabel: t('passes.revokeConfirm'),
            }}
            onConfirm={() => revokePass(pass.id)}
          />
        </>
      )}
    </Screen>
  );
}
