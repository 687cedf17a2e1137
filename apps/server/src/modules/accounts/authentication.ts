import { hkdfSync } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { ProblemError } from '../../infrastructure/http/problem';

function deriveSigningKey({ configuration }: Context): Uint8Array {
  return new Uint8Array(
    hkdfSync('sha256', configuration.encryptionKeys.join(), '', 'access-token', 32),
  );
}

export function signAccessToken(context: Context, userId: string): Promise<string> {
  return new SignJWT({ sub: userId })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime('15m')
    .sign(context.getService(deriveSigningKey));
}

export async function authenticateToken(
  context: Context,
  accessToken: string,
): Promise<{ userId: string }> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(
      accessToken,
      context.getService(deriveSigningKey),
    );
    return { userId: payload.sub };
  } catch {
    throw new ProblemError(401, 'invalid_credentials', 'Sign in again.');
  }
}

export async function registerAuthentication(api: Api, context: Context): Promise<void> {
  api.addHook('onRequest', async (request) => {
    if (request.is404 || request.routeOptions.config.public) return;
    const accessToken = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    request.userId = (await authenticateToken(context, accessToken)).userId;
  });
}
