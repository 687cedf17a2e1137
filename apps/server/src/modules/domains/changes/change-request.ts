import type { ChangeActor } from '../record-history';
import type { Refusal } from '../restrictions';
import type { ValueChange } from './domain-action';

/** Plain JSON, so that a task can resume it. */
export interface ChangeRequest {
  userId: string;
  actionName: string;
  /** The output of the action's `paramsSchema`. */
  params: unknown;
  actor: ChangeActor;
  /** False refuses each change that requires recent authentication. */
  isRecentlyAuthenticated: boolean;
  jobId: string | null;
  /** Owns the reservations, and stays the same across attempts. */
  ownerKey: string;
}

export interface ChangeTarget {
  domainId: string;
  /** True if the user accepts that the change cuts off a domain in use. */
  allowsCutOff?: boolean;
  /** Set to undo this change instead of applying the params. */
  revertedChange?: ValueChange;
}

export type ChangeResult<Value = unknown> = { domainId: string } & (
  | ({ outcome: 'changed' } & ValueChange<Value>)
  | { outcome: 'unchanged' }
  | ({ outcome: 'refused' } & Refusal)
  /** Another short operation has reserved the domain. Nothing was done. */
  | { outcome: 'busy' }
  /** The registry timed out. The domain stays reserved for the next attempt. */
  | { outcome: 'pending' }
);

export const BUSY_REFUSAL: Refusal = {
  code: 'domain_busy',
  message: 'Another change to this name is still in progress. Try again shortly.',
};

/** Attempts of one change. With `getRetryDelayMs`, they span about 18 minutes. */
export const MAX_ATTEMPT_COUNT = 25;

export function getRetryDelayMs(attemptCount: number): number {
  return Math.min(125 * 2 ** attemptCount, 60_000);
}
