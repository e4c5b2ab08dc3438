import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { SyncLine } from '@/components/ui/SyncLine';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import type { TabRoutes } from '@/lib/routes/routes';
import { DashboardScreen } from '@/screens/DashboardScreen';
import { DogsScreen } from '@/screens/dogs/DogsScreen';
import { FostersScreen } from '@/screens/fosters/FostersScreen';
import { NetworkScreen } from '@/screens/network/NetworkScreen';
import { TransportScreen } from '@/screens/transport/TransportScreen';
import { coveredScreens } from './covered-screens';

const BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabRoutes>();

const icons: Record<keyof TabRoutes, [resting: GlyphName, focused: GlyphName]> = {
  Dashboard: ['view-dashboard-outline', 'view-dashboard'],
  Dogs: ['paw-outline', 'paw'],
  Fosters: ['home-outline', 'home'],
  Transport: ['truck-outline', 'truck'],
  Network: ['account-group-outline', 'account-group'],
};

const barWithSyncLine = (props: BottomTabBarProps) => (
  <>
    <SyncLine />
    <BottomTabBar {...props} />
  </>
);

export function Tabs() {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={coveredScreens.screenLayout}
      tabBar={barWithSyncLine}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: BAR_HEIGHT + bottom },
        tabBarIcon: ({ focused, color }) => (
          <Glyph name={icons[name][focused ? 1 : 0]} color={color} size={24} />
        ),
      })}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="Dogs" component={DogsScreen} />
      <Tab.Screen name="Fosters" component={FostersScreen} />
      <Tab.Screen name="Transport" component={TransportScreen} />
      <Tab.Screen name="Network" component={NetworkScreen} />
    </Tab.Navigator>
  );
}
