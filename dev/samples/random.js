const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator, so that a sample is the same on every run. */
export function createRandom(seed) {
  let state = seed;
  let idCount = 0;

  /** Returns a number in [0, 1). */
  function next() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function nextInteger(min, max) {
    return min + Math.floor(next() * (max - min + 1));
  }

  function pickItem(items) {
    return items[nextInteger(0, items.length - 1)];
  }

  /** Returns a unique id as long as those that the app generates. */
  function nextId() {
    idCount += 1;
    return `sample-${String(idCount).padStart(14, '0')}`;
  }

  return { next, nextInteger, pickItem, nextId };
}
