import type { Locale } from '@kinbell/domain';

import { SCRAMBLE_WORDS } from '../locales/scrambleWords';
import type { Difficulty } from './difficulty';
import { pickItem, type RandomSource, shuffleItems } from './random';

export interface WordScramble {
  word: string;
  clue: string;
  characters: string[];
  /** Indexes into `characters`, in the order they were tapped. */
  selectedIndexes: number[];
}

export function createWordScramble(
  locale: Locale,
  difficulty: Difficulty,
  getRandom: RandomSource,
  previousWord?: string
): WordScramble {
  const entries = Object.entries(SCRAMBLE_WORDS[locale][difficulty]).flatMap(([clue, words]) =>
    words.split(' ').map(word => ({ word, clue }))
  );
  const { word, clue } = pickItem(
    entries.filter(entry => entry.word !== previousWord),
    getRandom
  );
  let characters = [...word];
  while (characters.join('') === word) characters = shuffleItems(characters, getRandom);
  return { word, clue, characters, selectedIndexes: [] };
}

export function getAnswer({ characters, selectedIndexes }: WordScramble): string {
  return selectedIndexes.map(index => characters[index]).join('');
}

export function selectCharacter(scramble: WordScramble, index: number): WordScramble {
  if (scramble.selectedIndexes.includes(index)) return scramble;
  return { ...scramble, selectedIndexes: [...scramble.selectedIndexes, index] };
}

export function removeLastCharacter(scramble: WordScramble): WordScramble {
  return { ...scramble, selectedIndexes: scramble.selectedIndexes.slice(0, -1) };
}

/** Removes the incorrect end of the answer, then adds the next correct character. */
export function applyHint(scramble: WordScramble): WordScramble {
  const { word, characters, selectedIndexes } = scramble;
  if (!word.startsWith(getAnswer(scramble))) return applyHint(removeLastCharacter(scramble));
  const nextIndex = characters.findIndex(
    (character, index) =>
      character === word[selectedIndexes.length] && !selectedIndexes.includes(index)
  );
  return nextIndex < 0 ? scramble : selectCharacter(scramble, nextIndex);
}
