import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { HomeScreen } from '../screens/HomeScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TodosScreen } from '../screens/TodosScreen';
import type { TabletRoutes } from './routes';

const Stack = createNativeStackNavigator<TabletRoutes>();

export function TabletNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Todos" component={TodosScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
    </Stack.Navigator>
  );
}
