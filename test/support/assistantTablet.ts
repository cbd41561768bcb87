import { selectCurrentActivity } from '../../apps/tablet/src/activity/activitySlice';
import { runClock, startTestTablet } from './testClients';
import { waitUntil } from './waitUntil';

/** Starts the tablet of `circle`, with helpers for spoken dialogs. */
export async function startAssistantTablet(app, circle) {
  const tablet = await startTestTablet(app, { circle });
  const getSpokenText = () => tablet.synthesizer.listTexts().join(' ').replace(/\s/g, ' ');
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

/** Lists the kinds of the notifications that `account` has received. */
export function listNotificationKinds(app, account) {
  return app.pushSender.messages
    .filter(message => message.deviceOrAccountId === account.id)
    .map(message => message.data.kind);
}
