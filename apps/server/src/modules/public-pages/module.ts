import { customerHostHandlers } from '../../infrastructure/http/customer-hosts';
import type { ServerModule } from '../../infrastructure/server-module';
import { subscribeToInvalidations } from './page-caches';
import { handleCustomerRequest, registerPublicPageRoutes } from './routes';
import { createViewCounter } from './view-counter';

const VIEW_FLUSH_INTERVAL_MS = 2000;

export const publicPagesModule: ServerModule = {
  routes: [registerPublicPageRoutes],
  extensions: [customerHostHandlers.provide(handleCustomerRequest)],
  start(context) {
    const { flushViews } = context.getService(createViewCounter);
    const flushTimer = setInterval(flushViews, VIEW_FLUSH_INTERVAL_MS);
    const unsubscribe = subscribeToInvalidations(context);
    return async () => {
      unsubscribe();
      clearInterval(flushTimer);
      await flushViews();
    };
  },
};
