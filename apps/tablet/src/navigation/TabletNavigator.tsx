import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { HomeIdleDetector } from '../photos/HomeIdleDetector';
import { HomeScreen } from '../screens/HomeScreen';
import { MediaScreen } from '../screens/MediaScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TodosScreen } from '../screens/TodosScreen';
import { GamesScreen } from '../screens/GamesScreen';
import { UnpairScreen } from '../screens/UnpairScreen';
import { WordScrambleScreen } from '../screens/WordScrambleScreen';
import { SlidingPuzzleScreen } from '../screens/SlidingPuzzleScreen';
import type { TabletRoutes } from './routes';

const Stack = createNativeStackNavigator<TabletRoutes>();

export function TabletNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Screen
        name="Home"
        component={HomeScreen}
        layout={({ children }) => <HomeIdleDetector>{children}</HomeIdleDetector>}
      />
      <Stack.Screen name="Today" component={TodayScreen} />
      <Stack.Screen name="Todos" component={TodosScreen} />
      <Stack.Screen name="Setup" component={SetupScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Unpair" component={UnpairScreen} />
      <Stack.Screen name="Media" component={MediaScreen} />
      <Stack.Screen name="Games" component={GamesScreen} />
      <Stack.Screen name="WordScramble" component={WordScrambleScreen} />
      <Stack.Screen name="SlidingPuzzle" component={SlidingPuzzleScreen} />
    </Stack.Navigator>
  );
}
