/** Returns a generator of numbers in [0, 1) that repeats its sequence for the same `seed`. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.imul(seed + 1, 2_654_435_761) >>> 1) % modulus || 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function pickItem<T>(items: readonly T[], random: () => number): T | undefined {
  return items[Math.floor(random() * items.length)];
}
