import { observeStore } from '@kinbell/client';

import { startAbortableTask } from '../activity/abortableTask';
import { selectCurrentActivity } from '../activity/activitySlice';
import { selectLocale } from '../device/deviceSlice';
import { settingsMessages } from '../locales/settingsMessages';
import type { TabletCore } from '../runtime/core';

/** Speaks a sentence until any activity starts, and returns a function that stops it. */
export function startVoiceSample({ store, voice, logError }: TabletCore): () => void {
  const t = settingsMessages.getTranslator(selectLocale(store.getState()));
  const abortSample = startAbortableTask(logError, signal =>
    voice.speakText(t('voiceSample'), { signal })
  );
  const unsubscribe = observeStore(store, selectCurrentActivity, activity => {
    if (activity) abortSample();
  });
  return () => {
    unsubscribe();
    abortSample();
  };
}
