export interface Random {
  /** Both bounds are inclusive. */
  getInteger(min: number, max: number): number;
  isTrue(probability: number): boolean;
  /** Returns one of `items` with the given probability, and otherwise null. */
  pickOptional<Item>(probability: number, items: readonly Item[]): Item | null;
  pickSome<Item>(probability: number, items: readonly Item[]): Item[];
}

const MODULUS = 2 ** 31 - 1;

/** A Park–Miller generator: the same `seed` always gives the same sequence. */
export function createRandom(seed: number): Random {
  // Scatters consecutive seeds, whose sequences would otherwise be correlated.
  let state = (Math.imul(seed + 1, 0x9e3779b1) >>> 1) % MODULUS || 1;

  function getFraction(): number {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  }

  const getInteger: Random['getInteger'] = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));
  const isTrue: Random['isTrue'] = (probability) => getFraction() < probability;

  return {
    getInteger,
    isTrue,
    pickOptional: (probability, items) =>
      isTrue(probability) ? (items[getInteger(0, items.length - 1)] ?? null) : null,
    pickSome: (probability, items) => items.filter(() => isTrue(probability)),
  };
}
