import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { grantRestrictedRole } from './restricted-role';

/** Applies pending migrations. Processes that call it together wait for one another. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: URL,
): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('migrate-database'))`);
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    });
    // Policies apply to migrations too. A migration that waits for a lock would stall DNS answers.
    await client.query(`SET app.scope = 'system'; SET lock_timeout = '5s'`);
    await runner({
      dbClient: client,
      dir: fileURLToPath(migrationsDirectory),
      direction: 'up',
      migrationsTable: 'migrations',
      // One migration's locks would otherwise be held while later ones build their indexes.
      singleTransaction: false,
      noLock: true,
      log: () => undefined,
    });
    await grantRestrictedRole(client);
  } finally {
    await client.end();
  }
}
