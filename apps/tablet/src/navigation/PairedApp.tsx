import { createNavigationTheme, useTheme } from '@kinbell/ui';
import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectCurrentActivity } from '../activity/activitySlice';
import { ErrorBoundary } from '../activity/ErrorBoundary';
import { AlertOverlay } from '../alerts/AlertOverlay';
import { DialogOverlay } from '../assistant/DialogOverlay';
import { CallOverlay } from '../calls/CallOverlay';
import { PhotoFrameOverlay } from '../photos/PhotoFrameOverlay';
import { useCore, useTabletSelector } from '../state/hooks';
import { DictationOverlay } from '../todos/DictationOverlay';
import { TabletNavigator } from './TabletNavigator';

/** The navigator, and above it the overlay of the current activity. */
export function PairedApp(): ReactElement {
  const core = useCore();
  const theme = useTheme();
  const activity = useTabletSelector(selectCurrentActivity);
  const isCovered = activity !== null && activity !== 'media';
  return (
    <NavigationContainer theme={createNavigationTheme(theme)}>
      <View aria-hidden={isCovered} style={styles.navigator}>
        <ErrorBoundary core={core}>
          <TabletNavigator />
        </ErrorBoundary>
      </View>
      <ErrorBoundary core={core}>
        <PhotoFrameOverlay />
      </ErrorBoundary>
      <ErrorBoundary core={core}>
        <DictationOverlay />
      </ErrorBoundary>
      <ErrorBoundary core={core}>
        <DialogOverlay />
      </ErrorBoundary>
      <ErrorBoundary core={core}>
        <AlertOverlay />
      </ErrorBoundary>
      <ErrorBoundary core={core}>
        <CallOverlay />
      </ErrorBoundary>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
