import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Layout';
import { ListCard } from '../../components/ListCard';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/screen/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SignOutButton } from '../../components/SignOutButton';
import { useSignedInLabel } from '../../hooks/useSignedInLabel';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetProfileQuery } from '../../services/endpoints/profileApi';
import { AppLockSetting } from '../appLock/AppLockSetting';
import { ReceivedInvitations } from '../household/ReceivedInvitations';
import { ContractList } from './ContractList';
import { NotificationToggles } from './NotificationToggles';

export function ProfileScreen({
  navigation,
}: RootScreenProps<'Profile'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetProfileQuery();

  return (
    <Screen title={t('profile.title')} subtitle={useSignedInLabel()}>
      <ReceivedInvitations />
      <Column gap="md">
        <SectionTitle title={t('home.contractsTitle')} />
        <ContractList />
      </Column>
      <Column gap="md">
        <SectionTitle title={t('notifications.title')} />
        <QueryState query={query}>
          {profile => (
            <NotificationToggles settings={profile.notificationSettings} />
          )}
        </QueryState>
      </Column>
      <Column gap="md">
        <SectionTitle title={t('profile.security')} />
        <AppLockSetting />
        <ListCard
          icon="cellphone-key"
          title={t('devices.title')}
          subtitle={t('devices.description')}
          onPress={() => navigation.navigate('Devices')}
        />
      </Column>
      <Column gap="md">
        <SectionTitle title={t('profile.appAndData')} />
        <ListCard
          icon="cog-outline"
          title={t('settings.title')}
          subtitle={t('profile.settingsDescription')}
          onPress={() => navigation.navigate('Settings')}
        />
        <ListCard
          icon="delete-outline"
          tone="error"
          title={t('profile.deletion.title')}
          subtitle={t(
            query.currentData?.deletionRequest
              ? 'profile.deletion.requested'
              : 'profile.deletion.description',
          )}
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </Column>
      <SignOutButton />
    </Screen>
  );
}
