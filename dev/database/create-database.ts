import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { ConfigurationError } from '@domain-manager/server/infrastructure/configuration';
import { migrateDatabase } from '@domain-manager/server/infrastructure/database/migrate-database';
import { getDatabaseUrl } from './database-url';

export const MIGRATIONS_DIRECTORY = new URL('../../apps/server/migrations', import.meta.url);
const UNKNOWN_DATABASE = '3D000';
const CREATE_ROLE = `"CREATE ROLE domain_manager LOGIN CREATEDB PASSWORD 'domain_manager'"`;

function describeResolution(error: unknown, role: string | undefined): string {
  if (!(error instanceof pg.DatabaseError)) {
    return `Start PostgreSQL:
  Debian:   sudo service postgresql start
  Homebrew: brew services start postgresql`;
  }
  if (error.code === '42501') return `As a superuser, run: ALTER ROLE ${role} CREATEDB`;
  return `Create the role:
  Debian:   sudo -u postgres psql -c ${CREATE_ROLE}
  Homebrew: psql postgres -c ${CREATE_ROLE}`;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 20_000 });
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigurationError(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as "${client.user}": ${message || code}
${describeResolution(error, client.user)}
Or set DATABASE_URL to a server and a role that may create databases.`,
      { cause: code },
    );
  } finally {
    await client.end();
  }
}

function createDatabase(name: string): Promise<void> {
  return executeStatement(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

/** Creates the development database if it is missing, migrates it and returns its URL. */
export async function prepareDevelopmentDatabase(): Promise<string> {
  const databaseUrl = getDatabaseUrl();
  await executeStatement(databaseUrl, 'SELECT 1').catch((error: Error) => {
    if (error.cause !== UNKNOWN_DATABASE) throw error;
    return createDatabase(String(new pg.Client(databaseUrl).database));
  });
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY);
  return databaseUrl;
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates a migrated database for tests, benchmarks and type generation. */
export async function createTemporaryDatabase(
  migrationsDirectory: URL = MIGRATIONS_DIRECTORY,
): Promise<TemporaryDatabase> {
  const name = `domain_manager_temporary_${randomBytes(6).toString('hex')}`;
  const database = {
    url: getDatabaseUrl(name),
    drop: () => executeStatement(getDatabaseUrl('postgres'), `DROP DATABASE ${name}`),
  };
  await createDatabase(name);
  await migrateDatabase(database.url, migrationsDirectory).catch(async (error: unknown) => {
    await database.drop();
    throw error;
  });
  return database;
}
