import { snakeCase } from 'es-toolkit';
import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { DB } from './schema.generated';

interface JsonRow<Row> {
  expression: RawBuilder<unknown[]>;
  decodeRow(values: unknown[]): Row;
}

/** Selects the fields of a wide row as one JSON array, which decodes several times faster than columns. */
export function defineJsonRow<
  Table extends keyof DB,
  Field extends keyof Selectable<DB[Table]> & string,
>(
  table: Table,
  { timestampFields, otherFields }: Record<'timestampFields' | 'otherFields', readonly Field[]>,
): JsonRow<Pick<Selectable<DB[Table]>, Field>> {
  const fields = [...timestampFields, ...otherFields];
  const columns = fields.map((field) => `${snakeCase(table)}.${snakeCase(field)}`);
  // Copies of one template share a V8 shape; adding 20 or more keys one by one does not.
  const template = Object.fromEntries<unknown>(fields.map((field) => [field, null]));
  return {
    expression: sql.raw(`json_build_array(${columns.join()})`),
    decodeRow(values) {
      const row = { ...template };
      for (let index = 0; index < values.length; index++) {
        const value = values[index];
        if (value !== null)
          row[fields[index] as Field] =
            index < timestampFields.length ? new Date(value as string) : value;
      }
      return row as Pick<Selectable<DB[Table]>, Field>;
    },
  };
}
