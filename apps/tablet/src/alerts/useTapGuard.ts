import { useEffect, useState } from 'react';

import { useCore } from '../state/hooks';

export const TAP_GUARD_MS = 1000;

/**
 * Returns true for 1 s after mounting and after `contentKey` changes. Disabling buttons for that
 * time stops a double tap, or a tap meant for the previous screen, from reaching new content.
 */
export function useTapGuard(contentKey: string): boolean {
  const { clock } = useCore();
  const [releasedKey, setReleasedKey] = useState<string | null>(null);
  useEffect(
    () => clock.setTimeout(() => setReleasedKey(contentKey), TAP_GUARD_MS),
    [clock, contentKey]
  );
  return releasedKey !== contentKey;
}
