import { describe, expect, it } from 'vitest';

import { consistsOfPhrases, containsPhrase } from './phraseMatcher';

describe('containsPhrase', () => {
  it.each([
    ['yes', 'oh yes', 'yesterday'],
    ['a (b|c d) e', 'a c d e', 'a e'],
    ['a [b] c', 'a c', 'a d c'],
    ['remind*', 'reminders', 'mind'],
    ['# pills', '12 pills', 'my pills'],
    ['a _ c', 'a b c', 'a c'],
    ['a … c', 'a b b c', `a ${'b '.repeat(11)}c`],
    ['^a b $', 'a b', 'a b c'],
    ['a !(b)', 'a c', 'a b'],
    ['a & b', 'b c a', 'a c'],
  ])('matches the template "%s" in "%s" but not in "%s"', (template, matching, other) => {
    const rule = { phrases: [template] };
    expect(containsPhrase(matching.split(' '), rule)).toBe(true);
    expect(containsPhrase(other.split(' '), rule)).toBe(false);
  });

  it('masks only the tokens of an exception', () => {
    const rule = { phrases: ['fell'], exceptions: ['fell asleep'] };
    expect(containsPhrase(['fell', 'asleep'], rule)).toBe(false);
    expect(containsPhrase(['fell', 'asleep', 'and', 'fell'], rule)).toBe(true);
  });
});

describe('consistsOfPhrases', () => {
  it('finds a segmentation that the longest first match would miss', () => {
    expect(consistsOfPhrases(['a', 'b', 'c'], ['b c'], [['a b', 'a']])).toBe(true);
  });

  it('rejects a token outside the phrases', () => {
    expect(consistsOfPhrases(['a', 'b', 'c'], ['a'], [['c']])).toBe(false);
  });

  it('rejects optional phrases alone', () => {
    expect(consistsOfPhrases(['c'], ['a'], [['c']])).toBe(false);
  });
});
