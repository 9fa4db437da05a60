import type { HouseholdMember } from '@domivo/domain';
import { formatPhone } from '@domivo/domain/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RemovableCard } from '../../components/RemovableCard';
import { useContract } from '../../hooks/useAccount';
import { useResultToast } from '../../hooks/useResultToast';
import {
  useRemoveMemberMutation,
  useWithdrawInvitationMutation,
} from '../../services/endpoints/householdApi';
import { ROLE_ICONS, useEndDateLabel } from './AccessSummary';

interface PersonCardProps {
  person: HouseholdMember;
  /** True for an invitation that has no answer yet. */
  isPending: boolean;
}

export function PersonCard({ person, isPending }: PersonCardProps): ReactNode {
  const { t } = useTranslation();
  const contractId = useContract().id;
  const showResult = useResultToast();
  const [removeMember, removal] = useRemoveMemberMutation();
  const [withdrawInvitation, withdrawal] = useWithdrawInvitationMutation();
  const phone = formatPhone(person.phone);
  const name = person.name ?? phone;
  const roleLabel = t(`profile.roles.${person.role}`);
  const action = isPending ? 'withdraw' : 'remove';

  async function removePerson(): Promise<void> {
    const result = await (isPending
      ? withdrawInvitation(person.id)
      : removeMember({ contractId, userId: person.id }));
    showResult(result, t(`household.${action}.done`));
  }

  return (
    <RemovableCard
      icon={isPending ? 'clock-outline' : ROLE_ICONS[person.role]}
      tone={isPending ? 'warning' : 'primary'}
      title={name}
      subtitle={person.name ? `${phone}\n${roleLabel}` : roleLabel}
      caption={useEndDateLabel(person.endDate)}
      button={{
        icon: isPending ? 'close' : 'account-remove-outline',
        label: t(`household.${action}.action`, { name }),
        isLoading: removal.isLoading || withdrawal.isLoading,
      }}
      dialog={{
        title: t(`household.${action}.title`),
        message: t(`household.${action}.message`, { name }),
        confirmLabel: t(`household.${action}.confirm`),
      }}
      onRemove={removePerson}
    />
  );
}
