import type { Locale } from '../i18n/locale';
import { type DueReminder, isAboutReminder } from './isAboutReminder';
import { LANGUAGES } from './languages';
import { consistsOfPhrases, containsPhrase } from './phraseMatcher';
import { hasQuestionMark, MAX_TRANSCRIPT_LENGTH, tokenizeTranscript } from './tokenizeTranscript';

export type Reply = 'confirm' | 'snooze' | 'decline' | 'unknown';

/** True when `transcript` states that the task is complete, rather than only agreeing. */
export function isCompletionStatement(
  transcript: string,
  locale: Locale,
  reminder?: DueReminder
): boolean {
  const { completion, affirmation, courtesy, filler, idioms } = LANGUAGES[locale].replies;
  const tokens = tokenizeTranscript(transcript, locale);
  return (
    !hasQuestionMark(transcript) &&
    consistsOfPhrases(tokens, completion, [affirmation, courtesy, filler]) &&
    !containsPhrase(tokens, { phrases: idioms }) &&
    isAboutReminder(tokens, locale, reminder)
  );
}

function isAffirmation(transcript: string, locale: Locale): boolean {
  const { affirmation, courtesy, idioms } = LANGUAGES[locale].replies;
  const tokens = tokenizeTranscript(transcript, locale);
  return (
    !hasQuestionMark(transcript) &&
    consistsOfPhrases(tokens, affirmation, [courtesy]) &&
    !containsPhrase(tokens, { phrases: idioms })
  );
}

/**
 * Classifies a reply to "Have you done it?". Every token of a confirmation must belong to a known
 * phrase, so negation, doubt, another day, another person or television dialogue prevents one
 * without being listed. A statement about a task or time other than `reminder`'s is `unknown`.
 */
export function classifyReply(transcript: string, locale: Locale, reminder?: DueReminder): Reply {
  if (transcript.length > MAX_TRANSCRIPT_LENGTH) return 'unknown';
  if (isAffirmation(transcript, locale) || isCompletionStatement(transcript, locale, reminder)) {
    return 'confirm';
  }
  const { affirmation, snooze, decline, courtesy, filler, contrast } = LANGUAGES[locale].replies;
  const tokens = tokenizeTranscript(transcript, locale);
  const optional = [affirmation, courtesy, filler, contrast];
  if (consistsOfPhrases(tokens, decline, optional)) return 'decline';
  return consistsOfPhrases(tokens, snooze, [decline, ...optional]) ? 'snooze' : 'unknown';
}
