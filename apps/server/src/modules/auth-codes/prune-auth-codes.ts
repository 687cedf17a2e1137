import type { Schedule } from '../../infrastructure/queue/tasks';
import { getRetentionStart } from './auth-code-store';

export const pruneAuthCodes: Schedule = {
  name: 'prune-auth-codes',
  cron: '23 * * * *',
  run: (context) =>
    context.database.runAsSystem(async (transaction) => {
      await transaction
        .deleteFrom('authCodes')
        .where('requestedAt', '<', getRetentionStart(context))
        .execute();
      await transaction
        .deleteFrom('authCodeExports')
        .where('expiresAt', '<', context.clock.now())
        .execute();
    }),
};
