import type { Locale } from '../i18n/locale';
import { classifyReply } from './classifyReply';
import { LANGUAGES } from './languages';
import { containsPhrase } from './phraseMatcher';
import { type Intent, REQUEST_INTENTS } from './phraseTables';
import { tokenizeTranscript } from './tokenizeTranscript';

/** Classifies what the senior asks of the assistant. `emergency`, then `dosing`, take precedence. */
export function classifyIntent(transcript: string, locale: Locale): Intent {
  const { emergency, dosing, requests } = LANGUAGES[locale];
  const tokens = tokenizeTranscript(transcript, locale);

  if (containsPhrase(tokens, emergency)) return 'emergency';
  // `dosing` interrupts an alert, which a reply such as "can I take it in a minute" must not do.
  if (containsPhrase(tokens, dosing) && classifyReply(transcript, locale) === 'unknown') {
    return 'dosing';
  }
  return REQUEST_INTENTS.find(intent => containsPhrase(tokens, requests[intent])) ?? 'chat';
}
