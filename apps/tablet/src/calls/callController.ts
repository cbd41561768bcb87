import {
  type CallService,
  observeStore,
  selectCurrentCall,
  startCallService,
} from '@kinbell/client';
import { type CancelTimer, SECOND_MS } from '@kinbell/domain';

import { activityReleased, activityRequested } from '../activity/activitySlice';
import type { PairedCore } from '../runtime/core';

export const OUTCOME_DURATION_MS = 8 * SECOND_MS;

/**
 * Requests the `call` activity while a call is on screen. That activity suppresses reminder
 * prompts, so an ended call closes by itself.
 */
export function startCallController(core: PairedCore): CallService {
  const { clock, store, onStop } = core;
  const calls = startCallService(core);
  let cancelClose: CancelTimer | undefined;

  onStop(
    observeStore(
      store,
      state => selectCurrentCall(state)?.phase,
      phase => {
        cancelClose?.();
        if (phase === 'ended') cancelClose = clock.setTimeout(calls.closeCall, OUTCOME_DURATION_MS);
        store.dispatch(phase ? activityRequested('call') : activityReleased('call'));
      }
    )
  );
  return calls;
}
