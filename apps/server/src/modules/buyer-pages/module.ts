import formBody from '@fastify/formbody';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { convertToProblem } from '../../infrastructure/http/error-handler';
import type { ServerModule } from '../../infrastructure/server-module';
import { registerCheckoutRoutes } from './checkout-routes';
import { sendPage } from './forms';
import { registerListingFormRoutes } from './listing-form-routes';
import { renderProblemPage } from './pages/problem-page';
import { registerPurchaseRoutes } from './purchase-routes';
import { registerThreadRoutes } from './thread-routes';

/** These pages use no cookie: the token in a URL is the only credential, so CSRF does not apply. */
async function registerBuyerPages(api: Api, context: Context): Promise<void> {
  await api.register(formBody);
  api.addHook('onRoute', (route) => {
    route.config = { ...route.config, public: true };
    route.schema = { ...route.schema, hide: true };
  });
  api.setErrorHandler((error, request, reply) => {
    const problem = convertToProblem(context, error, request);
    return sendPage(reply.status(problem.status), renderProblemPage(problem));
  });
  registerListingFormRoutes(api, context);
  registerThreadRoutes(api, context);
  registerCheckoutRoutes(api, context);
  registerPurchaseRoutes(api, context);
}

export const buyerPagesModule: ServerModule = { routes: [registerBuyerPages] };
