import type { Difficulty } from './difficulty';
import { pickItem, type RandomSource } from './random';

const LEVELS = {
  easy: { columnCount: 3, rowCount: 2, shuffleMoveCount: 8 },
  medium: { columnCount: 3, rowCount: 3, shuffleMoveCount: 16 },
  hard: { columnCount: 4, rowCount: 4, shuffleMoveCount: 60 },
};

export interface SlidingPuzzle {
  columnCount: number;
  /** In reading order. Null is the gap. */
  tiles: (number | null)[];
}

/** Returns the tiles that are adjacent to the gap. */
export function listMovableTiles({ columnCount, tiles }: SlidingPuzzle): number[] {
  const gapIndex = tiles.indexOf(null);
  return tiles.filter((tile, index): tile is number => {
    const rowDistance = Math.floor(index / columnCount) - Math.floor(gapIndex / columnCount);
    const columnDistance = (index % columnCount) - (gapIndex % columnCount);
    return tile !== null && Math.abs(rowDistance) + Math.abs(columnDistance) === 1;
  });
}

export function moveTile(puzzle: SlidingPuzzle, movedTile: number): SlidingPuzzle {
  if (!listMovableTiles(puzzle).includes(movedTile)) return puzzle;
  return {
    ...puzzle,
    tiles: puzzle.tiles.map(tile => (tile === movedTile ? null : (tile ?? movedTile))),
  };
}

export function isPuzzleSolved({ tiles }: SlidingPuzzle): boolean {
  return tiles.slice(0, -1).every((tile, index) => tile === index + 1);
}

/** Shuffles a solved puzzle by legal moves, so the result is always solvable. */
export function createSlidingPuzzle(
  difficulty: Difficulty,
  getRandom: RandomSource
): SlidingPuzzle {
  const { columnCount, rowCount, shuffleMoveCount } = LEVELS[difficulty];
  const numbers = Array.from({ length: columnCount * rowCount - 1 }, (_, index) => index + 1);
  let puzzle: SlidingPuzzle = { columnCount, tiles: [...numbers, null] };
  let lastTile: number | undefined;
  for (let moveCount = 0; moveCount < shuffleMoveCount || isPuzzleSolved(puzzle); moveCount++) {
    lastTile = pickItem(
      listMovableTiles(puzzle).filter(tile => tile !== lastTile),
      getRandom
    );
    puzzle = moveTile(puzzle, lastTile);
  }
  return puzzle;
}
