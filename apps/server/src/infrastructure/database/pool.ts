import pg from 'pg';
import type { Logger } from 'pino';

/** bigint is read as a number and date as `YYYY-MM-DD`; date arithmetic in SQL uses UTC. */
export function createPool(databaseUrl: string, size: number, logger?: Logger): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: 30_000,
    idleTimeoutMillis: 60_000,
    // At the default random_page_cost, a batch of 100 keys scans any table of up to about 20,000 rows.
    options: '-c timezone=UTC -c jit=off -c random_page_cost=1.1',
    pipeline: true,
    types,
  });
  // A lost connection emits `error`, which ends the process unless it has a listener.
  // Queries on that connection reject by themselves.
  pool.on('connect', (client) => client.on('error', () => undefined));
  pool.on('error', (error) => logger?.warn({ err: error }, 'Idle database connection lost'));
  return pool;
}
