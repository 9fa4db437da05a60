import {
  type ContractPermission,
  type FeatureId,
  hasPermission,
} from '@domivo/domain';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { hasFeature, useAccount, useContract } from '../hooks/useAccount';
import { AccessScreen } from '../screens/access/AccessScreen';
import { useAccessSections } from '../screens/access/sections';
import { CamerasScreen } from '../screens/cameras/CamerasScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { TvScreen } from '../screens/tv/TvScreen';
import type { TabParamList } from './routes';

interface TabDefinition {
  id: keyof TabParamList;
  labelKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
  component: ComponentType;
  permission?: ContractPermission;
  featureId?: FeatureId;
}

const TABS: TabDefinition[] = [
  {
    id: 'Home',
    labelKey: 'home.title',
    icon: 'home-outline',
    selectedIcon: 'home',
    component: HomeScreen,
  },
  {
    id: 'Tv',
    labelKey: 'tv.title',
    icon: 'television',
    selectedIcon: 'television-play',
    component: TvScreen,
    permission: 'tv',
    featureId: 'tv',
  },
  {
    id: 'Cameras',
    labelKey: 'cameras.title',
    icon: 'video-outline',
    selectedIcon: 'video',
    component: CamerasScreen,
    permission: 'cameras',
    featureId: 'cameras',
  },
  {
    id: 'Access',
    labelKey: 'access.title',
    icon: 'key-outline',
    selectedIcon: 'key',
    component: AccessScreen,
  },
  {
    id: 'Menu',
    labelKey: 'menu.title',
    icon: 'view-grid-outline',
    selectedIcon: 'view-grid',
    component: MenuScreen,
  },
];

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(
  tab: TabDefinition,
  label: string,
): BottomTabNavigationOptions {
  return {
    tabBarAccessibilityLabel: label,
    tabBarLabel: ({ focused }) => (
      <AppText
        variant="chip"
        color={focused ? 'primary' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    ),
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? tab.selectedIcon : tab.icon}
        color={focused ? 'primary' : 'muted'}
      />
    ),
  };
}

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const account = useAccount();
  const { role } = useContract();
  const hasAccessSections = useAccessSections().length > 0;
  const tabs = TABS.filter(
    ({ id, permission, featureId }) =>
      (id !== 'Access' || hasAccessSections) &&
      (!permission || hasPermission(role, permission)) &&
      (!featureId || hasFeature(account, featureId)),
  );

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {tabs.map(tab => (
        <Tab.Screen
          key={tab.id}
          name={tab.id}
          component={tab.component}
          options={createTabOptions(tab, t(tab.labelKey))}
        />
      ))}
    </Tab.Navigator>
  );
}
