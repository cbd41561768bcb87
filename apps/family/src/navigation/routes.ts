import type { Occurrence, Reminder, Routine } from '@kinbell/domain';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Reminders: undefined;
  Todos: undefined;
  Photos: undefined;
  More: undefined;
};

export type FamilyRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  Account: undefined;
  VerifyEmail: undefined;
  DeleteAccount: undefined;
  Circles: undefined;
  AddTablet: undefined;
  JoinCircle: undefined;
  Members: undefined;
  ReplaceTablet: undefined;
  Tabs: NavigatorScreenParams<TabRoutes>;
  History: { localDate: string };
  ConfirmationVideo: { occurrence: Occurrence };
  ReminderEditor: { reminder?: Reminder };
  SendPhoto: { uri: string };
  Routines: undefined;
  RoutineEditor: { routine?: Routine };
  MediaItems: undefined;
  AddMediaItem: undefined;
  CityPicker: undefined;
};

export type ScreenProps<Name extends keyof FamilyRoutes> = NativeStackScreenProps<
  FamilyRoutes,
  Name
>;

export function useFamilyNavigation(): NativeStackNavigationProp<FamilyRoutes> {
  return useNavigation();
}
