import { setTimeout as sleep } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Context } from './context';
import type { Api } from './http/api';
import { ProblemError } from './http/problem';

const CHECK_INTERVAL_MS = 1000;

function createHoldCache({ database }: Context): LRUCache<'hold', boolean> {
  return new LRUCache({
    max: 1,
    ttl: CHECK_INTERVAL_MS,
    async fetchMethod() {
      const { rowCount } = await database.pool.query(
        'SELECT FROM reconciled_database WHERE identity = get_database_identity()',
      );
      return rowCount === 0;
    },
  });
}

/**
 * A restored database can lack charges, payouts and transfers that the providers carried out.
 * Until an operator reconciles, no task runs and no request writes, so none is repeated.
 */
export function hasRestoreHold(context: Context): Promise<boolean> {
  return context.getService(createHoldCache).forceFetch('hold');
}

export async function releaseRestoreHold({ database }: Context): Promise<void> {
  await database.pool.query('UPDATE reconciled_database SET identity = get_database_identity()');
}

export async function waitForHoldRelease(context: Context, signal: AbortSignal): Promise<void> {
  while (await hasRestoreHold(context)) await sleep(CHECK_INTERVAL_MS, undefined, { signal });
}

export function refuseWritesDuringHold(api: Api, context: Context): void {
  api.addHook('onRequest', async ({ method, routeOptions }) => {
    if (method === 'GET' || method === 'HEAD' || routeOptions.url?.startsWith('/v1/auth/')) return;
    if (await hasRestoreHold(context)) {
      throw new ProblemError(
        503,
        'maintenance',
        'Changes are paused for maintenance. Try again later.',
      );
    }
  });
}
