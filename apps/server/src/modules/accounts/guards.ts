import type { ApiScope } from '@domain-manager/core/accounts/api-scopes';
import type { FastifyRequest } from 'fastify';
import { ProblemError } from '../../infrastructure/http/problem';
import type { SessionActor } from './principal';

type AuthenticatedRequest = Pick<FastifyRequest, 'principal'>;

function createScopeError(scopes: readonly ApiScope[]): ProblemError {
  const detail =
    scopes.length > 0
      ? `This API token needs the scope ${scopes.map((scope) => `"${scope}"`).join(' or ')}.`
      : "An API token can't do this. Sign in to the app instead.";
  return new ProblemError(403, 'insufficient_scope', detail);
}

/** Passes a session, or an API token that has one of `scopes`. */
export function requireApiScope(
  { principal }: AuthenticatedRequest,
  ...scopes: readonly ApiScope[]
): void {
  if (principal.kind === 'api_token' && !scopes.some((scope) => principal.scopes.includes(scope))) {
    throw createScopeError(scopes);
  }
}

/** Passes a recently authenticated session. An API token passes only with `apiScope`. */
export function requireRecentAuthentication(
  { principal }: AuthenticatedRequest,
  apiScope?: 'nameservers' | 'listings',
): void {
  requireApiScope({ principal }, ...(apiScope ? [apiScope] : []));
  if (principal.kind === 'session' && !principal.isRecentlyAuthenticated) {
    throw new ProblemError(403, 'reauthentication_required', "Confirm it's you to continue.");
  }
}

export function requireVerifiedEmail({ principal }: AuthenticatedRequest): void {
  if (principal.isEmailVerified) return;
  throw new ProblemError(
    403,
    'email_not_verified',
    'Confirm your e-mail address first. Open the link we sent you, or get a new one in Security.',
  );
}

/** Returns the request's session and address. Refuses an API token. */
export function getSessionActor({ principal, ip }: FastifyRequest): SessionActor {
  if (principal.kind !== 'session') throw createScopeError([]);
  return { ...principal, address: ip };
}

/** Returns the request's session if it is recently authenticated, as security settings require. */
export function getRecentSessionActor(request: FastifyRequest): SessionActor {
  requireRecentAuthentication(request);
  return getSessionActor(request);
}
