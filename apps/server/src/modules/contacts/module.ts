import type { ServerModule } from '../../infrastructure/server-module';
import { registerContactRoutes } from './routes';

export const contactsModule: ServerModule = { routes: [registerContactRoutes] };
