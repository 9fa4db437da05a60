import type { ReceivedInvitation } from '@domivo/domain';
import { formatPhone } from '@domivo/domain/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { Grid } from '../../components/Grid';
import { Column } from '../../components/Layout';
import { SectionCard } from '../../components/SectionCard';
import { useResultToast } from '../../hooks/useResultToast';
import { useSelectContract } from '../../hooks/useSelectContract';
import {
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useGetInvitationsQuery,
} from '../../services/endpoints/householdApi';
import { AccessSummary } from './AccessSummary';

function InvitationCard({
  invitation: { id, address, inviterPhone, role, endDate },
}: {
  invitation: ReceivedInvitation;
}): ReactNode {
  const { t } = useTranslation();
  const showResult = useResultToast();
  const selectContract = useSelectContract();
  const [acceptInvitation, acceptance] = useAcceptInvitationMutation();
  const [declineInvitation, refusal] = useDeclineInvitationMutation();

  async function joinHousehold(): Promise<void> {
    const result = await acceptInvitation(id);
    showResult(result, t('household.received.accepted'));
    if (result.data) {
      selectContract(result.data.contractId);
    }
  }

  return (
    <SectionCard title={t('household.received.title')}>
      <Column>
        <AppText variant="subtitle">{address}</AppText>
        {inviterPhone !== null && (
          <AppText color="muted">
            {t('household.received.sender', {
              phone: formatPhone(inviterPhone),
            })}
          </AppText>
        )}
      </Column>
      <AccessSummary role={role} endDate={endDate} />
      <Grid columnCount={2} gap="md">
        <ConfirmButton
          label={t('household.decline.action')}
          variant="secondary"
          isLoading={refusal.isLoading}
          dialog={{
            title: t('household.decline.title'),
            message: t('household.decline.message'),
            confirmLabel: t('household.decline.action'),
          }}
          onConfirm={async () =>
            showResult(await declineInvitation(id), t('household.decline.done'))
          }
        />
        <Button
          label={t('household.received.accept')}
          isLoading={acceptance.isLoading}
          onPress={joinHousehold}
        />
      </Grid>
    </SectionCard>
  );
}

/** The invitations to the user's phone. Renders nothing without any. */
export function ReceivedInvitations(): ReactNode {
  return useGetInvitationsQuery().currentData?.items.map(invitation => (
    <InvitationCard key={invitation.id} invitation={invitation} />
  ));
}
