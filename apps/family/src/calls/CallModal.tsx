import { selectCurrentCall } from '@kinbell/client';
import { useTheme } from '@kinbell/ui';
import type { ReactElement } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { selectCircles } from '../circles/circleSlice';
import { CallEndedScreen } from '../screens/CallEndedScreen';
import { CallScreen } from '../screens/CallScreen';
import { useFamilySelector, useServices } from '../state/hooks';

/** Shows the current call outside the navigator, so no navigation can hide a running camera. */
export function CallModal(): ReactElement | null {
  const { calls } = useServices();
  const { colors } = useTheme();
  const call = useFamilySelector(selectCurrentCall);
  const circles = useFamilySelector(selectCircles);
  if (!call) return null;
  const seniorName = circles?.find(({ id }) => id === call.circleId)?.seniorName ?? '';

  // Android Back closes the outcome, but does not hang up.
  function handleBackPress(): void {
    if (call?.outcome) calls.closeCall();
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={handleBackPress}>
      <SafeAreaProvider>
        <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
          {call.outcome ? (
            <CallEndedScreen call={call} outcome={call.outcome} seniorName={seniorName} />
          ) : (
            <CallScreen call={call} seniorName={seniorName} />
          )}
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 12, padding: 16 },
});
