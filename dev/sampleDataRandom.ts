export interface Random {
  /** Returns a number from `min` up to `max`. */
  getNumber(min: number, max: number): number;
  /** Returns a UUID that this generator has not returned before. */
  createId(): string;
}

// A linear congruential generator, with the constants from Numerical Recipes.
const MULTIPLIER = 1_664_525;
const INCREMENT = 1_013_904_223;
const MODULUS = 2 ** 32;

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/** Equal seeds give equal sequences. `seed` must be a non-negative integer. */
export function createRandom(seed: number): Random {
  let state = seed % MODULUS;

  function advanceState(): number {
    state = (state * MULTIPLIER + INCREMENT) % MODULUS;
    return state;
  }

  return {
    getNumber: (min, max) => min + (advanceState() / MODULUS) * (max - min),
    createId: () => `${formatHex(advanceState(), 8)}-0000-4000-8000-${formatHex(seed, 12)}`,
  };
}
