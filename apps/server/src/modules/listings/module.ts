import type { ServerModule } from '../../infrastructure/server-module';

export const listingsModule: ServerModule = {};
