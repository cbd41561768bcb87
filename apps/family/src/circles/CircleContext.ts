import type { CircleDetails, Member } from '@kinbell/domain';
import { createContext, use } from 'react';

import { useServices } from '../state/hooks';

export const CircleContext = createContext<CircleDetails | undefined>(undefined);

/** Returns the open circle. Its screens are removed when another circle opens. */
export function useCircle(): CircleDetails {
  const circle = use(CircleContext);
  if (!circle) throw new Error('useCircle requires an open circle');
  return circle;
}

export function useMembership(): Member {
  const { accountId } = useServices();
  return useCircle().members.find(member => member.accountId === accountId)!;
}
