/** A deterministic random number generator: equal seeds give equal sequences on every platform. */
export interface Random {
  /** Returns a number in [minimum, maximum). */
  getNumber(minimum?: number, maximum?: number): number;
  /** Returns an integer in [minimum, maximum]. */
  getInteger(minimum: number, maximum: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** Maps an integer to a well-distributed number in [0, 1), for randomness that needs no state. */
export function hashToFraction(key: number): number {
  let hash = Math.imul(key ^ 0x9e3779b9, 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 15), 0xc2b2ae35);
  hash = Math.imul(hash ^ (hash >>> 13), 0x27d4eb2f);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandom(seed: number): Random {
  let counter = hashToFraction(seed) * 2 ** 32;
  const getNumber = (minimum = 0, maximum = 1): number =>
    minimum + hashToFraction(counter++) * (maximum - minimum);
  const getInteger = (minimum: number, maximum: number): number =>
    Math.floor(getNumber(minimum, maximum + 1));
  return { getNumber, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
