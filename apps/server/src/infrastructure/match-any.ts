import { sql, type RawBuilder } from 'kysely';

/** The operand of `=` for a list. Unlike `in`, it binds one parameter and accepts an empty list. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`ANY(${values})`;
}
