import type { ApiScope } from '@domain-manager/core/accounts/api-scopes';

interface BasePrincipal {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export interface SessionPrincipal extends BasePrincipal {
  kind: 'session';
  sessionId: string;
  deviceId: string;
  deviceName: string;
  isRecentlyAuthenticated: boolean;
}

export interface ApiTokenPrincipal extends BasePrincipal {
  kind: 'api_token';
  tokenName: string;
  scopes: string[];
}

/** The user and the origin of an operation, as the security log records them. */
export interface Actor {
  userId: string;
  deviceName?: string;
  address?: string;
}

export type SessionActor = SessionPrincipal & Actor;

declare module 'fastify' {
  interface FastifyRequest {
    /** The credential that authenticated the request. Not set on a public route. */
    principal: SessionPrincipal | ApiTokenPrincipal;
  }

  interface FastifyContextConfig {
    /** An API token needs one of these scopes. A route that declares none refuses API tokens. */
    apiScopes?: readonly ApiScope[];
  }
}
