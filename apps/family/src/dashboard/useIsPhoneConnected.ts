import { SECOND_MS } from '@kinbell/domain';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';

import { useCore, useFamilySelector } from '../state/hooks';

/** Covers the refetch after connecting or resuming, while the stored circle is still outdated. */
const REFETCH_DELAY_MS = 2 * SECOND_MS;

function useIsForeground(): boolean {
  const { foreground } = useCore().adapters;
  const subscribe = useCallback(
    (listener: () => void) => foreground.subscribe(listener),
    [foreground]
  );
  return useSyncExternalStore(subscribe, () => foreground.isActive());
}

export function useIsPhoneConnected(): boolean {
  const { clock } = useCore();
  const isForeground = useIsForeground();
  const isOnline = useFamilySelector(state => state.connection.status === 'online');
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const cancelTimer = clock.setTimeout(() => setHasDelayElapsed(true), REFETCH_DELAY_MS);
    return () => {
      cancelTimer();
      setHasDelayElapsed(false);
    };
  }, [clock, isOnline, isForeground]);

  return hasDelayElapsed;
}
