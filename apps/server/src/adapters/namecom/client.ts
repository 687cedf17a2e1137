import { clamp } from 'es-toolkit';
import type { Logger } from 'pino';
import { Pool } from 'undici';
import { z } from 'zod';
import type {
  CallOptions,
  RegistryCapabilities,
  RegistryErrorCode,
} from '../../interfaces/registry';
import { createCommandScheduler } from '../registry/command-scheduler';
import { describeRefusal, isRefusal, ProviderError } from '../registry/provider';
import type { NamecomSettings } from '../registry/registry-settings';

const PAGE_SIZE = 250;
const MAX_ATTEMPT_COUNT = 4;
const MIN_RATE_LIMIT_PAUSE_MS = 1000;
const MAX_RATE_LIMIT_PAUSE_MS = 60 * 60 * 1000;

/** With these errors, no request was sent. */
const CONNECTION_ERROR_CODES = [
  'ECONNREFUSED',
  'ENOTFOUND',
  'EAI_AGAIN',
  'UND_ERR_CONNECT_TIMEOUT',
];

const ERROR_CODES_BY_STATUS: Record<number, RegistryErrorCode> = {
  // The operator's balance is too low, so a later attempt can succeed.
  402: 'unavailable',
  404: 'not_found',
  503: 'unavailable',
};

const errorSchema = z.object({ message: z.string(), details: z.string().nullish() });
const pageSchema = z.object({ nextPage: z.number().nullish() });

interface NamecomRequest {
  method?: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  /** Relative to /core/v1. It is sent as is, because its ":" must not be percent-encoded. */
  path: string;
  query?: Record<string, number | boolean>;
  body?: Record<string, unknown> & { authCode?: string };
  /** What an HTTP status means for this operation. */
  errorCodes?: Record<number, RegistryErrorCode>;
}

export interface NamecomClient {
  settings: NamecomSettings;
  /** Resolves to the parsed body. Only a request refused with 429 is ever repeated. */
  sendRequest(request: NamecomRequest, options?: CallOptions): Promise<unknown>;
  /** Returns the bodies of all pages. */
  fetchPages(request: NamecomRequest, options?: CallOptions): Promise<unknown[]>;
  close(): Promise<void>;
}

export function getRateLimits(settings: NamecomSettings): RegistryCapabilities['rateLimits'] {
  return [
    { commandCount: settings.requestsPerSecond, intervalSeconds: 1 },
    { commandCount: settings.requestsPerHour, intervalSeconds: 3600 },
  ];
}

function createStatusError(status: number, body: unknown, request: NamecomRequest): ProviderError {
  const code = request.errorCodes?.[status] ?? ERROR_CODES_BY_STATUS[status];
  if (status === 401) {
    return new ProviderError('unavailable', { userMessage: 'The registry refused our login.' });
  }
  if (code) return new ProviderError(code);
  // Name.com may have acted before it failed.
  if (status >= 500) return new ProviderError('timeout');
  const { message = `HTTP ${status}`, details } = errorSchema.safeParse(body).data ?? {};
  const userMessage = describeRefusal(details || message, request.body?.authCode);
  return new ProviderError('rejected', { userMessage });
}

export function createNamecomClient(settings: NamecomSettings, logger: Logger): NamecomClient {
  const scheduler = createCommandScheduler(settings.connectionCount, getRateLimits(settings));
  const pool = new Pool(new URL(settings.url).origin);
  const credentials = Buffer.from(`${settings.username}:${settings.token}`).toString('base64');

  async function fetchResponse({ method = 'GET', path, query, body }: NamecomRequest): Promise<{
    status: number;
    body: unknown;
    rateLimitResetAt: number;
  }> {
    const response = await pool.request({
      method,
      path: `/core/v1${path}`,
      query,
      headers: {
        authorization: `Basic ${credentials}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(settings.timeoutMs),
    });
    const text = await response.body.text();
    const isJson = text !== '' && String(response.headers['content-type']).includes('json');
    return {
      status: response.statusCode,
      body: isJson ? JSON.parse(text) : undefined,
      rateLimitResetAt: Number(response.headers['x-ratelimit-reset']) * 1000 || 0,
    };
  }

  /** Resolves to null when the request was rate-limited. */
  async function attemptRequest(request: NamecomRequest): Promise<{ body: unknown } | null> {
    const { status, body, rateLimitResetAt } = await fetchResponse(request).catch(
      ({ code = '', name }: NodeJS.ErrnoException) => {
        // A JSON syntax error quotes the body, which can hold an auth code.
        logger.warn(
          { path: request.path, code, errorName: name },
          'Name.com request got no response',
        );
        throw new ProviderError(CONNECTION_ERROR_CODES.includes(code) ? 'unavailable' : 'timeout');
      },
    );
    if (status < 300) return { body };
    if (status === 429) {
      const pauseMs = clamp(
        rateLimitResetAt - Date.now(),
        MIN_RATE_LIMIT_PAUSE_MS,
        MAX_RATE_LIMIT_PAUSE_MS,
      );
      scheduler.pauseUntil(Date.now() + pauseMs);
      return null;
    }
    const error = createStatusError(status, body, request);
    if (!isRefusal(error)) logger.error({ path: request.path, status }, 'Name.com request failed');
    throw error;
  }

  async function sendRequest(request: NamecomRequest, options?: CallOptions): Promise<unknown> {
    for (let attemptCount = 1; attemptCount <= MAX_ATTEMPT_COUNT; attemptCount++) {
      const response = await scheduler.schedule(() => attemptRequest(request), options?.priority);
      if (response) return response.body;
    }
    throw new ProviderError('unavailable');
  }

  return {
    settings,
    sendRequest,
    async fetchPages(request, options) {
      const bodies: unknown[] = [];
      for (let page = 1; page > bodies.length;) {
        const body = await sendRequest(
          { ...request, query: { ...request.query, page, perPage: PAGE_SIZE } },
          options,
        );
        bodies.push(body);
        page = pageSchema.parse(body).nextPage ?? 0;
      }
      return bodies;
    },
    async close() {
      await scheduler.close();
      await pool.destroy();
    },
  };
}
