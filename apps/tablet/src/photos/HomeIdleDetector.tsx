import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../state/hooks';
import { homeFocusChanged } from './photoSlice';

interface HomeIdleDetectorProps {
  children: ReactNode;
}

/** Reports the focus of Home, and each touch on it, to the photo frame's idle timer. */
export function HomeIdleDetector({ children }: HomeIdleDetectorProps): ReactElement {
  const { photoFrame, store } = useServices();
  const isFocused = useIsFocused();
  useEffect(() => void store.dispatch(homeFocusChanged(isFocused)), [isFocused, store]);

  /** Returns false, so that the touch continues to its target. */
  function handleTouch(): boolean {
    photoFrame.restartIdleTimer();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouch} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
