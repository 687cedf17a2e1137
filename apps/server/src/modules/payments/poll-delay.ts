import { clamp } from 'es-toolkit';

const MIN_POLL_DELAY_MS = 2000;
const MAX_POLL_DELAY_MS = 60 * 60 * 1000;

/** Exponential backoff without a counter: the delay is half the operation's age. */
export function getPollDelayMs(startedAt: Date, now: Date): number {
  return clamp((now.getTime() - startedAt.getTime()) / 2, MIN_POLL_DELAY_MS, MAX_POLL_DELAY_MS);
}
