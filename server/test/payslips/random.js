import seedrandom from 'seedrandom';

/** A seeded random source with the draws that the generators need. */
export function createRandom(seed) {
  const next = seedrandom.alea(String(seed));
  const float = (minimum, maximum) => minimum + next() * (maximum - minimum);
  const integer = (minimum, maximum) => Math.floor(float(minimum, maximum + 1));
  return {
    float,
    integer,
    chance: probability => next() < probability,
    pick: items => items[integer(0, items.length - 1)],
    /** Draws `count` distinct items in random order. */
    sample: (items, count) =>
      items
        .map(item => ({ item, key: next() }))
        .sort((a, b) => a.key - b.key)
        .slice(0, count)
        .map(({ item }) => item),
  };
}
