import { z } from 'zod';
import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Api } from '@domain-manager/server/infrastructure/http/api';
import { createNotFoundError } from '@domain-manager/server/infrastructure/http/problem';
import { advanceClock } from '../control-tasks';
import type { Fakes } from '../create-fakes';
import { seedAccount } from '../seed/seed-account';
import { registerCheckoutLinkRoutes } from './checkout-link-routes';
import { registerDevPage } from './dev-page';

const LOOPBACK_PATTERN = /^(::1$|(::ffff:)?127\.)/;

/** Every route in this scope is for loopback callers, needs no token and stays out of OpenAPI. */
export async function registerDevRoutes(api: Api, context: Context, fakes: Fakes): Promise<void> {
  api.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
    route.schema = { ...route.schema, hide: true };
  });
  api.addHook('onRequest', async (request) => {
    if (!LOOPBACK_PATTERN.test(request.ip)) throw createNotFoundError('page');
  });

  api.post(
    '/dev/accounts',
    {
      bodyLimit: 50 * 2 ** 20,
      schema: {
        body: z.object({
          email: z.email(),
          password: z.string(),
          names: z.array(z.string()).optional(),
          domainCount: z.int().min(0).max(1_000_000).optional(),
        }),
      },
    },
    (request) => seedAccount(context, fakes, request.body),
  );
  api.post(
    '/dev/clock',
    { schema: { body: z.object({ advanceSeconds: z.number().min(0).max(1e10) }) } },
    async (request) => {
      await advanceClock(context, fakes.clock, request.body.advanceSeconds);
      return { now: fakes.clock.now() };
    },
  );
  registerCheckoutLinkRoutes(api, context, fakes);
  registerDevPage(api, context);
  await fakes.registerRoutes(api);
}
