import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '@/components/Icon';
import { COLORS, SHADOWS, SPACING } from '@/constants/theme';
import { MapScreen } from '@/screens/map/MapScreen';
import { ReportsScreen } from '@/screens/reports/ReportsScreen';
import { ShipmentsScreen } from '@/screens/shipments/ShipmentsScreen';
import { StacksScreen } from '@/screens/stacks/list/StacksScreen';
import { TallyScreen } from '@/screens/tally/TallyScreen';

import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 62;
const TAB_ICONS: Record<keyof TabRoutes, { active: IconName; inactive: IconName }> = {
  Stacks: { active: 'layers', inactive: 'layers-outline' },
  Map: { active: 'map', inactive: 'map-outline' },
  Tally: { active: 'clipboard', inactive: 'clipboard-outline' },
  Shipments: {
    active: { material: 'truck-delivery' },
    inactive: { material: 'truck-delivery-outline' },
  },
  Reports: { active: 'document-text', inactive: 'document-text-outline' },
};

const Tab = createBottomTabNavigator<TabRoutes>();

function getTabOptions(name: keyof TabRoutes, bottomInset: number): BottomTabNavigationOptions {
  const { active, inactive } = TAB_ICONS[name];
  return {
    headerShown: false,
    tabBarAccessibilityLabel: name,
    tabBarActiveTintColor: COLORS.primary,
    tabBarInactiveTintColor: COLORS.textSecondary,
    tabBarLabelPosition: 'below-icon',
    // Five labels fill the width of a small phone.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: styles.label,
    tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + bottomInset }],
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? active : inactive} size={24} color={color} />
    ),
  };
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name, insets.bottom)}>
      <Tab.Screen name="Stacks" component={StacksScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Tally" component={TallyScreen} />
      <Tab.Screen name="Shipments" component={ShipmentsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: SPACING.xs, borderTopWidth: 0, ...SHADOWS.bottomBar },
  label: {
    marginHorizontal: -SPACING.xs,
    fontFamily: 'System',
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
  },
});
