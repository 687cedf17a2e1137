import { ApiError, hasErrorCode } from './api-error';
import { createApi, type Api, type HttpMethod, type RequestOptions } from './create-api';
import { requestProof } from './proof-request';
import {
  getAccessToken,
  prepareTokenRotation,
  replaceAccessToken,
  saveSessionTokens,
} from './session';
import { sendRequest } from './transport';

let pendingReauthentication: Promise<unknown> | undefined;

/** A 401 with field errors refuses a proof in the body; a retry would count as another attempt. */
function isAccessTokenRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401 && !error.problem.errors;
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

/** Client for a request that carries a proof, and so is sent while the sheet is already open. */
export const proofApi = createApi(sendWithAccessToken);

/** Concurrent requests share one prompt. */
function reauthenticateSession(): Promise<unknown> {
  pendingReauthentication ??= requestProof({
    description: 'We check before sensitive changes, then carry on where you left off.',
    async submitProof(proof) {
      // A refresh that is due comes first, because it discards the stored `retryToken`.
      await getAccessToken();
      const body = { ...proof, retryToken: (await prepareTokenRotation()).retryToken };
      await saveSessionTokens(await proofApi.post('/v1/auth/reauthenticate', { body }));
    },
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
