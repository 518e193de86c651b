import { createHash } from "node:crypto";

/** Creates a pseudorandom generator whose sequence depends only on `seed`. */
export function createRandom(seed) {
  let counter = 0;

  function getFraction() {
    counter += 1;
    return (
      createHash("sha256")
        .update(`${seed}:${counter}`)
        .digest()
        .readUInt32BE() /
      2 ** 32
    );
  }

  /** Returns an integer from 0 to `limit` - 1. */
  const getInteger = (limit) => Math.floor(getFraction() * limit);

  return {
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],

    /** Returns a function that samples `items` without replacement, so that even a short run has them all. */
    createSampler(items) {
      let remainingItems = [];
      return function sampleItem() {
        if (remainingItems.length === 0) remainingItems = [...items];
        return remainingItems.splice(getInteger(remainingItems.length), 1)[0];
      };
    },
  };
}
