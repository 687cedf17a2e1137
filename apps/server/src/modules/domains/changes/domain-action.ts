import type { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import type { Transaction } from '../../../infrastructure/database/database';
import { defineExtensionPoint } from '../../../infrastructure/extensions';
import { createValidationError, ProblemError } from '../../../infrastructure/http/problem';
import type { CallOptions, DomainInfo, Registry, RegistryCall } from '../../../interfaces/registry';
import type { Domain } from '../domain';
import type { ChangeActor } from '../record-history';
import type { Refusal } from '../restrictions';

/** Both values are JSON. They are stored, and serve as preview, history and undo. */
export interface ValueChange<Value = unknown> {
  before: Value;
  after: Value;
}

export interface PlannedChange<Value = unknown> extends ValueChange<Value> {
  outcome: 'change';
  /** A likely mistake. The review calls it out, and the change still runs. */
  warning?: string;
  /** What would stop working, such as "2 MX records". A job leaves the domain out unless included. */
  cutsOff?: string;
  requiresRecentAuthentication?: boolean;
}

export type ChangePlan<Value = unknown> =
  PlannedChange<Value> | { outcome: 'unchanged' } | ({ outcome: 'refused' } & Refusal);

export const CHANGED_SINCE = {
  outcome: 'refused',
  code: 'changed_since',
  message: 'Skipped: it was changed again after this update.',
} as const;

export interface DomainChange<Value = unknown> extends PlannedChange<Value> {
  domain: Domain;
}

export interface ChangeScope {
  context: Context;
  /** In the scope of `userId`. */
  transaction: Transaction;
  userId: string;
  actor: ChangeActor;
  /** Null for a single edit and for a preview. */
  jobId: string | null;
}

/** One kind of change. Single edits and bulk jobs run the same action, on 1 to 10,000 domains. */
export interface DomainAction<Params = unknown, Value = unknown, State = unknown> {
  /** The `action` of the bulk API. */
  name: string;
  /** Heads an entry of the history, such as "Nameservers". */
  title: string;
  /** Its output is stored as JSON. */
  paramsSchema: z.ZodType<Params>;
  /**
   * The scope that an API token needs; without one, tokens are refused. `nameservers` and
   * `listings` also replace recent authentication.
   */
  apiTokenScope?: 'domains' | 'dns' | 'nameservers' | 'listings';
  /** True if the change cannot interfere with a sale, renewal or transfer in progress. */
  ignoresReservations?: boolean;
  /** True if a transfer in progress prevents the change only when it needs a registry call. */
  ignoresTransfers?: boolean;
  /** True if the action also applies to the record of a name that has left the account. */
  allowsPastRecords?: boolean;
  /** True if any change cuts off a domain that the usage detector finds in use. */
  cutsOffDomainsInUse?: boolean;

  /** Checked before `planChange` and `planRevert`. */
  getRestriction?(domain: Domain, context: Context): Refusal | undefined;
  /**
   * Reads what planning needs, in a constant number of statements. An undo passes the params of
   * the original job and its changes as `revertedChanges`. A ProblemError refuses every domain.
   */
  loadState?(
    scope: ChangeScope,
    domains: Domain[],
    params: Params,
    revertedChanges: ValueChange<Value>[],
  ): Promise<State>;
  planChange(domain: Domain, params: Params, state: State): ChangePlan<Value>;
  /** Plans the inverse of `original`, or returns CHANGED_SINCE. */
  planRevert(domain: Domain, original: ValueChange<Value>, state: State): ChangePlan<Value>;
  /** Returns the idempotent call that must succeed before the change is applied, if it needs one. */
  createRegistryCall?(
    change: DomainChange<Value>,
    state: State,
  ): ((registry: Registry, options: CallOptions) => RegistryCall) | undefined;
  /** After a timeout, tells whether the call took effect. Without it, the call is repeated. */
  isAppliedAtRegistry?(change: DomainChange<Value>, info: DomainInfo): boolean;
  /** Writes one or more changes in a constant number of statements. */
  applyChanges(scope: ChangeScope, changes: DomainChange<Value>[], state: State): Promise<void>;
  /** Returns a short text for the review and the history. */
  describeValue(value: Value): string;
}

export const domainActions = defineExtensionPoint<DomainAction>();

export function getDomainAction(context: Context, name: string): DomainAction {
  const actions = context.getExtensions(domainActions);
  const action = actions.find((candidate) => candidate.name === name);
  if (action) return action;
  const names = actions.map((candidate) => candidate.name).join(', ');
  throw createValidationError('action', `action must be one of: ${names}.`);
}

/** Throws a validation problem whose field paths are relative to `params`. */
export function parseActionParams(action: DomainAction, params: unknown): unknown {
  const result = action.paramsSchema.safeParse(params);
  if (result.success) return result.data;
  const errors = result.error.issues
    .slice(0, 100)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new ProblemError(400, 'validation_failed', errors[0]?.message ?? '', { errors });
}
