import createClient, { defaultBodySerializer } from 'openapi-fetch';
import { ApiError, type Problem } from './api-error';
import { getApiUrl } from './api-url';
import { createApi, type HttpMethod, type RequestOptions } from './create-api';
import { setReachable } from './reachability';

const DEFAULT_TIMEOUT_MS = 15_000;
/** A reverse proxy sends these, without a problem document, while the API is down. */
const GATEWAY_STATUSES = [502, 503, 504];

const fetchClient = createClient<Record<string, Record<HttpMethod, object>>>({
  credentials: 'include',
  fetch: (request) => fetch(request),
  bodySerializer: (body: unknown) => (isBinary(body) ? body : defaultBodySerializer(body)),
});

function isBinary(body: unknown): boolean {
  return ArrayBuffer.isView(body) || body instanceof ArrayBuffer || body instanceof Blob;
}

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body && 'detail' in body;
}

function throwUnreachableError(): never {
  setReachable(false);
  const detail = "Can't reach the server. Check your connection and try again.";
  throw new ApiError({ status: 0, code: 'unreachable', detail });
}

/**
 * Sends one request and returns its parsed body. `timeoutMs` covers the whole response, or only
 * its headers with `parseAs: 'stream'`.
 */
export async function sendRequest(
  method: HttpMethod,
  path: string,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS, ...options }: RequestOptions = {},
): Promise<unknown> {
  const baseUrl = getApiUrl();
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), timeoutMs);
  const { data, error, response } = await fetchClient
    .request(method, path, {
      ...options,
      baseUrl,
      signal: signal ? AbortSignal.any([signal, timeout.signal]) : timeout.signal,
    })
    .catch((cause: unknown) => {
      if (signal?.aborted) throw cause;
      if (!timeout.signal.aborted) throwUnreachableError();
      const detail = 'The server took too long to answer. Check the result before you try again.';
      throw new ApiError({ status: 0, code: 'timeout', detail });
    })
    .finally(() => clearTimeout(timer));

  const { status } = response;
  const errorBody: unknown = error;
  if (GATEWAY_STATUSES.includes(status) && !isProblem(errorBody)) throwUnreachableError();
  setReachable(true);
  if (response.ok) return data;
  throw new ApiError(
    isProblem(errorBody)
      ? { ...errorBody, status }
      : { status, code: 'unexpected_response', detail: 'Something went wrong. Try again.' },
  );
}

/** Client for routes that take no access token. */
export const publicApi = createApi(sendRequest);
