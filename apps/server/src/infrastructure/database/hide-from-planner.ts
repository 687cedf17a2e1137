import { sql, type RawBuilder } from 'kysely';

/**
 * Makes the planner assume an average account. For a `userId` that its statistics lack, it expects
 * one row, and would serve a look-up by name or id by scanning all rows of the user.
 */
export function hideFromPlanner(userId: string): RawBuilder<string> {
  return sql`(SELECT ${userId}::uuid)`;
}
