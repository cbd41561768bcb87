import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Ignores Android Back while `isBlocked`. */
export function useBackButtonBlock(isBlocked: boolean): void {
  useEffect(() => {
    if (!isBlocked) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, [isBlocked]);
}
