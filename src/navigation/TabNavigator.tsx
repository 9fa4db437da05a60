import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { TYPOGRAPHY } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import type { TabParamList } from './routes';

interface TabDefinition {
  id: keyof TabParamList;
  labelKey: ParseKeys;
  icon: IconName;
  selectedIcon: IconName;
  component: ComponentType;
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
    title: label,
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
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: TYPOGRAPHY.chip,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(tab => (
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
