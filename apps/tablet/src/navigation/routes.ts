import type { MediaItemKind } from '@kinbell/domain';
import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Difficulty } from '../games/difficulty';

export type TabletRoutes = {
  Home: undefined;
  Today: undefined;
  Todos: undefined;
  Setup: undefined;
  Settings: undefined;
  Unpair: undefined;
  Media: { kind: MediaItemKind };
  Games: undefined;
  WordScramble: { difficulty: Difficulty };
  SlidingPuzzle: { difficulty: Difficulty };
};

export type ScreenProps<Name extends keyof TabletRoutes> = NativeStackScreenProps<
  TabletRoutes,
  Name
>;

export function useTabletNavigation(): NativeStackNavigationProp<TabletRoutes> {
  return useNavigation();
}
