import { subDays } from 'date-fns';
import type { Schedule } from '../../infrastructure/queue/tasks';
import { DEVICE_RETENTION_DAYS } from './sessions/session-cookies';
import { SESSION_IDLE_TIMEOUT_DAYS } from './sessions/session-tokens';

export const pruneExpiredCredentials: Schedule = {
  name: 'prune-expired-credentials',
  cron: '17 * * * *',
  run: ({ database, clock }) =>
    database.runAsSystem(async (transaction) => {
      const now = clock.now();
      for (const table of ['sessions', 'oneTimeTokens', 'rateLimits'] as const) {
        await transaction.deleteFrom(table).where('expiresAt', '<', now).execute();
      }
      await transaction
        .deleteFrom('refreshTokens')
        .where('rotatedAt', '<', subDays(now, SESSION_IDLE_TIMEOUT_DAYS))
        .execute();
      await transaction
        .deleteFrom('devices')
        .where('lastUsedAt', '<', subDays(now, DEVICE_RETENTION_DAYS))
        .where(({ not, exists, selectFrom }) =>
          not(
            exists(
              selectFrom('biometricCredentials as credential')
                .select('deviceId')
                .whereRef('credential.userId', '=', 'devices.userId')
                .whereRef('deviceId', '=', 'devices.id'),
            ),
          ),
        )
        .execute();
    }),
};
