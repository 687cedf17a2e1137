import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  sql,
  type Transaction as KyselyTransaction,
} from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Configuration } from '../configuration';
import { createPool } from './pool';
import { RESTRICTED_ROLE } from './restricted-role';
import type { DB } from './schema.generated';

export type Transaction = KyselyTransaction<DB>;

type TransactionCallback<Result> = (transaction: Transaction) => Promise<Result>;

/**
 * A callback runs again after a deadlock, so it must have no effect outside the transaction.
 * It must not open a second transaction: nested ones can exhaust the pool.
 */
export interface Database {
  /** Runs a transaction that sees only the rows of `userId`. */
  runAsUser<Result>(userId: string, callback: TransactionCallback<Result>): Promise<Result>;
  /** Runs a transaction that sees every row: for sign-in, tasks and public pages. */
  runAsSystem<Result>(callback: TransactionCallback<Result>): Promise<Result>;
  /** Unscoped connections, for libraries that manage their own tables. */
  pool: pg.Pool;
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

export function createDatabase(configuration: Configuration, logger: Logger): Database {
  const pool = createPool(configuration.databaseUrl, configuration.databasePoolSize, logger);
  const kysely = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

  async function runInScope<Result>(
    scope: 'user' | 'system',
    userId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await kysely.transaction().execute(async (transaction) => {
          // Policies never apply to a superuser, so such a connection switches role.
          await sql`
            SELECT set_config('app.scope', ${scope}, true),
              set_config('app.user_id', ${userId}, true),
              CASE WHEN NOT row_security_active('outgoing_mail')
                THEN set_config('role', ${RESTRICTED_ROLE}, true) END
          `.execute(transaction);
          return callback(transaction);
        });
      } catch (error) {
        const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
        if (!isDeadlock || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      }
    }
  }

  return {
    pool,
    runAsUser: (userId, callback) => runInScope('user', userId, callback),
    runAsSystem: (callback) => runInScope('system', '', callback),
  };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
