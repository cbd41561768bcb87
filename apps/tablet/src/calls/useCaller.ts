import type { CurrentCall } from '@kinbell/client';
import type { Member } from '@kinbell/domain';
import { useMessages } from '@kinbell/ui';

import { selectMember } from '../circle/circleSlice';
import { callMessages } from '../locales/callMessages';
import { useTabletSelector } from '../state/hooks';

/** `member` is undefined when the caller has been removed, or joined after the last sync. */
export function useCaller({ callerId }: CurrentCall): { member?: Member; name: string } {
  const t = useMessages(callMessages);
  const member = useTabletSelector(state => selectMember(state, callerId));
  return { member, name: member?.displayName ?? t('unknownCaller') };
}
