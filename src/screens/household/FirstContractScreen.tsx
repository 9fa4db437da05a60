import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/screen/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { useSignedInLabel } from '../../hooks/useSignedInLabel';
import type { RootScreenProps } from '../../navigation/routes';
import { useGetInvitationsQuery } from '../../services/endpoints/householdApi';
import { LinkContractScreen } from '../linkContract/LinkContractScreen';
import { ReceivedInvitations } from './ReceivedInvitations';

/** For a user without a contract: their invitations, or else the link form. */
export function FirstContractScreen(
  screenProps: RootScreenProps<'LinkContract' | 'LinkFirstContract'>,
): ReactNode {
  const { t } = useTranslation();
  const signedInLabel = useSignedInLabel();
  const { currentData } = useGetInvitationsQuery();

  if (!currentData?.items.length) {
    return <LinkContractScreen {...screenProps} />;
  }
  return (
    <Screen
      title={t('household.welcome')}
      subtitle={signedInLabel}
      hasBackButton={false}
    >
      <ReceivedInvitations />
      <Column>
        <Button
          label={t('household.received.linkOwnContract')}
          variant="text"
          onPress={() => screenProps.navigation.navigate('LinkContract')}
        />
        <SignOutButton variant="text" />
      </Column>
    </Screen>
  );
}
