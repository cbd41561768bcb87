import { SECOND_MS } from '@kinbell/domain';
import { useEffect, useState } from 'react';

import { useCore, useFamilySelector } from '../state/hooks';

/** Covers the refetch after a connection, during which the stored circle is still outdated. */
const REFETCH_DELAY_MS = 2 * SECOND_MS;

export function useIsPhoneConnected(): boolean {
  const { clock } = useCore();
  const isOnline = useFamilySelector(state => state.connection.status === 'online');
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!isOnline) return;
    const cancelTimer = clock.setTimeout(() => setHasDelayElapsed(true), REFETCH_DELAY_MS);
    return () => {
      cancelTimer();
      setHasDelayElapsed(false);
    };
  }, [clock, isOnline]);

  return hasDelayElapsed;
}
