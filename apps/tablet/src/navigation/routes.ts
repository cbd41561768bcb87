import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabletRoutes = {
  Home: undefined;
  Today: undefined;
  Todos: undefined;
  Setup: undefined;
};

export function useTabletNavigation(): NativeStackNavigationProp<TabletRoutes> {
  return useNavigation();
}
