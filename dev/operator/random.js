// Pseudo-random values that depend only on a text key, so that the operator is a pure function of its inputs.
import { hash } from 'node:crypto';

/** A uniform value in [0, 1). */
export function getRandomFraction(key) {
  return Number.parseInt(hash('sha1', key).slice(0, 8), 16) / 2 ** 32;
}

/** A uniform integer from `min` to `max`, both included. */
export function getRandomInteger(key, min, max) {
  return min + Math.floor(getRandomFraction(key) * (max - min + 1));
}

export function pickRandom(key, values) {
  return values[getRandomInteger(key, 0, values.length - 1)];
}

/** Picks one of `options`, each of which has a `probability`. The last option takes the remainder. */
export function pickWeighted(key, options) {
  let remainder = getRandomFraction(key);
  for (const option of options) {
    remainder -= option.probability;
    if (remainder < 0) return option;
  }
  return options.at(-1);
}
