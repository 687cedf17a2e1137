import type { ServerModule } from '../../infrastructure/server-module';
import { registerPreviewRoutes } from './preview-routes';

export const importsModule: ServerModule = { routes: [registerPreviewRoutes] };
