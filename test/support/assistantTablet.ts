import { selectCurrentActivity } from '../../apps/tablet/src/activity/activitySlice';
import { normalizeSpaces } from '../fixtures/text';
import { runClock, startTestTablet } from './testClients';
import { waitUntil } from './waitUntil';

/** Starts the tablet of `circle`, with helpers for spoken dialogs. */
export async function startAssistantTablet(app, circle) {
  const tablet = await startTestTablet(app, { circle });
  const getSpokenText = () => normalizeSpaces(tablet.synthesizer.listTexts().join(' '));
  const isRequestPending = () => tablet.getState().dialog.isThinking;

  return Object.assign(tablet, {
    getSpokenText,
    getActivity: () => selectCurrentActivity(tablet.getState()),
    dispatch: action => tablet.getServices().store.dispatch(action),
    /** Runs the clock, except during a request, until the tablet has said `text`. */
    async waitForSpokenText(text: string) {
      await waitUntil(async () => {
        await runClock(app.clock, isRequestPending() ? 0 : 500);
        return getSpokenText().includes(text);
      });
    },
    async askAssistant(transcript: string) {
      tablet.getServices().conversation.openConversation();
      await tablet.speakTranscript(transcript);
    },
  });
}
