import { parseArgs } from 'node:util';

const DEFAULT_SEED = 2027;
/** The state of d3-random's generator has 32 bits, so a larger seed repeats a smaller one. */
const MAX_SEED = 2 ** 32 - 1;

/** Returns the value of `--seed` in the command-line arguments `args`. Throws when invalid. */
export function parseSeed(args: string[]): number {
  const { seed } = parseArgs({ args, options: { seed: { type: 'string' } } }).values;
  if (seed === undefined) {
    return DEFAULT_SEED;
  }
  if (!/^\d+$/.test(seed) || Number(seed) > MAX_SEED) {
    throw new Error(`--seed must be an integer from 0 to ${MAX_SEED}, received "${seed}"`);
  }
  return Number(seed);
}
