import { memoize } from 'es-toolkit';
import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
  type DatabaseConnection,
} from 'kysely';
import type { DB } from './schema.generated';

const toSqlIdentifier = memoize((identifier: string) =>
  identifier.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`).replaceAll('"', '""'),
);

/** CamelCasePlugin does the same by copying the whole syntax tree, once for each level of subquery. */
class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return toSqlIdentifier(identifier);
  }
}

function createKysely(driver: DummyDriver): Kysely<DB> {
  return new Kysely({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => driver,
      createIntrospector: (kysely) => new PostgresIntrospector(kysely),
      createQueryCompiler: () => new SnakeCaseCompiler(),
    },
  });
}

/** Builds and compiles queries. It has no connection. */
export const QUERY_COMPILER = createKysely(new DummyDriver());

/** Returns a Kysely instance that runs every query on `connection` and never releases it. */
export function createQueryBuilder(connection: DatabaseConnection): Kysely<DB> {
  const driver = new DummyDriver();
  driver.acquireConnection = async () => connection;
  return createKysely(driver);
}
