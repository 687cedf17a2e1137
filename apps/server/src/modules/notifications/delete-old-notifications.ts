import { subYears } from 'date-fns';
import type { Context } from '../../infrastructure/context';

const RETENTION_YEARS = 2;

export async function deleteOldNotifications(context: Context): Promise<void> {
  await context.database.runAsSystem((transaction) =>
    transaction
      .deleteFrom('notifications')
      .where('createdAt', '<', subYears(context.clock.now(), RETENTION_YEARS))
      .where('deliverAt', 'is', null)
      .execute(),
  );
}
