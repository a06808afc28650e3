/** Returns a seeded generator of numbers in [0, 1), from a 32-bit linear congruential sequence. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  };
}
