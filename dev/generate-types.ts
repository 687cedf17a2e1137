import { hash } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { Kysely, PostgresDialect } from 'kysely';
import codegen from 'kysely-codegen';
import generateOpenApiTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import type pg from 'pg';
import { startTemporaryServer } from './start-temporary-server';

/** Maps each column with a `CHECK (column IN (...))` constraint to the union of its values. */
async function getColumnUnions(pool: pg.Pool): Promise<Record<string, string>> {
  const { rows } = await pool.query<{
    path: string;
    definition: string;
    nullable: boolean;
    optional: boolean;
  }>(`
    SELECT conrelid::regclass || '.' || attname AS path, pg_get_constraintdef(oid) AS definition,
      NOT attnotnull AS nullable, atthasdef AS optional
    FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND conkey = ARRAY[attnum]
    WHERE pg_get_constraintdef(oid) ~ '^CHECK \\(\\(\\S+ = ANY \\(ARRAY\\[''.*\\]\\)\\)\\)$'`);
  return Object.fromEntries(
    rows.map(({ path, definition, nullable, optional }) => {
      const union = [...(definition.match(/'[^']*'/g) ?? []), ...(nullable ? ['null'] : [])].join(
        ' | ',
      );
      return [path, optional ? `Generated<${union}>` : union];
    }),
  );
}

const server = await startTemporaryServer();
try {
  const { pool } = server.context.database;
  await codegen.generate({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    dialect: new codegen.PostgresDialect({ dateParser: 'string' }),
    camelCase: true,
    includePattern: 'public.!(migrations)',
    typeMapping: { int8: 'number' },
    overrides: { columns: await getColumnUnions(pool) },
    outFile: 'apps/server/src/infrastructure/database/schema.generated.ts',
  });
  const apiTypes = await generateOpenApiTypes(JSON.stringify(server.api.swagger()), {
    defaultNonNullable: false,
  });
  const apiSource = astToString(apiTypes);
  await writeFile('apps/mobile/src/api/schema.generated.ts', COMMENT_HEADER + apiSource);
  await writeFile(
    'apps/mobile/src/api/schema-hash.generated.ts',
    `export const API_SCHEMA_HASH = '${hash('sha256', apiSource).slice(0, 16)}';\n`,
  );
} finally {
  await server.stop();
}
