import { type Contract, hasPermission } from '@domivo/domain';
import type { LinkingOptions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAccount } from '../hooks/useAccount';
import { AutopayScreen } from '../screens/autopay/AutopayScreen';
import { AddCameraScreen } from '../screens/cameras/AddCameraScreen';
import { CameraScreen } from '../screens/cameras/CameraScreen';
import { CameraSettingsScreen } from '../screens/cameras/CameraSettingsScreen';
import { ChargeDetailScreen } from '../screens/charges/ChargeDetailScreen';
import { ChargesScreen } from '../screens/charges/ChargesScreen';
import { DownloadsScreen } from '../screens/clips/DownloadsScreen';
import { ComplexScreen } from '../screens/complex/ComplexScreen';
import { NewManagementRequestScreen } from '../screens/complex/NewManagementRequestScreen';
import { NoticeScreen } from '../screens/complex/NoticeScreen';
import { NoticesScreen } from '../screens/complex/NoticesScreen';
import { DevicesScreen } from '../screens/devices/DevicesScreen';
import { DoorLogScreen } from '../screens/doorLog/DoorLogScreen';
import { ContactsScreen } from '../screens/help/ContactsScreen';
import { HelpScreen } from '../screens/help/HelpScreen';
import { PrivacyPolicyScreen } from '../screens/help/PrivacyPolicyScreen';
import { FirstContractScreen } from '../screens/household/FirstContractScreen';
import { HouseholdScreen } from '../screens/household/HouseholdScreen';
import { NewInvitationScreen } from '../screens/household/NewInvitationScreen';
import { LinkContractScreen } from '../screens/linkContract/LinkContractScreen';
import { MeterScreen } from '../screens/meters/MeterScreen';
import { ImportantMessageScreen } from '../screens/notifications/ImportantMessageScreen';
import { NotificationBanner } from '../screens/notifications/NotificationBanner';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { OfferScreen } from '../screens/offers/OfferScreen';
import { OffersScreen } from '../screens/offers/OffersScreen';
import { NewPassScreen } from '../screens/passes/NewPassScreen';
import { PassDetailScreen } from '../screens/passes/PassDetailScreen';
import { PaymentResultScreen } from '../screens/payments/PaymentResultScreen';
import { PayScreen } from '../screens/payments/PayScreen';
import { DataDeletionScreen } from '../screens/profile/DataDeletionScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { RequestDetailScreen } from '../screens/requests/RequestDetailScreen';
import { RequestsScreen } from '../screens/requests/RequestsScreen';
import { NewServiceRequestScreen } from '../screens/services/NewServiceRequestScreen';
import { ServicesScreen } from '../screens/services/ServicesScreen';
import { TariffChangeScreen } from '../screens/services/TariffChangeScreen';
import { TariffsScreen } from '../screens/services/TariffsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { NewTicketScreen } from '../screens/support/NewTicketScreen';
import { TicketScreen } from '../screens/support/TicketScreen';
import { ChannelScreen } from '../screens/tv/ChannelScreen';
import { ContractNavigationProvider } from './ContractNavigationProvider';
import type { RootStackParamList } from './routes';
import { Stack, STACK_OPTIONS, StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

/** A route exists only while the user's role in `contract` permits it. */
function renderContractRoutes({ id, role }: Contract): ReactNode {
  return (
    <>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen
        name="ImportantMessage"
        component={ImportantMessageScreen}
      />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen
        name="PaymentResult"
        component={PaymentResultScreen}
        getId={({ params }) => params?.paymentId}
      />
      {/* These screens close when another contract is selected. */}
      <Stack.Group navigationKey={id}>
        <Stack.Screen name="LinkContract" component={LinkContractScreen} />
        <Stack.Screen name="DoorLog" component={DoorLogScreen} />
        {hasPermission(role, 'billing') && (
          <>
            <Stack.Screen name="Charges" component={ChargesScreen} />
            <Stack.Screen name="ChargeDetail" component={ChargeDetailScreen} />
            <Stack.Screen name="Pay" component={PayScreen} />
            <Stack.Screen name="Services" component={ServicesScreen} />
            <Stack.Screen name="Tariffs" component={TariffsScreen} />
          </>
        )}
        {hasPermission(role, 'complex') && (
          <>
            <Stack.Screen name="Complex" component={ComplexScreen} />
            <Stack.Screen
              name="NewManagementRequest"
              component={NewManagementRequestScreen}
            />
            <Stack.Screen name="Notices" component={NoticesScreen} />
            <Stack.Screen name="Notice" component={NoticeScreen} />
            <Stack.Screen name="Meter" component={MeterScreen} />
          </>
        )}
        {hasPermission(role, 'passes') && (
          <>
            <Stack.Screen name="NewPass" component={NewPassScreen} />
            <Stack.Screen name="PassDetail" component={PassDetailScreen} />
          </>
        )}
        {/* Every role can have a data deletion ticket. */}
        <Stack.Screen
          name="Ticket"
          component={TicketScreen}
          getId={({ params }) => params.ticketId}
        />
        {hasPermission(role, 'support') && (
          <>
            <Stack.Screen name="Requests" component={RequestsScreen} />
            <Stack.Screen
              name="RequestDetail"
              component={RequestDetailScreen}
            />
            <Stack.Screen name="NewTicket" component={NewTicketScreen} />
          </>
        )}
        {hasPermission(role, 'serviceRequests') && (
          <>
            <Stack.Screen
              name="NewServiceRequest"
              component={NewServiceRequestScreen}
            />
            <Stack.Screen name="TariffChange" component={TariffChangeScreen} />
          </>
        )}
        {hasPermission(role, 'offers') && (
          <>
            <Stack.Screen name="Offers" component={OffersScreen} />
            <Stack.Screen name="Offer" component={OfferScreen} />
          </>
        )}
        {hasPermission(role, 'tv') && (
          <Stack.Screen name="Channel" component={ChannelScreen} />
        )}
        {hasPermission(role, 'cameras') && (
          <>
            <Stack.Screen name="AddCamera" component={AddCameraScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen
              name="CameraSettings"
              component={CameraSettingsScreen}
            />
            <Stack.Screen name="Downloads" component={DownloadsScreen} />
          </>
        )}
        <Stack.Screen name="Household" component={HouseholdScreen} />
        {hasPermission(role, 'household') && (
          <Stack.Screen name="NewInvitation" component={NewInvitationScreen} />
        )}
        {hasPermission(role, 'autopay') && (
          <Stack.Screen name="Autopay" component={AutopayScreen} />
        )}
      </Stack.Group>
    </>
  );
}

export function RootNavigator({
  linking,
}: {
  linking: LinkingOptions<RootStackParamList>;
}): ReactNode {
  const { contract } = useAccount();

  return (
    <StackContainer
      // Remounts, so that no closing screen renders without a contract.
      key={contract ? 'linked' : 'unlinked'}
      linking={linking}
    >
      <ContractNavigationProvider>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {contract ? (
            renderContractRoutes(contract)
          ) : (
            <>
              <Stack.Screen
                name="LinkFirstContract"
                component={FirstContractScreen}
              />
              <Stack.Screen
                name="LinkContract"
                component={LinkContractScreen}
              />
            </>
          )}
          <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
          <Stack.Screen name="Contacts" component={ContactsScreen} />
          <Stack.Screen name="PrivacyPolicy" component={PrivacyPolicyScreen} />
        </Stack.Navigator>
        <NotificationBanner />
      </ContractNavigationProvider>
    </StackContainer>
  );
}
