import { sql, type RawBuilder } from 'kysely';

/** The operand of `=` for a list. Unlike `in`, it binds one parameter and accepts an empty list. */
export function matchAny(values: readonly string[]): RawBuilder<string> {
  return sql`ANY(${values})`;
}

/** As `matchAny`. The subquery hides `ids` from the planner, which would estimate each separately. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`ANY((SELECT string_to_array(${ids.join()}, ',')::uuid[])::uuid[])`;
}
