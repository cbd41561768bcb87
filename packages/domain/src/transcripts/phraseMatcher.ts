import { removeDiacritics } from './tokenizeTranscript';

/**
 * Phrase templates, which match whole tokens as `tokenizeTranscript` produces them:
 *
 *     (a|b c)  one alternative           [a|b c]  one alternative, or nothing
 *     remind*  a token with this prefix  #        a number in digits
 *     _        any one token             …        a gap of up to MAX_GAP_TOKENS tokens
 *     ^ $      start and end             !(a|b)   not followed by an alternative
 *     a & b    both templates, anywhere and in any order
 */
export type Phrases = readonly string[];

export interface SearchRule {
  phrases: Phrases;
  /** Idioms and negations that are masked before `phrases` are searched, such as "fell asleep". */
  exceptions?: Phrases;
}

interface CompiledPhrases {
  searchPattern: RegExp;
  exactPattern: RegExp;
}

const MAX_GAP_TOKENS = 10;
const MAX_UTTERANCE_TOKENS = 30;

const TOKEN_START = '(?:^| )';
const OPERATOR_SOURCES: Record<string, string> = {
  '(': '(?:',
  '[': '(?:',
  ']': ')?',
  '!(': '(?!',
  '#': '\\d+ ',
  _: '\\S+ ',
  '…': `(?:\\S+ ){0,${MAX_GAP_TOKENS}}?`,
  ' ': '',
};

/** Returns the regular expression source that matches `template` in the output of `joinTokens`. */
function translateTemplate(template: string): string {
  if (template.includes('&')) {
    const parts = template.split('&').map(translateTemplate);
    return `^${parts.map(part => `(?=(?:.* )?${part})`).join('')}`;
  }
  return removeDiacritics(template).replace(
    /!\(|[([\]#_… ]|[a-z\d]+\*?|[\u3400-\u9fff]/g,
    symbol => OPERATOR_SOURCES[symbol] ?? `${symbol.replace('*', '[a-z]*')} `
  );
}

function joinTokens(tokens: string[]): string {
  return `${tokens.join(' ')} `;
}

/** Filled on first use, so that startup compiles nothing and a tablet compiles one language. */
const compiledPhrasesCache = new WeakMap<Phrases, CompiledPhrases>();

function compilePhrases(phrases: Phrases): CompiledPhrases {
  let compiled = compiledPhrasesCache.get(phrases);
  if (!compiled) {
    const source = phrases.map(translateTemplate).join('|');
    compiled = {
      searchPattern: new RegExp(`${TOKEN_START}(?:${source})`),
      exactPattern: new RegExp(`^(?:${source})$`),
    };
    compiledPhrasesCache.set(phrases, compiled);
  }
  return compiled;
}

/** True when one of the rule's phrases occurs anywhere in `tokens`, outside its exceptions. */
export function containsPhrase(tokens: string[], { phrases, exceptions }: SearchRule): boolean {
  let text = joinTokens(tokens);
  if (exceptions) text = text.split(compilePhrases(exceptions).searchPattern).join(' - ');
  return compilePhrases(phrases).searchPattern.test(text);
}

/**
 * True when all of `tokens` can be split into consecutive phrases, at least one from `required`
 * and the others from `optional`. A single token outside those phrases makes it false.
 */
export function consistsOfPhrases(
  tokens: string[],
  required: Phrases,
  optional: Phrases[]
): boolean {
  if (tokens.length > MAX_UTTERANCE_TOKENS) return false;
  // The token indexes at which a run of phrases ends, and those whose run has a required phrase.
  const boundaries = new Set([0]);
  const satisfiedBoundaries = new Set<number>();

  for (let start = 0; start < tokens.length; start++) {
    if (!boundaries.has(start)) continue;
    for (let end = start + 1; end <= tokens.length; end++) {
      const segment = joinTokens(tokens.slice(start, end));
      const isSegmentIn = (phrases: Phrases): boolean =>
        compilePhrases(phrases).exactPattern.test(segment);
      const isRequired = isSegmentIn(required);
      if (!isRequired && !optional.some(isSegmentIn)) continue;
      boundaries.add(end);
      if (isRequired || satisfiedBoundaries.has(start)) satisfiedBoundaries.add(end);
    }
  }
  return satisfiedBoundaries.has(tokens.length);
}
