/** Returns a number in [0, 1), as `Math.random` does. */
export type RandomSource = () => number;

export function pickItem<Item>(items: Item[], getRandom: RandomSource): Item {
  return items[Math.floor(getRandom() * items.length)]!;
}

export function shuffleItems<Item>(items: Item[], getRandom: RandomSource): Item[] {
  return items
    .map(item => ({ item, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
