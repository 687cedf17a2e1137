import { serverSettings, validateEnvironment } from './infrastructure/configuration';
import { createContext, type Context, type ContextOptions } from './infrastructure/context';
import type { Api } from './infrastructure/http/api';
import { createApi } from './infrastructure/http/create-api';
import { registerEventChannel } from './infrastructure/http/event-channel';
import { registerHealthRoutes } from './infrastructure/http/health-routes';
import { registerWebApp } from './infrastructure/http/web-app';
import { sendMailHandler } from './infrastructure/mail/outbox';
import { retryExhaustedTasksSchedule } from './infrastructure/queue/retry-exhausted-tasks';
import { startWorker } from './infrastructure/queue/start-worker';
import type { Schedule } from './infrastructure/queue/tasks';
import type { StopFunction } from './infrastructure/server-module';
import { registerAuthentication } from './modules/accounts/authentication';
import { authenticateAccessToken } from './modules/accounts/sessions/access-tokens';
import { serverModules } from './server-modules';

export interface ServerOptions extends ContextOptions {
  /** The exported web app, which is then served at `/`. */
  webDirectory?: URL;
}

export interface Server {
  api: Api;
  context: Context;
  startApi(): Promise<void>;
  /** Every schedule has a handler; only `cronSchedules` are enqueued at their cron times. */
  startWorker(cronSchedules?: Schedule[]): Promise<void>;
  /** Finishes running requests and tasks, then closes all connections. */
  stop(): Promise<void>;
}

export const settingsSchemas = [
  serverSettings,
  ...serverModules.flatMap((module) => module.settings ?? []),
];
export const schedules = [
  retryExhaustedTasksSchedule,
  ...serverModules.flatMap((module) => module.schedules ?? []),
];
const taskHandlers = [
  sendMailHandler,
  ...schedules,
  ...serverModules.flatMap((module) => module.tasks ?? []),
];

/** Builds the server around the given providers. Nothing connects or listens until it is started. */
export async function createServer(options: ServerOptions): Promise<Server> {
  validateEnvironment(options.environment, settingsSchemas);
  const context = createContext(
    options,
    serverModules.flatMap((module) => module.extensions ?? []),
  );

  const api = await createApi(context);
  await registerAuthentication(api, context);
  registerHealthRoutes(api, context);
  registerEventChannel(api, context, authenticateAccessToken);
  for (const registerRoutes of serverModules.flatMap((module) => module.routes ?? [])) {
    await api.register(async (scope: Api) => registerRoutes(scope, context));
  }
  if (options.webDirectory) await registerWebApp(api, options.webDirectory);

  const stopFunctions: StopFunction[] = [
    () => options.errorReporter?.flushEvents(),
    () => context.database.pool.end(),
  ];
  return {
    api,
    context,
    async startApi() {
      stopFunctions.push(await context.messageBus.startListening());
      for (const module of serverModules) {
        if (module.start) stopFunctions.push(await module.start(context));
      }
      stopFunctions.push(() => api.close());
      await api.listen({ host: context.configuration.host, port: context.configuration.port });
    },
    async startWorker(cronSchedules = schedules) {
      stopFunctions.push(await startWorker(context, taskHandlers, cronSchedules));
    },
    async stop() {
      for (const stopComponent of stopFunctions.splice(0).reverse()) await stopComponent();
    },
  };
}
