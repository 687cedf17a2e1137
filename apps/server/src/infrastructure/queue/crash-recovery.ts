import type { Context } from '../context';
import { openPersistentConnection } from '../database/persistent-connection';
import type { StopFunction } from '../server-module';

const RECOVERY_INTERVAL_MS = 1000;

/**
 * graphile-worker keeps a dead worker's tasks locked for four hours. Each live worker holds an
 * advisory lock on its pool id, so an id whose lock is free belongs to a dead one. The minimum
 * age covers the interval between a new worker's first fetch and its lock.
 */
const UNLOCK_DEAD_WORKERS = `
  SELECT graphile_worker.force_unlock_workers(array_agg(locked_by))
  FROM (
    SELECT locked_by FROM graphile_worker.jobs WHERE locked_by IS NOT NULL
    GROUP BY locked_by HAVING max(locked_at) < now() - interval '2 seconds'
  ) AS workers
  WHERE locked_by <> $1 AND pg_try_advisory_xact_lock(hashtextextended(locked_by, 0))
  HAVING count(*) > 0`;

export async function startCrashRecovery(
  { configuration, database, logger }: Context,
  workerPoolId: string,
): Promise<StopFunction> {
  const closeConnection = await openPersistentConnection(
    configuration.databaseUrl,
    logger,
    (client) => client.query('SELECT pg_advisory_lock(hashtextextended($1, 0))', [workerPoolId]),
  );
  const timer = setInterval(() => {
    database.pool
      .query(UNLOCK_DEAD_WORKERS, [workerPoolId])
      .catch((error: unknown) => logger.warn({ err: error }, 'Crash recovery query failed'));
  }, RECOVERY_INTERVAL_MS);
  return async () => {
    clearInterval(timer);
    await closeConnection();
  };
}
