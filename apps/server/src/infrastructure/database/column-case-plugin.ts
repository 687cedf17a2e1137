import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely';

/** Converts column names once per result, not once per row, and leaves JSON values unchanged. */
export class ColumnCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      field: this.camelCase(name),
    }));
    // Copies of one template share a V8 shape; adding 20 or more keys one by one does not.
    const template: UnknownRow = Object.fromEntries(columns.map(({ field }) => [field, null]));
    const rows = result.rows.map((row) => {
      const convertedRow = { ...template };
      for (const { name, field } of columns) convertedRow[field] = row[name];
      return convertedRow;
    });
    return { ...result, rows };
  }
}
