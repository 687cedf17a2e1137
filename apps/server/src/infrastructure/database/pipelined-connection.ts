import { memoize } from 'es-toolkit';
import type { CompiledQuery, DatabaseConnection, QueryResult, UnknownRow } from 'kysely';
import pg from 'pg';
import { getStatementName } from './cached-plan';

const IN_FAILED_TRANSACTION = '25P02';

/** Copies of one template share a V8 shape; adding 20 or more keys one by one does not. */
const getRowShape = memoize((columnList: string) => {
  const fields = columnList
    .replace(/(?<=\w)_(\w)/g, (_, letter) => letter.toUpperCase())
    .split(',');
  return { fields, template: Object.fromEntries<unknown>(fields.map((field) => [field, null])) };
});

function convertRows({ fields: columns, rows }: pg.QueryArrayResult): UnknownRow[] {
  const { fields, template } = getRowShape(columns.map(({ name }) => name).join());
  return rows.map((values) => {
    const row = { ...template };
    for (let index = 0; index < values.length; index++)
      row[fields[index] as string] = values[index];
    return row;
  });
}

/**
 * Runs the statements of one transaction. Those that are started together, as in `Promise.all`,
 * share a round trip and run in the order in which they were sent.
 */
export class PipelinedConnection implements DatabaseConnection {
  #client: pg.PoolClient | undefined;
  #abortCause: unknown;

  constructor(client: pg.PoolClient) {
    this.#client = client;
  }

  async sendStatement(statement: string | pg.QueryArrayConfig): Promise<pg.QueryResult> {
    if (!this.#client) throw new Error('A statement was started after its transaction ended');
    const { stream } = this.#client.connection;
    stream.cork();
    process.nextTick(() => stream.uncork());
    try {
      return await this.#client.query(statement);
    } catch (error) {
      // The statements behind a failed one report its error, whichever rejection is seen first.
      const isConsequence =
        error instanceof pg.DatabaseError && error.code === IN_FAILED_TRANSACTION;
      if (!isConsequence) this.#abortCause = error;
      throw this.#abortCause;
    }
  }

  /** A later statement would run outside this transaction, possibly in another user's. */
  refuseStatements(): void {
    this.#client = undefined;
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const result = await this.sendStatement({
      text: query.sql,
      values: [...query.parameters],
      name: getStatementName(query),
      rowMode: 'array',
    });
    return { rows: convertRows(result) as Row[], numAffectedRows: BigInt(result.rowCount ?? 0) };
  }

  streamQuery(): never {
    throw new Error('A pipelined connection does not support cursors');
  }
}
