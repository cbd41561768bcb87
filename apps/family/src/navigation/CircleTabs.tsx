import { AppText, useMessages, useTheme } from '@kinbell/ui';
import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ImageIcon from 'lucide-react-native/icons/image';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigationMessages } from '../locales/navigationMessages';
import { useNotificationNavigation } from '../notifications/useNotificationNavigation';
import { DashboardScreen } from '../screens/DashboardScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { PhotosScreen } from '../screens/PhotosScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { TodosScreen } from '../screens/TodosScreen';
import type { TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 60;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color, focused, size }) => (
      <Icon color={color} size={size} strokeWidth={focused ? 2.5 : 1.75} />
    ),
    // The bar has a fixed height, which would clip a scaled label.
    tabBarLabel: ({ color, focused }) => (
      <AppText
        allowFontScaling={false}
        isBold={focused}
        numberOfLines={1}
        style={[styles.label, { color }]}
      >
        {title}
      </AppText>
    ),
  };
}

export function CircleTabs(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const t = useMessages(navigationMessages);
  useNotificationNavigation();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textMuted,
        // Each tab starts from its label's width, because "Recordatorios" exceeds a fifth of 360 dp.
        tabBarItemStyle: { flex: undefined, flexBasis: 'auto', flexGrow: 1 },
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Today"
        component={DashboardScreen}
        options={createTabOptions(t('today'), Sun)}
      />
      <Tab.Screen
        name="Reminders"
        component={RemindersScreen}
        options={createTabOptions(t('reminders'), Bell)}
      />
      <Tab.Screen
        name="Todos"
        component={TodosScreen}
        options={createTabOptions(t('todos'), ListChecks)}
      />
      <Tab.Screen
        name="Photos"
        component={PhotosScreen}
        options={createTabOptions(t('photos'), ImageIcon)}
      />
      <Tab.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(t('more'), Ellipsis)}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 12, lineHeight: 16 },
});
