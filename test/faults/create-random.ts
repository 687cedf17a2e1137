import { createHash } from 'node:crypto';

export const SEED = Number(process.env.FAULT_SEED ?? 20_270_107);

export const PROPERTY_OPTIONS = {
  seed: SEED,
  numRuns: Number(process.env.FAULT_INPUTS_PER_PARSER ?? 2000),
};

/** Returns a generator whose sequence depends only on `SEED` and `streamName`. */
export function createRandom(streamName) {
  let drawCount = 0;
  const getFraction = () =>
    createHash('sha256').update(`${SEED} ${streamName} ${drawCount++}`).digest().readUInt32BE() /
    2 ** 32;
  const getInteger = (min, max) => min + Math.floor(getFraction() * (max - min + 1));
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(0, items.length - 1)] };
}
