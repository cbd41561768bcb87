import type { Locale } from '../i18n/locale';
import { LANGUAGES } from './languages';

/** Bounds the backtracking of the request patterns. */
const MAX_REQUEST_LENGTH = 400;

function trimPunctuation(text: string): string {
  return text.replace(/^[\s,.:;¿¡"“«，。：、]+|[\s,.:;?!"”»，。：、？！]+$/g, '');
}

/** Returns the item of an `addTodo` request in its original spelling, or null if it names none. */
export function extractTodoText(transcript: string, locale: Locale): string | null {
  if (transcript.length > MAX_REQUEST_LENGTH) return null;
  const { requests, padding, placeholder } = LANGUAGES[locale].todos;
  // A recognizer may put spaces between Chinese segments.
  const request = trimPunctuation(
    transcript.replace(/\s+/g, ' ').replace(/ ?([\u3400-\u9fff]) ?/g, '$1')
  );
  const item = requests.map(pattern => pattern.exec(request)).find(Boolean)?.[1] ?? '';
  const text = trimPunctuation(trimPunctuation(item).replace(padding, ''));
  return text === '' || placeholder.test(text) ? null : text;
}
