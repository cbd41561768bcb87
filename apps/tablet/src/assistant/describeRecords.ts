import { describeConfirmations, type SpeechContext } from '@kinbell/domain';

import { selectLocale, selectTimezone } from '../device/deviceSlice';
import { selectOccurrences } from '../reminders/scheduleSlice';
import type { PairedCore } from '../runtime/core';

export function getSpeechContext({ clock, store }: PairedCore): SpeechContext {
  const state = store.getState();
  return { nowMs: clock.now(), timezone: selectTimezone(state), locale: selectLocale(state) };
}

/** Uses the tablet's occurrences, which include confirmations that the server has not received. */
export function describeLocalConfirmations(core: PairedCore): string {
  return describeConfirmations(selectOccurrences(core.store.getState()), getSpeechContext(core));
}
