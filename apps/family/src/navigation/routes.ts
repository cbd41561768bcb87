import type { Occurrence, Reminder } from '@kinbell/domain';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Reminders: undefined;
  Todos: undefined;
  More: undefined;
};

export type FamilyRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  Circles: undefined;
  AddTablet: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  History: { localDate: string };
  ConfirmationVideo: { occurrence: Occurrence };
  ReminderEditor: { reminder?: Reminder };
};

export type ScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<
  FamilyRoutes,
  Name
>;

export function useFamilyNavigation(): NativeStackNavigationProp<FamilyRoutes> {
  return useNavigation();
}
