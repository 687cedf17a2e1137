import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Configuration } from '../configuration';
import { ColumnCasePlugin } from './column-case-plugin';
import { createPool } from './pool';
import { RESTRICTED_ROLE } from './restricted-role';
import type { DB } from './schema.generated';

/** A connection with an open, scoped transaction. */
export type Transaction = Kysely<DB>;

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
  /**
   * Runs `statement` in the scope of `userId` with one round trip, where `runAsUser` takes three.
   * It cannot have bound parameters, and column names are not converted.
   */
  queryAsUser<Row extends pg.QueryResultRow>(userId: string, statement: string): Promise<Row[]>;
  /** Unscoped connections, for libraries that manage their own tables. */
  pool: pg.Pool;
}

const DEADLOCK_DETECTED = '40P01';
const MAX_ATTEMPT_COUNT = 3;

type Scope = 'user' | 'system';

/**
 * The statements share a round trip with others, which rules out bound parameters.
 * Policies never apply to a superuser, so such a connection switches role.
 */
function createScopeStatements(scope: Scope, userId: string): string {
  return `SET LOCAL app.scope = '${scope}'; SET LOCAL app.user_id = ${pg.escapeLiteral(userId)};
    SELECT set_config('role', '${RESTRICTED_ROLE}', true) WHERE NOT row_security_active('outgoing_mail')`;
}

async function runTransaction<Result>(
  connection: Kysely<DB>,
  beginStatement: string,
  callback: TransactionCallback<Result>,
): Promise<Result> {
  try {
    await connection.executeQuery(CompiledQuery.raw(beginStatement));
    const result = await callback(connection);
    const { rows } = await connection.executeQuery<{ command: string }>(
      CompiledQuery.raw('COMMIT'),
    );
    // After a failed statement, PostgreSQL answers COMMIT with ROLLBACK and no error.
    if (rows[0]?.command === 'ROLLBACK')
      throw new Error('The transaction was rolled back because callback caught a database error');
    return result;
  } catch (error) {
    await connection.executeQuery(CompiledQuery.raw('ROLLBACK'));
    throw error;
  }
}

export function createDatabase(configuration: Configuration, logger: Logger): Database {
  const pool = createPool(configuration.databaseUrl, configuration.databasePoolSize, logger);
  const kysely = new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new ColumnCasePlugin()],
  });

  async function runInScope<Result>(
    scope: Scope,
    userId: string,
    callback: TransactionCallback<Result>,
  ): Promise<Result> {
    const beginStatement = `BEGIN; ${createScopeStatements(scope, userId)}`;
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await kysely
          .connection()
          .execute((connection) => runTransaction(connection, beginStatement, callback));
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
    async queryAsUser(userId, statement) {
      // The statements of one query string form one transaction, and each has a result.
      const results = await pool.query(`${createScopeStatements('user', userId)}; ${statement}`);
      return [results].flat().at(-1)?.rows ?? [];
    },
  };
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraintName;
}
