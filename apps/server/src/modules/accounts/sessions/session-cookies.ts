import type { CookieSerializeOptions } from '@fastify/cookie';
import Bowser from 'bowser';
import { secondsInDay } from 'date-fns/constants';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../infrastructure/context';
import { ProblemError } from '../../../infrastructure/http/problem';
import { generateToken } from '../../../infrastructure/secret-tokens';
import { ACCESS_TOKEN_LIFETIME_SECONDS } from './access-tokens';
import type { SignInClient } from './create-session';
import { SESSION_IDLE_TIMEOUT_DAYS, type SessionTokens } from './session-tokens';

export const DEVICE_RETENTION_DAYS = 400;
const COOKIE_LIFETIME_DAYS = {
  refresh_token: SESSION_IDLE_TIMEOUT_DAYS,
  device: DEVICE_RETENTION_DAYS,
};

type CookieKind = keyof typeof COOKIE_LIFETIME_DAYS;

export const clientOptionsSchema = z.object({
  refreshTokenTransport: z.enum(['cookie', 'body']).optional(),
  deviceName: z.string().trim().min(1).max(100).optional(),
});

export const sessionResponseSchema = z.object({
  accessToken: z.string(),
  expiresInSeconds: z.number(),
  refreshToken: z.string().optional(),
  user: z.object({ id: z.uuid(), email: z.string() }),
});

function isHttps(context: Context): boolean {
  return context.configuration.publicUrl.startsWith('https:');
}

/** The `__Host-` prefix stops a sibling host from setting the cookie, and requires HTTPS. */
function getCookieName(context: Context, kind: CookieKind): string {
  return `${isHttps(context) ? '__Host-' : ''}dm_${kind}`;
}

function getCookieOptions(context: Context, kind: CookieKind): CookieSerializeOptions {
  const maxAge = COOKIE_LIFETIME_DAYS[kind] * secondsInDay;
  return { path: '/', httpOnly: true, sameSite: 'strict', secure: isHttps(context), maxAge };
}

function setCookie(context: Context, reply: FastifyReply, kind: CookieKind, value: string): void {
  reply.setCookie(getCookieName(context, kind), value, getCookieOptions(context, kind));
}

export function clearRefreshCookie(context: Context, reply: FastifyReply): void {
  reply.clearCookie(
    getCookieName(context, 'refresh_token'),
    getCookieOptions(context, 'refresh_token'),
  );
}

/** CSRF protection. A browser sends `Origin` with every POST; other clients send none. */
export function requireOwnOrigin({ configuration }: Context, { headers }: FastifyRequest): void {
  if ([undefined, configuration.publicUrl, configuration.appUrl].includes(headers.origin)) return;
  throw new ProblemError(
    403,
    'origin_not_allowed',
    `Open the app at ${configuration.appUrl} to sign in.`,
  );
}

export function readRefreshToken(
  context: Context,
  request: FastifyRequest<{ Body: { refreshToken?: string } }>,
): string {
  return (
    request.body.refreshToken ?? request.cookies[getCookieName(context, 'refresh_token')] ?? ''
  );
}

function describeUserAgent(userAgent: string | undefined): string {
  const { browser, os } = userAgent ? Bowser.parse(userAgent.slice(0, 300)) : {};
  return browser?.name && os?.name ? `${browser.name} on ${os.name}` : 'API client';
}

/** Describes the device that is signing in, and sets or renews its cookie. */
export function identifyClient(
  context: Context,
  request: FastifyRequest<{ Body: z.infer<typeof clientOptionsSchema> }>,
  reply: FastifyReply,
): SignInClient {
  const deviceToken = request.cookies[getCookieName(context, 'device')] || generateToken();
  setCookie(context, reply, 'device', deviceToken);
  return {
    deviceToken,
    deviceName: request.body.deviceName ?? describeUserAgent(request.headers['user-agent']),
    address: request.ip,
    refreshTokenTransport: request.body.refreshTokenTransport ?? 'cookie',
  };
}

/** The transport is fixed at sign-in, so a script cannot convert the cookie into a readable token. */
export function deliverSessionTokens(
  context: Context,
  reply: FastifyReply,
  { refreshToken, refreshTokenTransport, ...tokens }: SessionTokens,
): z.infer<typeof sessionResponseSchema> {
  const body = { ...tokens, expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS };
  if (refreshTokenTransport === 'body') return { ...body, refreshToken };
  if (refreshToken) setCookie(context, reply, 'refresh_token', refreshToken);
  return body;
}
