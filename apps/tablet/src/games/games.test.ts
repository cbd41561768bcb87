import { LOCALES } from '@kinbell/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DIFFICULTIES } from './difficulty';
import { createSlidingPuzzle, isPuzzleSolved, moveTile } from './slidingPuzzle';
import { applyHint, createWordScramble, getAnswer, selectCharacter } from './wordScramble';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 300 };
const difficulties = fc.constantFrom(...DIFFICULTIES);
const randomSources = fc
  .infiniteStream(fc.noBias(fc.nat(999_999)))
  .map(stream => () => stream.next().value / 1_000_000);
const puzzles = fc
  .tuple(difficulties, randomSources)
  .map(parameters => createSlidingPuzzle(...parameters));
const scrambles = fc
  .tuple(fc.constantFrom(...LOCALES), difficulties, randomSources)
  .map(parameters => createWordScramble(...parameters));

/** The inversion parity criterion, which is independent of how the puzzle was shuffled. */
function isSolvable({ columnCount, tiles }) {
  const numbers = tiles.filter(tile => tile !== null);
  const inversionCount = numbers.flatMap((tile, index) =>
    numbers.slice(index).filter(later => later < tile)
  ).length;
  const gapRowFromBottom = Math.floor((tiles.length - 1 - tiles.indexOf(null)) / columnCount);
  return (inversionCount + (columnCount % 2 === 0 ? gapRowFromBottom : 0)) % 2 === 0;
}

describe('sliding puzzle', () => {
  it('is always solvable', () => {
    fc.assert(fc.property(puzzles, isSolvable), PROPERTY_OPTIONS);
  });

  it('never starts solved', () => {
    fc.assert(
      fc.property(puzzles, puzzle => !isPuzzleSolved(puzzle)),
      PROPERTY_OPTIONS
    );
  });

  it('is solved by moving the last tile into position', () => {
    expect(isPuzzleSolved(moveTile({ columnCount: 3, tiles: [1, 2, 3, 4, null, 5] }, 5))).toBe(
      true
    );
  });

  it('does not move a tile around the end of a row', () => {
    const puzzle = { columnCount: 3, tiles: [1, 2, 3, null, 4, 5] };
    expect(moveTile(puzzle, 3)).toBe(puzzle);
  });
});

describe('word scramble', () => {
  it('never starts in the order of the word', () => {
    fc.assert(
      fc.property(scrambles, ({ word, characters }) => characters.join('') !== word),
      PROPERTY_OPTIONS
    );
  });

  it('is solved by hints after any first tap', () => {
    fc.assert(
      fc.property(scrambles, scramble => {
        const solved = scramble.characters.reduce(
          current => applyHint(current),
          selectCharacter(scramble, 0)
        );
        expect(getAnswer(solved)).toBe(scramble.word);
      }),
      PROPERTY_OPTIONS
    );
  });
});
