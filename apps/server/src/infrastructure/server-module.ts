import type { z } from 'zod';
import type { Context } from './context';
import type { Extension } from './extensions';
import type { Api } from './http/api';
import type { Schedule, TaskHandler } from './queue/tasks';

export type StopFunction = () => Promise<void> | void;

export interface ServerModule {
  /** Schemas over the environment variables. All are validated before the server starts. */
  settings?: z.ZodType[];
  /** Each function gets its own Fastify scope, so its hooks and body parsers stay local. */
  routes?: ((api: Api, context: Context) => Promise<void> | void)[];
  tasks?: TaskHandler[];
  schedules?: Schedule[];
  extensions?: Extension[];
  /** Starts listeners, subscriptions or timers in each API process. */
  start?: (context: Context) => Promise<StopFunction> | StopFunction;
}
