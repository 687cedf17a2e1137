import type { ServerModule } from '../../infrastructure/server-module';
import { registerApiReference, registerApiTokenRoutes } from './api-tokens/routes';
import { sendResetLinkHandler } from './credentials/reset-password';
import { registerCredentialRoutes } from './credentials/routes';
import { registerFactorRoutes } from './factors/routes';
import { pruneExpiredCredentials } from './prune-expired-credentials';
import { registerAccountRoutes } from './routes';
import { registerDeviceRoutes } from './sessions/device-routes';
import { registerSessionRoutes, registerSignInRoutes } from './sessions/routes';
import { accountSettings } from './settings';

export const accountsModule: ServerModule = {
  settings: [accountSettings],
  routes: [
    registerSignInRoutes,
    registerSessionRoutes,
    registerDeviceRoutes,
    registerCredentialRoutes,
    registerFactorRoutes,
    registerAccountRoutes,
    registerApiTokenRoutes,
    registerApiReference,
  ],
  tasks: [sendResetLinkHandler],
  schedules: [pruneExpiredCredentials],
};
