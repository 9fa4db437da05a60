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

interface ShortcutDefinition {
  /** Staff can hide the shortcut if HIDEABLE_MENU_IDS lists it. */
  id: string;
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
    icon: 'credit-card-outline',
    labelKeys: { home: 'pay.title', menu: 'pay.title' },
    route: { name: 'Pay' },
    permission: 'billing',
  },
  {
    id: 'charges',
    icon: 'chart-box-outline',
    labelKeys: { home: 'charges.shortTitle', menu: 'charges.title' },
    route: { name: 'Charges' },
    permission: 'billing',
  },
  {
    id: 'autopay',
    icon: 'autorenew',
    labelKeys: { home: 'autopay.title', menu: 'autopay.title' },
    route: { name: 'Autopay' },
    permission: 'autopay',
  },
  {
    id: 'tv',
    icon: 'television',
    labelKeys: { home: 'tv.title' },
    route: { name: 'Tabs', params: { screen: 'Tv' } },
    permission: 'tv',
    isAvailable: account => hasFeature(account, 'tv'),
  },
  {
    id: 'cameras',
    icon: 'video-outline',
    labelKeys: { home: 'cameras.title' },
    route: { name: 'Tabs', params: { screen: 'Cameras' } },
    permission: 'cameras',
    isAvailable: account => hasFeature(account, 'cameras'),
  },
  {
    id: 'intercoms',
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
    icon: 'boom-gate-outline',
    labelKeys: { home: 'access.barrier.title' },
    route: {
      name: 'Tabs',
      params: { screen: 'Access', params: { section: 'barriers' } },
    },
    permission: 'doors',
  },
  {
    id: 'passes',
    icon: 'badge-account-horizontal-outline',
    labelKeys: { menu: 'passes.title' },
    route: {
      name: 'Tabs',
      params: { screen: 'Access', params: { section: 'passes' } },
    },
    permission: 'passes',
  },
  {
    id: 'complex',
    icon: 'home-city-outline',
    labelKeys: { home: 'complex.title', menu: 'complex.title' },
    route: { name: 'Complex' },
    permission: 'complex',
  },
  {
    id: 'downloads',
    icon: 'tray-arrow-down',
    labelKeys: { menu: 'clips.title' },
    route: { name: 'Downloads' },
    permission: 'cameras',
    isAvailable: account => hasFeature(account, 'cameras'),
  },
  {
    id: 'doorLog',
    icon: 'history',
    labelKeys: { menu: 'doorLog.title' },
    route: { name: 'DoorLog' },
    permission: 'doors',
  },
  {
    id: 'services',
    icon: 'router-wireless',
    labelKeys: { home: 'services.shortTitle', menu: 'services.title' },
    route: { name: 'Services' },
    permission: 'billing',
  },
  {
    id: 'support',
    icon: 'headset',
    labelKeys: { home: 'support.title', menu: 'support.title' },
    route: { name: 'NewTicket' },
    permission: 'support',
  },
  {
    id: 'requests',
    icon: 'clipboard-text-outline',
    labelKeys: { menu: 'requests.title' },
    route: { name: 'Requests' },
    permission: 'support',
  },
  {
    id: 'offers',
    icon: 'gift-outline',
    labelKeys: { menu: 'offers.shortTitle' },
    route: { name: 'Offers' },
    permission: 'offers',
  },
  {
    id: 'household',
    icon: 'account-multiple-outline',
    labelKeys: { menu: 'household.title' },
    route: { name: 'Household' },
  },
  {
    id: 'profile',
    icon: 'account-outline',
    labelKeys: { menu: 'profile.title' },
    route: { name: 'Profile' },
  },
  {
    id: 'linkContract',
    icon: 'link-variant-plus',
    labelKeys: { menu: 'linkContract.title' },
    route: { name: 'LinkContract' },
    isAvailable: canLinkContracts,
  },
  {
    id: 'settings',
    icon: 'cog-outline',
    labelKeys: { home: 'settings.title', menu: 'settings.title' },
    route: { name: 'Settings' },
  },
  {
    id: 'help',
    icon: 'help-circle-outline',
    labelKeys: { menu: 'help.title' },
    route: { name: 'Help' },
  },
  {
    id: 'contacts',
    icon: 'phone-outline',
    labelKeys: { menu: 'help.contacts' },
    route: { name: 'Contacts' },
  },
];

export interface Shortcut {
  id: string;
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
    ({ id, icon, labelKeys, route, permission, isAvailable }) => {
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
