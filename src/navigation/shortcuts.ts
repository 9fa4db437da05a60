import {
  type ContractPermission,
  hasPermission,
  HIDEABLE_MENU_IDS,
} from '@domivo/domain';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components/Icon';
import {
  type Account,
  canLinkContracts,
  hasFeature,
  useAccount,
  useContract,
} from '../hooks/useAccount';
import type { RouteTarget } from './routes';

/** Home's quick tiles, or the tiles of Menu. */
type Placement = 'home' | 'menu';

/** The sections of Menu, in the order of display. */
export const SHORTCUT_GROUPS = [
  'billing',
  'home',
  'support',
  'account',
] as const;

type ShortcutGroup = (typeof SHORTCUT_GROUPS)[number];

interface ShortcutDefinition {
  /** Staff can hide the shortcut if HIDEABLE_MENU_IDS lists it. */
  id: string;
  group: ShortcutGroup;
  icon: IconName;
  /** The shortcut appears wherever it has a label. */
  labelKeys: Partial<Record<Placement, ParseKeys>>;
  route: RouteTarget;
  permission?: ContractPermission;
  isAvailable?(account: Account): boolean;
}

/** In the order of display. */
const SHORTCUTS: ShortcutDefinition[] = [
  {
    id: 'pay',
    group: 'billing',
    icon: 'credit-card-outline',
    labelKeys: { home: 'pay.title', menu: 'pay.title' },
    route: { name: 'Pay' },
    permission: 'billing',
  },
  {
    id: 'charges',
    group: 'billing',
    icon: 'chart-box-outline',
    labelKeys: { home: 'charges.shortTitle', menu: 'charges.title' },
    route: { name: 'Charges' },
    permission: 'billing',
  },
  {
    id: 'autopay',
    group: 'billing',
    icon: 'autorenew',
    labelKeys: { menu: 'autopay.title' },
    route: { name: 'Autopay' },
    permission: 'autopay',
  },
  {
    id: 'services',
    group: 'billing',
    icon: 'router-wireless',
    labelKeys: { menu: 'services.title' },
    route: { name: 'Services' },
    permission: 'billing',
  },
  {
    id: 'offers',
    group: 'billing',
    icon: 'gift-outline',
    labelKeys: { menu: 'offers.shortTitle' },
    route: { name: 'Offers' },
    permission: 'offers',
  },
  {
    id: 'tv',
    group: 'home',
    icon: 'television',
    labelKeys: { home: 'tv.title' },
    route: { name: 'Tabs', params: { screen: 'Tv' } },
    permission: 'tv',
    isAvailable: account => hasFeature(account, 'tv'),
  },
  {
    id: 'cameras',
    group: 'home',
    icon: 'video-outline',
    labelKeys: { home: 'cameras.title' },
    route: { name: 'Tabs', params: { screen: 'Cameras' } },
    permission: 'cameras',
    isAvailable: account => hasFeature(account, 'cameras'),
  },
  {
    id: 'intercoms',
    group: 'home',
    icon: 'doorbell-video',
    labelKeys: { home: 'access.intercom.title' },
    route: {
      name: 'Tabs',
      params: { screen: 'Access', params: { section: 'intercoms' } },
    },
    permission: 'doors',
  },
  {
    id: 'barriers',
    group: 'home',
    icon: 'boom-gate-outline',
    labelKeys: { home: 'access.barrier.title' },
    route: {
      name: 'Tabs',
      params: { screen: 'Access', params: { section: 'barriers' } },
    },
    permission: 'doors',
  },
  {
    id: 'complex',
    group: 'home',
    icon: 'home-city-outline',
    labelKeys: { home: 'complex.title', menu: 'complex.title' },
    route: { name: 'Complex' },
    permission: 'complex',
  },
  {
    id: 'passes',
    group: 'home',
    icon: 'badge-account-horizontal-outline',
    labelKeys: { menu: 'passes.title' },
    route: {
      name: 'Tabs',
      params: { screen: 'Access', params: { section: 'passes' } },
    },
    permission: 'passes',
  },
  {
    id: 'doorLog',
    group: 'home',
    icon: 'history',
    labelKeys: { menu: 'doorLog.title' },
    route: { name: 'DoorLog' },
    permission: 'doors',
  },
  {
    id: 'downloads',
    group: 'home',
    icon: 'tray-arrow-down',
    labelKeys: { menu: 'clips.title' },
    route: { name: 'Downloads' },
    permission: 'cameras',
    isAvailable: account => hasFeature(account, 'cameras'),
  },
  {
    id: 'household',
    group: 'home',
    icon: 'account-multiple-outline',
    labelKeys: { menu: 'household.title' },
    route: { name: 'Household' },
  },
  {
    id: 'support',
    group: 'support',
    icon: 'headset',
    labelKeys: { home: 'support.title', menu: 'support.title' },
    route: { name: 'NewTicket' },
    permission: 'support',
  },
  {
    id: 'requests',
    group: 'support',
    icon: 'clipboard-text-outline',
    labelKeys: { menu: 'requests.title' },
    route: { name: 'Requests' },
    permission: 'support',
  },
  {
    id: 'help',
    group: 'support',
    icon: 'help-circle-outline',
    labelKeys: { menu: 'help.title' },
    route: { name: 'Help' },
  },
  {
    id: 'contacts',
    group: 'support',
    icon: 'phone-outline',
    labelKeys: { menu: 'help.contacts' },
    route: { name: 'Contacts' },
  },
  {
    id: 'profile',
    group: 'account',
    icon: 'account-outline',
    labelKeys: { menu: 'profile.title' },
    route: { name: 'Profile' },
  },
  {
    id: 'settings',
    group: 'account',
    icon: 'cog-outline',
    labelKeys: { menu: 'settings.title' },
    route: { name: 'Settings' },
  },
  {
    id: 'linkContract',
    group: 'account',
    icon: 'link-variant-plus',
    labelKeys: { menu: 'linkContract.title' },
    route: { name: 'LinkContract' },
    isAvailable: canLinkContracts,
  },
];

export interface Shortcut {
  id: string;
  group: ShortcutGroup;
  icon: IconName;
  label: string;
  open(): void;
}

/** Returns the shortcuts of `placement` that the user can open. */
export function useShortcuts(placement: Placement): Shortcut[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const { role } = useContract();

  return SHORTCUTS.flatMap(
    ({ id, group, icon, labelKeys, route, permission, isAvailable }) => {
      const labelKey = labelKeys[placement];
      const isPermitted = !permission || hasPermission(role, permission);
      const isHidden = HIDEABLE_MENU_IDS.some(
        menuId => menuId === id && !hasFeature(account, menuId),
      );
      if (
        !labelKey ||
        isHidden ||
        !isPermitted ||
        isAvailable?.(account) === false
      ) {
        return [];
      }
      return {
        id,
        group,
        icon,
        label: t(labelKey),
        // A nested navigator ignores a params object that it has already handled.
        open: () =>
          navigation.dispatch(
            CommonActions.navigate(
              route.name,
              route.params && { ...route.params },
            ),
          ),
      };
    },
  );
}
