import { sql } from 'kysely';
import type { Context } from '../context';
import type { Transaction } from '../database/database';

interface TaskOptions {
  /** Replaces a waiting task that has the same key. Keys are shared by all task names. */
  key?: string;
  /** Tasks in the same named queue run one at a time. Use few distinct names. */
  queueName?: string;
  /** A lower number runs first; the default is 0. */
  priority?: number;
  /** A short wait, as between polls. Work that is due at a business time belongs in a Schedule. */
  delayMs?: number;
}

export interface TaskHandler {
  name: string;
  run(context: Context, payload: unknown): Promise<unknown>;
}

/** A task that selects the rows that are due at `clock.now()`, so any run catches up. */
export interface Schedule {
  name: string;
  /** Five crontab fields, in UTC. */
  cron: string;
  run(context: Context): Promise<unknown>;
}

/**
 * A handler runs at least once: it is retried with backoff when it throws or its process dies.
 * A payload holds identifiers, never secrets.
 */
export interface Task<Payload> {
  enqueue(transaction: Transaction, payload: Payload, options?: TaskOptions): Promise<void>;
  enqueueMany(
    transaction: Transaction,
    requests: (TaskOptions & { payload: Payload })[],
  ): Promise<void>;
  /** Returns an entry for `tasks`, of this module or a higher one. */
  createHandler(run: (context: Context, payload: Payload) => Promise<unknown>): TaskHandler;
}

export function defineTask<Payload extends object>(name: string): Task<Payload> {
  const task: Task<Payload> = {
    enqueue: (transaction, payload, options) =>
      task.enqueueMany(transaction, [{ ...options, payload }]),
    async enqueueMany(transaction, requests) {
      if (requests.length === 0) return;
      await sql`SELECT enqueue_tasks(${name}, ${JSON.stringify(requests)})`.execute(transaction);
    },
    createHandler: (run) => ({ name, run }),
  };
  return task;
}
