import type { Locale } from '../i18n/locale';
import { LANGUAGES } from './languages';
import { consistsOfPhrases } from './phraseMatcher';
import { hasQuestionMark, tokenizeTranscript } from './tokenizeTranscript';

export type Reply = 'confirm' | 'snooze' | 'decline' | 'unknown';

/** True when `transcript` states that the task is complete, rather than only agreeing. */
export function isCompletionStatement(transcript: string, locale: Locale): boolean {
  const { completion, affirmation, filler } = LANGUAGES[locale].replies;
  const tokens = tokenizeTranscript(transcript, locale);
  return (
    !hasQuestionMark(transcript) && consistsOfPhrases(tokens, completion, [affirmation, filler])
  );
}

/**
 * Classifies a reply to "Have you done it?". Every token must belong to a known phrase, so
 * negation, doubt, another day, another person or television dialogue prevents a confirmation
 * without being listed anywhere.
 */
export function classifyReply(transcript: string, locale: Locale): Reply {
  const { affirmation, snooze, decline, filler } = LANGUAGES[locale].replies;
  const tokens = tokenizeTranscript(transcript, locale);

  if (isCompletionStatement(transcript, locale)) return 'confirm';
  if (!hasQuestionMark(transcript) && consistsOfPhrases(tokens, affirmation, [filler])) {
    return 'confirm';
  }
  if (consistsOfPhrases(tokens, decline, [filler])) return 'decline';
  return consistsOfPhrases(tokens, snooze, [affirmation, decline, filler]) ? 'snooze' : 'unknown';
}
