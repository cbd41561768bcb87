import type { Locale } from '../i18n/locale';
import { LANGUAGES } from './languages';
import { containsPhrase } from './phraseMatcher';
import { MAX_TRANSCRIPT_LENGTH, tokenizeTranscript } from './tokenizeTranscript';

/**
 * True when a language model's reply says how much, when or whether to take a medicine. A text
 * longer than MAX_TRANSCRIPT_LENGTH cannot be checked in full, and counts as advice.
 */
export function containsDosingAdvice(text: string, locale: Locale): boolean {
  if (text.length > MAX_TRANSCRIPT_LENGTH) return true;
  // A model may answer in English whatever language it was asked to use.
  return [...new Set<Locale>([locale, 'en'])].some(language =>
    containsPhrase(tokenizeTranscript(text, language), LANGUAGES[language].dosingAdvice)
  );
}
