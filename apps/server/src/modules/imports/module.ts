import type { ServerModule } from '../../infrastructure/server-module';
import { passwordResetHooks } from '../accounts/credentials/reset-password';
import { revokeCalendarFeed } from './calendar/revoke-calendar-feed';
import { registerCalendarRoutes } from './calendar/routes';
import { registerExportRoutes } from './exports/routes';
import { registerImportRoutes } from './import-routes';
import { portfolioPreviewer } from './portfolio-previewer';
import { registerPreviewRoutes } from './preview-routes';

export const importsModule: ServerModule = {
  routes: [
    registerPreviewRoutes,
    registerImportRoutes,
    registerExportRoutes,
    registerCalendarRoutes,
  ],
  extensions: [portfolioPreviewer, passwordResetHooks.provide(revokeCalendarFeed)],
};
