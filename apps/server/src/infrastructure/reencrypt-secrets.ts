import { sql } from 'kysely';
import type { Context } from './context';

const BATCH_SIZE = 5000;

type EncryptionContext = Pick<Context, 'database' | 'encryption'>;

interface EncryptedColumn {
  tableName: string;
  columnName: string;
}

function reencryptBatch(
  { database, encryption }: EncryptionContext,
  { tableName, columnName }: EncryptedColumn,
): Promise<number> {
  const [table, column] = [sql.id(tableName), sql.id(columnName)];
  return database.runAsSystem(async (transaction) => {
    const { rows } = await sql<{ rowId: string; ciphertext: string }>`
      SELECT ctid AS row_id, ${column} AS ciphertext FROM ${table}
      WHERE NOT starts_with(${column}, ${encryption.currentKeyPrefix})
      LIMIT ${BATCH_SIZE} FOR NO KEY UPDATE
    `.execute(transaction);
    const ciphertexts = rows.map((row) => encryption.encrypt(encryption.decrypt(row.ciphertext)));
    await sql`
      UPDATE ${table} SET ${column} = batch.ciphertext
      FROM unnest(${rows.map((row) => row.rowId)}::tid[], ${ciphertexts}::text[])
        AS batch(row_id, ciphertext)
      WHERE ${table}.ctid = batch.row_id
    `.execute(transaction);
    return rows.length;
  });
}

/**
 * Re-encrypts every column named `*_ciphertext` under the current key and returns the number of
 * changed values. It can run beside the server, and again after an interruption.
 */
export async function reencryptSecrets(context: EncryptionContext): Promise<number> {
  const { rows: columns } = await context.database.runAsSystem((transaction) =>
    sql<EncryptedColumn>`
      SELECT table_name, column_name
      FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
      WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND column_name ~ '_ciphertext$'
    `.execute(transaction),
  );
  let totalCount = 0;
  for (const column of columns) {
    let batchCount;
    do {
      batchCount = await reencryptBatch(context, column);
      totalCount += batchCount;
    } while (batchCount > 0);
  }
  return totalCount;
}
