import cookie from '@fastify/cookie';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { API_TOKEN_PREFIX, authenticateApiToken } from './api-tokens/authenticate-api-token';
import { describeApiScopes } from './api-tokens/describe-api-scopes';
import { requireApiScope } from './guards';
import { registerSecurityHeaders } from './security-headers';
import { authenticateAccessToken } from './sessions/access-tokens';

/** Requires a bearer token on every route that is not declared public. */
export async function registerAuthentication(api: Api, context: Context): Promise<void> {
  await registerSecurityHeaders(api, context);
  await api.register(cookie);
  api.decorateRequest('principal');
  api.addHook('onRoute', describeApiScopes);
  api.addHook('onRequest', async (request) => {
    const { config } = request.routeOptions;
    if (request.is404 || config.public) return;
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.principal = token.startsWith(API_TOKEN_PREFIX)
      ? await authenticateApiToken(context, token)
      : await authenticateAccessToken(context, token);
    request.userId = request.principal.userId;
    requireApiScope(request, ...(config.apiScopes ?? []));
  });
}
