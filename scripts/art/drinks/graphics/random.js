import { createHash } from 'node:crypto';

/** Returns a deterministic xorshift32 generator seeded from the string `seed`. */
export function createRandom(seed) {
  let state = createHash('sha256').update(seed).digest().readInt32LE() | 1;

  function nextFloat(min = 0, max = 1) {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return min + ((state >>> 0) / 2 ** 32) * (max - min);
  }

  return {
    nextFloat,
    nextOffset: (limit) => nextFloat(-limit, limit),
    nextAngle: () => nextFloat(0, 2 * Math.PI),
    pickItem: (items) => items[Math.floor(nextFloat(0, items.length))],
    // An independent generator, so that editing one part does not reshuffle the others.
    createChild: (label) => createRandom(`${seed}/${label}`),
  };
}
