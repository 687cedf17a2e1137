import { z } from 'zod';
import type { Context } from '../context';
import type { Api } from './api';
import { ProblemError } from './problem';

const response = { 200: z.object({ status: z.literal('ok') }) };

export function registerHealthRoutes(api: Api, context: Context): void {
  const options = { config: { public: true }, logLevel: 'warn' } as const;
  api.get(
    '/health',
    { ...options, schema: { summary: 'Check readiness', tags: ['Service'], response } },
    async () => {
      await context.database.pool.query('SELECT 1').catch(() => {
        throw new ProblemError(503, 'database_unavailable', 'The database is unreachable.');
      });
      return { status: 'ok' as const };
    },
  );
  api.get(
    '/health/live',
    { ...options, schema: { summary: 'Check liveness', tags: ['Service'], response } },
    () => ({ status: 'ok' as const }),
  );
}
