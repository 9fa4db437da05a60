import type { InvitedRole } from '@domivo/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmButton } from '../../components/dialog/ConfirmButton';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SectionTitle } from '../../components/SectionTitle';
import { useAccount, useContract } from '../../hooks/useAccount';
import { useRefresh } from '../../hooks/useRefresh';
import { useResultToast } from '../../hooks/useResultToast';
import {
  useGetHouseholdQuery,
  useRemoveMemberMutation,
} from '../../services/endpoints/householdApi';
import { AccessSummary } from './AccessSummary';
import { PersonCard } from './PersonCard';

const SECTION_IDS = ['members', 'invitations'] as const;

function OwnerView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, address } = useContract();
  const query = useGetHouseholdQuery(id);
  const sectionIds = SECTION_IDS.filter(
    sectionId => query.currentData?.[sectionId].length,
  );
  const inviteAction = {
    label: t('household.invite.title'),
    onPress: () => navigation.navigate('NewInvitation'),
  };

  return (
    <Screen
      title={t('household.title')}
      subtitle={address}
      headerAction={<IconButton icon="plus" {...inviteAction} />}
      refresh={useRefresh([query])}
    >
      <QueryState
        query={query}
        emptyState={{
          isEmpty: sectionIds.length === 0,
          icon: 'account-multiple-plus-outline',
          title: t('household.emptyTitle'),
          message: t('household.emptyMessage'),
          action: inviteAction,
        }}
      >
        {household =>
          sectionIds.map(sectionId => (
            <Column key={sectionId} gap="md">
              <SectionTitle title={t(`household.sections.${sectionId}`)} />
              {household[sectionId].map(person => (
                <PersonCard
                  key={person.id}
                  person={person}
                  isPending={sectionId === 'invitations'}
                />
              ))}
            </Column>
          ))
        }
      </QueryState>
    </Screen>
  );
}

function MemberView({ role }: { role: InvitedRole }): ReactNode {
  const { t } = useTranslation();
  const { id, address, accessEndDate } = useContract();
  const { user } = useAccount();
  const showResult = useResultToast();
  const [removeMember, { isLoading }] = useRemoveMemberMutation();

  return (
    <Screen title={t('household.title')} subtitle={address}>
      <SectionCard title={t('household.yourAccess')}>
        <AccessSummary role={role} endDate={accessEndDate} />
      </SectionCard>
      <ConfirmButton
        label={t('household.leave.action')}
        isLoading={isLoading}
        dialog={{
          title: t('household.leave.title'),
          message: t('household.leave.message'),
          confirmLabel: t('household.leave.confirm'),
        }}
        onConfirm={async () =>
          showResult(
            await removeMember({ contractId: id, userId: user.id }),
            t('household.leave.done'),
          )
        }
      />
    </Screen>
  );
}

export function HouseholdScreen(): ReactNode {
  const { role } = useContract();
  return role === 'owner' ? <OwnerView /> : <MemberView role={role} />;
}
