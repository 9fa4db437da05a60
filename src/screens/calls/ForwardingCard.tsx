import { formatPhone } from '@domivo/domain/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SectionCard } from '../../components/SectionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { useResultToast } from '../../hooks/useResultToast';
import {
  useGetCallForwardingQuery,
  useSaveCallForwardingMutation,
} from '../../services/endpoints/callsApi';

/** Renders nothing for an operator without a trunk or a user without a phone. */
export function ForwardingCard({
  contractId,
}: {
  contractId: string;
}): ReactNode {
  const { t } = useTranslation();
  const showResult = useResultToast();
  const forwarding = useGetCallForwardingQuery(contractId).currentData;
  const [saveForwarding] = useSaveCallForwardingMutation();
  if (!forwarding?.doorCode || !forwarding.phone) {
    return null;
  }

  async function saveSetting(enabled: boolean): Promise<void> {
    showResult(await saveForwarding({ contractId, enabled }));
  }

  return (
    <SectionCard>
      <SwitchRow
        label={t('calls.forwarding')}
        description={t('calls.forwardingHint', {
          phone: formatPhone(forwarding.phone).replaceAll(' ', '\u00a0'),
        })}
        isOn={forwarding.enabled}
        onChange={saveSetting}
      />
      {forwarding.enabled && (
        <Notice
          icon="dialpad"
          message={t('calls.doorCodeHint', { code: forwarding.doorCode })}
        />
      )}
    </SectionCard>
  );
}
