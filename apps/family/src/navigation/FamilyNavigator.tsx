import { createNavigationTheme, useTheme } from '@kinbell/ui';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { selectAccount } from '../account/accountSlice';
import { CircleContext } from '../circles/CircleContext';
import { selectCurrentCircle } from '../circles/circleSlice';
import { AccountScreen } from '../screens/AccountScreen';
import { AddMediaItemScreen } from '../screens/AddMediaItemScreen';
import { AddTabletScreen } from '../screens/AddTabletScreen';
import { CirclesScreen } from '../screens/CirclesScreen';
import { CityPickerScreen } from '../screens/CityPickerScreen';
import { ConfirmationVideoScreen } from '../screens/ConfirmationVideoScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../screens/ForgotPasswordScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { JoinCircleScreen } from '../screens/JoinCircleScreen';
import { MediaItemsScreen } from '../screens/MediaItemsScreen';
import { MembersScreen } from '../screens/MembersScreen';
import { ReminderEditorScreen } from '../screens/ReminderEditorScreen';
import { ReplaceTabletScreen } from '../screens/ReplaceTabletScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { RoutineEditorScreen } from '../screens/RoutineEditorScreen';
import { RoutinesScreen } from '../screens/RoutinesScreen';
import { SendPhotoScreen } from '../screens/SendPhotoScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { VerifyEmailScreen } from '../screens/VerifyEmailScreen';
import { useFamilySelector } from '../state/hooks';
import { CircleTabs } from './CircleTabs';
import type { FamilyRoutes } from './routes';

const Stack = createNativeStackNavigator<FamilyRoutes>();

/** The first available screen is the root. Opening another circle resets the navigation state. */
export function FamilyNavigator(): ReactElement {
  const theme = useTheme();
  const account = useFamilySelector(selectAccount);
  const currentCircle = useFamilySelector(selectCurrentCircle);
  const circle = account ? currentCircle : undefined;
  const membership = circle?.members.find(({ accountId }) => accountId === account?.id);

  return (
    <CircleContext value={circle}>
      <NavigationContainer key={circle?.id} theme={createNavigationTheme(theme)}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {circle && (
            <>
              <Stack.Screen name="Tabs" component={CircleTabs} />
              <Stack.Screen name="ReminderEditor" component={ReminderEditorScreen} />
              <Stack.Screen name="SendPhoto" component={SendPhotoScreen} />
              <Stack.Screen name="Routines" component={RoutinesScreen} />
              <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
              <Stack.Screen name="MediaItems" component={MediaItemsScreen} />
              <Stack.Screen name="AddMediaItem" component={AddMediaItemScreen} />
              <Stack.Screen name="CityPicker" component={CityPickerScreen} />
            </>
          )}
          {membership?.seesConfirmations && (
            <>
              <Stack.Screen name="History" component={HistoryScreen} />
              <Stack.Screen name="ConfirmationVideo" component={ConfirmationVideoScreen} />
            </>
          )}
          {membership?.role === 'owner' && (
            <>
              <Stack.Screen name="Members" component={MembersScreen} />
              <Stack.Screen name="ReplaceTablet" component={ReplaceTabletScreen} />
            </>
          )}
          {account ? (
            <>
              <Stack.Screen name="Circles" component={CirclesScreen} />
              <Stack.Screen name="AddTablet" component={AddTabletScreen} />
              <Stack.Screen name="JoinCircle" component={JoinCircleScreen} />
              <Stack.Screen name="Account" component={AccountScreen} />
              <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
              {!account.emailVerifiedAt && (
                <Stack.Screen name="VerifyEmail" component={VerifyEmailScreen} />
              )}
            </>
          ) : (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
              <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </CircleContext>
  );
}
