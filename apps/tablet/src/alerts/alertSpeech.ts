import { formatList, joinSentences, type Locale, type Occurrence } from '@kinbell/domain';

import { selectSeniorName } from '../circle/circleSlice';
import { selectLocale } from '../device/deviceSlice';
import { alertMessages } from '../locales/alertMessages';
import { selectRingingOccurrences } from '../reminders/scheduleSlice';
import type { TabletState } from '../state/store';
import { type Receipt, selectIsCameraUnavailable } from './alertSlice';

export function selectIsAskingForVideo(state: TabletState): boolean {
  const [occurrence] = selectRingingOccurrences(state);
  return Boolean(occurrence?.isAwaitingVideo) && !selectIsCameraUnavailable(state);
}

export function selectAlertQuestion(state: TabletState): string {
  const t = alertMessages.getTranslator(selectLocale(state));
  return t(selectIsAskingForVideo(state) ? 'videoRequest' : 'question');
}

/** Announces every ringing occurrence and asks about the first. Empty when none is ringing. */
export function selectAlertPrompt(state: TabletState): string {
  const ringing = selectRingingOccurrences(state);
  if (!ringing[0]) return '';
  const locale = selectLocale(state);
  const t = alertMessages.getTranslator(locale);
  const { title, note, isAwaitingVideo } = ringing[0];
  const values = { name: selectSeniorName(state), title };
  const titles = formatList(
    ringing.map(occurrence => occurrence.title),
    locale
  );

  // Repeating the title as a reminder, or its note, could prompt a second dose.
  if (isAwaitingVideo) {
    const otherTitles = formatList(
      ringing.slice(1).map(occurrence => occurrence.title),
      locale
    );
    const others = otherTitles && t('otherReminders', { titles: otherTitles });
    const sentences = selectIsAskingForVideo(state)
      ? [t('videoPrompt', values), others]
      : [t('cameraUnavailable'), others, t('repeatedQuestion', { title })];
    return joinSentences(sentences, locale);
  }
  return joinSentences(
    [
      selectIsCameraUnavailable(state) ? t('cameraUnavailable') : null,
      ringing.length > 1
        ? t('groupPrompt', { ...values, titles, count: ringing.length })
        : t('prompt', values),
      note,
      t('question'),
    ],
    locale
  );
}

export function getCallAnnouncement(state: TabletState, { title, note }: Occurrence): string {
  const locale = selectLocale(state);
  const t = alertMessages.getTranslator(locale);
  return joinSentences([t('prompt', { name: selectSeniorName(state), title }), note], locale);
}

export function getReceiptText({ kind, status, previous }: Receipt, locale: Locale): string {
  const t = alertMessages.getTranslator(locale);
  if (kind === 'snooze') return t('snoozeReceipt');
  return joinSentences(
    [
      kind === 'videoFallback' ? t('cameraUnavailable') : null,
      t(status === 'unsaved' ? 'unsavedReceipt' : 'confirmationReceipt', { title: previous.title }),
    ],
    locale
  );
}
