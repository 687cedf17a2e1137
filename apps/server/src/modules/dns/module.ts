import type { ServerModule } from '../../infrastructure/server-module';

export const dnsModule: ServerModule = {};
