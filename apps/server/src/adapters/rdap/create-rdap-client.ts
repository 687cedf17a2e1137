import { clamp, memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { RdapClient, RdapResult } from '../../interfaces/rdap-client';
import { findBaseUrl, parseBootstrap } from './parse-bootstrap';
import { parseDomainReply } from './parse-domain-reply';

export const IANA_BOOTSTRAP_URL = 'https://data.iana.org/rdap/dns.json';

const BOOTSTRAP_TTL_MS = 86_400_000;
const DEFAULT_RETRY_AFTER_SECONDS = 60;
const MAX_RETRY_AFTER_SECONDS = 86_400;
const CONCURRENT_REQUEST_COUNT = 4;

interface RdapClientOptions {
  bootstrapUrl: string;
  /** The minimum time between two requests to one server. */
  requestIntervalMs?: number;
  timeoutMs?: number;
}

interface ServerState {
  queue: PQueue;
  pausedUntilMs: number;
}

/** `header` holds seconds or an HTTP date (RFC 9110, section 10.2.3). */
function parseRetryAfter(header: string): number {
  const seconds = /^\d+$/.test(header) ? Number(header) : (Date.parse(header) - Date.now()) / 1000;
  if (Number.isNaN(seconds)) return DEFAULT_RETRY_AFTER_SECONDS;
  return clamp(Math.ceil(seconds), 1, MAX_RETRY_AFTER_SECONDS);
}

export function createRdapClient({
  bootstrapUrl,
  requestIntervalMs = 250,
  timeoutMs = 10_000,
}: RdapClientOptions): RdapClient {
  async function sendRequest(url: string | URL): Promise<{ response: Response; text: string }> {
    const response = await fetch(url, {
      headers: { accept: 'application/rdap+json, application/json' },
      signal: AbortSignal.timeout(timeoutMs),
    });
    return { response, text: await response.text() };
  }

  const bootstrapCache = new LRUCache<string, Map<string, string>>({
    max: 1,
    ttl: BOOTSTRAP_TTL_MS,
    allowStaleOnFetchRejection: true,
    async fetchMethod(url) {
      const { response, text } = await sendRequest(url);
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      return parseBootstrap(JSON.parse(text));
    },
  });

  // Keyed by host, because one operator serves many extensions under different paths.
  const getServerState = memoize<(host: string) => ServerState>(() => ({
    queue: new PQueue({
      concurrency: CONCURRENT_REQUEST_COUNT,
      interval: requestIntervalMs,
      intervalCap: 1,
    }),
    pausedUntilMs: 0,
  }));

  function getPauseResult({ pausedUntilMs }: ServerState): RdapResult | undefined {
    const retryAfterSeconds = Math.ceil((pausedUntilMs - Date.now()) / 1000);
    return retryAfterSeconds > 0 ? { outcome: 'rate_limited', retryAfterSeconds } : undefined;
  }

  async function queryServer(server: ServerState, url: URL): Promise<RdapResult> {
    const { response, text } = await sendRequest(url);
    if (response.status === 404) return { outcome: 'not_found' };
    if (response.status === 429) {
      const retryAfterSeconds = parseRetryAfter(response.headers.get('retry-after') ?? '');
      server.pausedUntilMs = Date.now() + retryAfterSeconds * 1000;
      return { outcome: 'rate_limited', retryAfterSeconds };
    }
    if (!response.ok) throw new Error(`GET ${url.href} returned status ${response.status}`);
    return { outcome: 'found', registration: parseDomainReply(JSON.parse(text)) };
  }

  async function lookUpDomain(name: string): Promise<RdapResult> {
    const baseUrl = findBaseUrl(await bootstrapCache.forceFetch(bootstrapUrl), name);
    if (!baseUrl) return { outcome: 'unsupported' };
    const url = new URL(`domain/${encodeURIComponent(name)}`, baseUrl);
    const server = getServerState(url.host);
    return (
      getPauseResult(server) ??
      server.queue.add(async () => getPauseResult(server) ?? queryServer(server, url))
    );
  }

  return {
    lookUpDomain: (name) =>
      lookUpDomain(name).catch((error: unknown) => ({ outcome: 'failed', reason: String(error) })),
  };
}
