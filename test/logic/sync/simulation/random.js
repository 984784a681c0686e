import { createHash } from 'node:crypto';

/** Creates a pseudo-random generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let counter = 0;

  function nextFloat() {
    counter += 1;
    return createHash('sha256').update(`${seed}/${counter}`).digest().readUInt32BE() / 2 ** 32;
  }

  const nextInt = (upperBound) => Math.floor(nextFloat() * upperBound);

  const pickItem = (items) => items[nextInt(items.length)];

  /** Picks a key of `weights` with a probability proportional to its integer value. */
  const pickWeighted = (weights) =>
    pickItem(Object.entries(weights).flatMap(([key, weight]) => Array(weight).fill(key)));

  return { nextFloat, nextInt, pickItem, pickWeighted };
}
