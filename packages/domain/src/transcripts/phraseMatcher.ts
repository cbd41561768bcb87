import {
  buildAutomaton,
  findMatchEnds,
  hasMatch,
  type Phrases,
  type State,
} from './phraseAutomaton';

export interface SearchRule {
  phrases: Phrases;
  /** Idioms and negations that are masked before `phrases` are searched, such as "fell asleep". */
  exceptions?: Phrases;
}

const MAX_UTTERANCE_TOKENS = 30;
const MASKED_TOKEN = '-';

/** Filled on first use, so that startup builds nothing and a tablet builds one language. */
const automatonCache = new WeakMap<Phrases, State>();

function getAutomaton(phrases: Phrases): State {
  if (!automatonCache.has(phrases)) automatonCache.set(phrases, buildAutomaton(phrases));
  return automatonCache.get(phrases)!;
}

function maskPhrases(tokens: string[], phrases: Phrases): string[] {
  const maskedTokens = [...tokens];
  for (let start = 0; start < tokens.length; start++) {
    for (const end of findMatchEnds(getAutomaton(phrases), tokens, start)) {
      maskedTokens.fill(MASKED_TOKEN, start, end);
    }
  }
  return maskedTokens;
}

/** True when one of the rule's phrases occurs anywhere in `tokens`, outside its exceptions. */
export function containsPhrase(tokens: string[], { phrases, exceptions }: SearchRule): boolean {
  return hasMatch(getAutomaton(phrases), exceptions ? maskPhrases(tokens, exceptions) : tokens);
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
    for (const phrases of [required, ...optional]) {
      for (const end of findMatchEnds(getAutomaton(phrases), tokens, start)) {
        boundaries.add(end);
        if (phrases === required || satisfiedBoundaries.has(start)) satisfiedBoundaries.add(end);
      }
    }
  }
  return satisfiedBoundaries.has(tokens.length);
}
