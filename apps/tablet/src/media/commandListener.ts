import { observeStore } from '@kinbell/client';
import { classifyMediaCommand, MEDIA_COMMANDS, type MediaCommand } from '@kinbell/domain';

import { startAbortableTask, waitForDelay } from '../activity/abortableTask';
import { selectForegroundActivity } from '../activity/foregroundActivity';
import { selectLocale } from '../device/deviceSlice';
import { mediaMessages } from '../locales/mediaMessages';
import type { PairedCore } from '../runtime/core';
import type { TabletState } from '../state/store';

const RECOGNITION_RETRY_DELAY_MS = 5000;

function selectIsCurrent(state: TabletState): boolean {
  return selectForegroundActivity(state) === 'media';
}

/** Listens for spoken commands while `media` is the current activity. */
export function startCommandListener(
  { clock, store, voice, logError, onStop }: PairedCore,
  runCommand: (command: MediaCommand) => void
): void {
  let abortListening: (() => void) | undefined;

  function handleSegment(segment: string): void {
    const command = classifyMediaCommand(segment, selectLocale(store.getState()));
    if (command) runCommand(command);
  }

  /** Classifies each segment separately, because a soundtrack keeps the turn from ending. */
  async function listenForCommands(signal: AbortSignal): Promise<void> {
    for (;;) {
      const t = mediaMessages.getTranslator(selectLocale(store.getState()));
      let interimSegment = '';
      const { status } = await voice.listenForTurn({
        signal,
        timeoutMs: Infinity,
        expectedPhrases: MEDIA_COMMANDS.map(command => t(command)),
        onSegment(segment, isFinal) {
          interimSegment = isFinal ? '' : segment;
          if (isFinal) handleSegment(segment);
        },
      });
      // The recognizer may give a single word no final result.
      if (interimSegment) handleSegment(interimSegment);
      if (status === 'failed') await waitForDelay(clock, RECOGNITION_RETRY_DELAY_MS, signal);
    }
  }

  onStop(() => abortListening?.());
  onStop(
    observeStore(store, selectIsCurrent, isCurrent => {
      abortListening?.();
      if (isCurrent) abortListening = startAbortableTask(logError, listenForCommands);
    })
  );
}
