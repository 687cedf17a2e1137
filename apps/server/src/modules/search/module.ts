import type { ServerModule } from '../../infrastructure/server-module';
import { registerSearchRoutes } from './routes';

export const searchModule: ServerModule = { routes: [registerSearchRoutes] };
