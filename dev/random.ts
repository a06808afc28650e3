/** 2³² divided by the golden ratio. It is odd, so the state visits every 32-bit value. */
const STATE_INCREMENT = 0x9e3779b9;

/**
 * Returns a seeded generator of numbers in [0, 1): a 32-bit SplitMix, which hashes a counter with
 * the MurmurHash3 finalizer. Adjacent seeds give uncorrelated sequences.
 */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + STATE_INCREMENT) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
  };
}
