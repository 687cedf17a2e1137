import type { FastifyRequest } from 'fastify';
import { requireApiScope, requireRecentAuthentication } from '../../accounts/guards';
import type { ChangeActor } from '../record-history';
import type { ChangeRequest } from './change-request';
import type { DomainAction } from './domain-action';

/** For a route that runs any action. `authorizeChanges` then checks the action's own scope. */
export const CHANGE_ROUTE_CONFIG = {
  apiScopes: ['domains', 'dns', 'nameservers', 'listings'],
} as const;

export type ChangeAuthorization = Pick<
  ChangeRequest,
  'userId' | 'actor' | 'isRecentlyAuthenticated'
>;

export function getChangeActor({ principal }: FastifyRequest): ChangeActor {
  return principal.kind === 'session' ? 'user' : 'api_token';
}

/** Throws 403 unless the request may run `action`, with recent authentication if `isProtected`. */
export function authorizeChanges(
  request: FastifyRequest,
  action: DomainAction,
  isProtected: boolean,
): ChangeAuthorization {
  const { principal, userId } = request;
  const scope = action.apiTokenScope;
  const authenticatingScope = scope === 'nameservers' || scope === 'listings' ? scope : undefined;
  requireApiScope(request, ...(scope ? [scope] : []));
  if (isProtected) requireRecentAuthentication(request, authenticatingScope);
  const isRecentlyAuthenticated =
    principal.kind === 'session'
      ? principal.isRecentlyAuthenticated
      : authenticatingScope !== undefined;
  return { userId, actor: getChangeActor(request), isRecentlyAuthenticated };
}
