import { toDisplayName } from '@domain-manager/core/names/display-name';
import { addHours } from 'date-fns';
import { chunk } from 'es-toolkit';
import { sql } from 'kysely';
import type { Context } from '../../../infrastructure/context';
import { publishUserEvent } from '../../../infrastructure/events';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import { createNotifications } from '../../notifications/create-notifications';

export const CHECK_INTERVAL_HOURS = 1;
const BATCH_SIZE = 50;

/** Asks the registry, never RDAP. An unknown answer keeps the previous one. */
async function checkNames(context: Context, names: string[]): Promise<void> {
  const checks = await context.registry.checkDomains(names, BACKGROUND_CALL);
  const now = context.clock.now();
  await context.database.runAsSystem(async (transaction) => {
    const { rows } = await sql<{ userId: string; name: string; becameAvailable: boolean | null }>`
      WITH previous AS (
        SELECT user_id, name, available FROM watched_names WHERE name = ANY(${names}::text[])
        ORDER BY user_id, name FOR UPDATE
      )
      UPDATE watched_names AS watched SET
        available = coalesce(result.available, watched.available),
        checked_at = CASE WHEN result.available IS NULL THEN checked_at ELSE ${now} END,
        next_check_at = ${addHours(now, CHECK_INTERVAL_HOURS)}
      FROM previous
      JOIN json_to_recordset(${JSON.stringify(checks)}) AS result(name text, available boolean)
        ON result.name = previous.name
      WHERE (watched.user_id, watched.name) = (previous.user_id, previous.name)
      RETURNING watched.user_id, watched.name,
        result.available AND previous.available IS NOT TRUE AS became_available
    `.execute(transaction);
    await createNotifications(
      context,
      transaction,
      rows
        .filter(({ becameAvailable }) => becameAvailable)
        .map(({ userId, name }) => ({
          userId,
          category: 'watch_list',
          title: `${toDisplayName(name)} is available`,
          body: 'A name on your watch list can be registered now, by you or by anyone else.',
          link: '/watch-list',
          domainName: name,
          digest: { title: '{count} names that you watch are available', link: '/watch-list' },
        })),
    );
    const userIds = rows.map(({ userId }) => userId);
    await publishUserEvent(transaction, userIds, { type: 'watch-list' });
  });
}

/** Checks each due name once, however many users watch it. */
export async function checkWatchedNames(context: Context): Promise<void> {
  const rows = await context.database.runAsSystem((transaction) =>
    transaction
      .selectFrom('watchedNames')
      .select('name')
      .distinct()
      .where('nextCheckAt', '<=', context.clock.now())
      .execute(),
  );
  const names = rows.map(({ name }) => name);
  for (const batch of chunk(names, BATCH_SIZE)) await checkNames(context, batch);
}
