import { ApiError, hasErrorCode } from './api-error';
import { createApi, type Api, type HttpMethod, type RequestOptions } from './create-api';
import { requestProof } from './proof-request';
import { getAccessToken, replaceAccessToken } from './session';
import { sendRequest } from './transport';

let pendingReauthentication: Promise<unknown> | undefined;

/** `invalid_credentials` refuses a proof in the body; repeating it would count a second attempt. */
function isAccessTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && error.code !== 'invalid_credentials';
}

async function sendWithAccessToken(
  method: HttpMethod,
  path: string,
  options?: RequestOptions,
): Promise<unknown> {
  function sendAttempt(accessToken: string): Promise<unknown> {
    const headers = { ...options?.headers, Authorization: `Bearer ${accessToken}` };
    return sendRequest(method, path, { ...options, headers });
  }

  const accessToken = await getAccessToken();
  try {
    return await sendAttempt(accessToken);
  } catch (error) {
    if (!isAccessTokenRefusal(error)) throw error;
    return sendAttempt(await replaceAccessToken(accessToken));
  }
}

/** Concurrent requests share one prompt. */
function reauthenticateSession(): Promise<unknown> {
  pendingReauthentication ??= requestProof({
    description: 'For your security, confirm your identity to continue.',
    submitProof: (proof) => api.post('/v1/auth/reauthenticate', { body: proof }),
  }).finally(() => {
    pendingReauthentication = undefined;
  });
  return pendingReauthentication;
}

/**
 * The signed-in user's API client. It refreshes the access token, and resumes a request after the
 * re-authentication sheet. Dismissing the sheet rejects with the code `cancelled`.
 */
export const api: Api = createApi(async (method, path, options) => {
  try {
    return await sendWithAccessToken(method, path, options);
  } catch (error) {
    if (!hasErrorCode(error, 'reauthentication_required')) throw error;
    await reauthenticateSession();
    return sendWithAccessToken(method, path, options);
  }
});
