import { removeDiacritics } from './tokenizeTranscript';

/**
 * Phrase templates, which match whole tokens as `tokenizeTranscript` produces them:
 *
 *     (a|b c)  one alternative         [a|b c]  one alternative, or nothing
 *     remind*  any letters at the *    #        a number in digits
 *     _        any one token           …        a gap of up to MAX_GAP_TOKENS tokens
 *     ^ $      start and end           !(a|b)   not followed by an alternative
 *     a & b    both, anywhere and in any order; `&` divides the whole template
 */
export type Phrases = readonly string[];

/** Returns a template group that matches any of `alternatives`, none of which may contain `&`. */
export function joinAlternatives(alternatives: Phrases): string {
  return `(${alternatives.join('|')})`;
}

/** A state of an acyclic, nondeterministic automaton over tokens. */
export interface State {
  literalTargets: Map<string, State>;
  transitions: Transition[];
  isFinal: boolean;
}

type Condition = (tokens: string[], index: number) => boolean;

interface Transition {
  condition: Condition;
  consumedTokenCount: number;
  target: State;
}

const MAX_GAP_TOKENS = 10;
const SYMBOL_PATTERN = /!\(|[a-z\d*]+|\S/g;

function createState(): State {
  return { literalTargets: new Map(), transitions: [], isFinal: false };
}

function addTransition(source: State, consumedTokenCount: number, condition: Condition): State {
  const target = createState();
  source.transitions.push({ condition, consumedTokenCount, target });
  return target;
}

function addSkip(source: State, target: State, consumedTokenCount: number): void {
  const condition: Condition = (tokens, index) => index + consumedTokenCount <= tokens.length;
  source.transitions.push({ condition, consumedTokenCount, target });
}

function addGap(source: State, minTokenCount: number, maxTokenCount: number): State {
  const target = createState();
  for (let count = minTokenCount; count <= maxTokenCount; count++) addSkip(source, target, count);
  return target;
}

function addTokenTest(source: State, isMatch: (token: string) => boolean): State {
  return addTransition(source, 1, (tokens, index) => isMatch(tokens[index] ?? ''));
}

function addWord(source: State, word: string): State {
  if (word.includes('*')) {
    const [prefix = '', suffix = ''] = word.split('*');
    return addTokenTest(source, token => token.startsWith(prefix) && token.endsWith(suffix));
  }
  const target = source.literalTargets.get(word) ?? createState();
  source.literalTargets.set(word, target);
  return target;
}

/** Returns the state after `symbol`. A symbol that opens a group consumes it from `symbols`. */
function addSymbol(source: State, symbol: string, symbols: Iterator<string>): State {
  switch (symbol) {
    case '(':
      return addAlternatives(source, symbols);
    case '[': {
      const target = addAlternatives(source, symbols);
      addSkip(source, target, 0);
      return target;
    }
    case '!(': {
      const excluded = createState();
      addAlternatives(excluded, symbols).isFinal = true;
      return addTransition(
        source,
        0,
        (tokens, index) => findMatchEnds(excluded, tokens, index).length === 0
      );
    }
    case '^':
      return addTransition(source, 0, (_tokens, index) => index === 0);
    case '$':
      return addTransition(source, 0, (tokens, index) => index === tokens.length);
    case '#':
      return addTokenTest(source, token => /^\d/.test(token));
    case '_':
      return addGap(source, 1, 1);
    case '…':
      return addGap(source, 0, MAX_GAP_TOKENS);
    default:
      return addWord(source, symbol);
  }
}

/** Consumes `symbols` through the closing bracket, and returns the state where alternatives join. */
function addAlternatives(source: State, symbols: Iterator<string>): State {
  const target = createState();
  let current = source;
  for (let next = symbols.next(); !next.done && !')]'.includes(next.value); next = symbols.next()) {
    if (next.value === '|') {
      addSkip(current, target, 0);
      current = source;
    } else {
      current = addSymbol(current, next.value, symbols);
    }
  }
  addSkip(current, target, 0);
  return target;
}

/** Returns the initial state of an automaton that accepts each of `phrases`. */
export function buildAutomaton(phrases: Phrases): State {
  const initial = createState();
  for (const template of phrases) {
    if (template.includes('&')) {
      const parts = template.split('&').map(part => buildAutomaton([part]));
      const hasAllParts: Condition = (tokens, index) =>
        index === 0 && parts.every(part => hasMatch(part, tokens));
      addTransition(initial, 0, hasAllParts).isFinal = true;
    } else {
      const symbols: string[] = removeDiacritics(template).match(SYMBOL_PATTERN) ?? [];
      addAlternatives(initial, symbols.values()).isFinal = true;
    }
  }
  return initial;
}

function collectMatchEnds(
  state: State,
  tokens: string[],
  index: number,
  endIndexes: number[]
): void {
  if (state.isFinal) endIndexes.push(index);
  const literalTarget = state.literalTargets.get(tokens[index] ?? '');
  if (literalTarget) collectMatchEnds(literalTarget, tokens, index + 1, endIndexes);
  for (const { condition, consumedTokenCount, target } of state.transitions) {
    if (condition(tokens, index)) {
      collectMatchEnds(target, tokens, index + consumedTokenCount, endIndexes);
    }
  }
}

/** Returns the exclusive end index of every match that begins at `startIndex`. */
export function findMatchEnds(initial: State, tokens: string[], startIndex: number): number[] {
  const endIndexes: number[] = [];
  collectMatchEnds(initial, tokens, startIndex, endIndexes);
  return endIndexes;
}

export function hasMatch(initial: State, tokens: string[]): boolean {
  return tokens.some((_token, index) => findMatchEnds(initial, tokens, index).length > 0);
}
