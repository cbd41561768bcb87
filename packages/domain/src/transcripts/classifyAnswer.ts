import type { Locale } from '../i18n/locale';
import { LANGUAGES } from './languages';
import type { Phrases } from './phraseAutomaton';
import { consistsOfPhrases } from './phraseMatcher';
import { hasQuestionMark, tokenizeTranscript } from './tokenizeTranscript';

export type Answer = 'yes' | 'no' | 'unknown';

/** Classifies the answer to an offer such as "Shall I add it?". A mixed answer is `unknown`. */
export function classifyAnswer(transcript: string, locale: Locale): Answer {
  const { answers, replies } = LANGUAGES[locale];
  const tokens = tokenizeTranscript(transcript, locale);
  const consistsOfAny = (tables: Phrases[]): boolean =>
    tables.some(phrases =>
      consistsOfPhrases(tokens, phrases, [...tables, replies.courtesy, replies.filler])
    );

  if (consistsOfAny([answers.refusal, replies.decline])) return 'no';
  if (hasQuestionMark(transcript)) return 'unknown';
  return consistsOfAny([answers.acceptance, replies.affirmation]) ? 'yes' : 'unknown';
}
