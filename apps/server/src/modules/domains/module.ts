import type { ServerModule } from '../../infrastructure/server-module';

export const domainsModule: ServerModule = {};
