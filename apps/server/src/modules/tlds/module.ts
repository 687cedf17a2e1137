import type { ServerModule } from '../../infrastructure/server-module';
import { runScheduledPriceRefresh } from './refresh-prices';
import { registerTldRoutes } from './routes';

export const tldsModule: ServerModule = {
  routes: [registerTldRoutes],
  schedules: [{ name: 'refresh-prices', cron: '20 3 * * *', run: runScheduledPriceRefresh }],
};
