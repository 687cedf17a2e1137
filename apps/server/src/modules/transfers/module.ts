import type { ServerModule } from '../../infrastructure/server-module';

export const transfersModule: ServerModule = {};
