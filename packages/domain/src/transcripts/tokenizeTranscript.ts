import type { Locale } from '../i18n/locale';
import { convertToSimplified } from './zh/convertToSimplified';

/** Bounds the matching time. A spoken turn of one minute has about 900 characters. */
export const MAX_TRANSCRIPT_LENGTH = 2000;

/** Rewrites that give each variant spelling the one form that the phrase tables use. */
const SUBSTITUTIONS: Record<Locale, [pattern: RegExp, replacement: string][]> = {
  en: [
    [/['’]ll\b/g, ' will'],
    [/['’]/g, ''],
    [/\bill(?= (do|take|get|have|go|be)\b)/g, 'i will'],
    [/\b(cant|cannot)\b/g, 'can not'],
    [/\bwont\b/g, 'will not'],
    [/\b(do|does|did|have|has|had|is|are|was|were|could|should|would)nt\b/g, '$1 not'],
    [/\b(i|you|we|they)ve\b/g, '$1 have'],
    [/\b(you|they)re\b/g, '$1 are'],
    [/\b(it|that|what|there|how|when|where|who|he|she|someone|somebody|something)s\b/g, '$1 is'],
    [/\bim\b/g, 'i am'],
    [/\b(i|that)d\b/g, '$1 would'],
    [/\bgonna\b/g, 'going to'],
    [/\bwanna\b/g, 'want to'],
    [/\b(todos?|to[ -]dos)\b/g, 'to do list'],
    [/\blist list\b/g, 'list'],
    [/\bokay\b/g, 'ok'],
    [/\balright\b/g, 'all right'],
  ],
  // Without its accent, "tomé" (I took) is the imperative "tome", so the subject is made explicit.
  es: [[/^[¡\s]*([a-z]{3,}é)(?![a-z])/, 'yo $1']],
  zh: [
    [/([会点弯事])儿/g, '$1'],
    [/甚么/g, '什么'],
  ],
};

export function removeDiacritics(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}

/**
 * Splits `transcript` into lowercase words without diacritics, numbers, and single characters of
 * other scripts, with Chinese in its Simplified form. Punctuation is dropped.
 */
export function tokenizeTranscript(transcript: string, locale: Locale): string[] {
  let text = transcript.slice(0, MAX_TRANSCRIPT_LENGTH).normalize('NFKC').toLowerCase();
  text = convertToSimplified(text);
  for (const [pattern, replacement] of SUBSTITUTIONS[locale]) {
    text = text.replace(pattern, replacement);
  }
  return removeDiacritics(text).match(/[a-z]+|\d+|[\u0370-\u1fff]|[\u3040-\ud7ff]/g) ?? [];
}

export function hasQuestionMark(transcript: string): boolean {
  return /[?¿？]/.test(transcript);
}
