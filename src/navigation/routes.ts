import type {
  Charge,
  Notice,
  Pass,
  ServiceAction,
  TicketTopic,
} from '@domivo/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

export type AccessSectionId = 'intercoms' | 'barriers' | 'passes';

export type TabParamList = {
  Home: undefined;
  Tv: undefined;
  Cameras: undefined;
  Access: { section: AccessSectionId } | undefined;
  Menu: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  LinkFirstContract: undefined;
  LinkContract: undefined;
  Charges: undefined;
  /** A charge is read-only, so passing it lets the detail open offline. */
  ChargeDetail: { charge: Charge };
  /** `amountMinorUnits` replaces the prefilled debt. */
  Pay: { amountMinorUnits: number } | undefined;
  PaymentResult: { paymentId: string };
  Autopay: undefined;
  DoorLog: undefined;
  Services: undefined;
  Tariffs: undefined;
  /** `productId` preselects a service or a tariff. */
  NewServiceRequest: { action: ServiceAction; productId?: string };
  TariffChange: { tariffId: string; serviceId: string };
  Requests: undefined;
  RequestDetail: { requestId: string };
  NewTicket: { topic: TicketTopic } | undefined;
  Ticket: { ticketId: string };
  Complex: undefined;
  NewManagementRequest: undefined;
  Notices: undefined;
  /** `notice` is shown until it has been read again, and offline. */
  Notice: { noticeId: string; notice?: Notice };
  Meter: { meterId: string };
  NewPass: undefined;
  /** `pass` is shown until the list has a newer version of it. */
  PassDetail: { pass: Pass };
  Notifications: undefined;
  ImportantMessage: { messageId: string };
  Offers: undefined;
  Offer: { offerId: string };
  Profile: undefined;
  Devices: undefined;
  Household: undefined;
  NewInvitation: undefined;
  DataDeletion: undefined;
  /** Plays from `startMs`, or else live. */
  Channel: { channelId: string; startMs?: number };
  AddCamera: undefined;
  Camera: { cameraId: string };
  CameraSettings: { cameraId: string };
  Downloads: undefined;
  Settings: undefined;
  Help: undefined;
  /** With the two below, the only routes without a session. */
  SignIn: undefined;
  Contacts: undefined;
  PrivacyPolicy: undefined;
};

export type RouteTarget = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params?: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

export type RootScreenProps<RouteName extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
