import { PassThrough } from 'node:stream';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import {
  MAX_SEARCH_NAME_COUNT,
  parseSearchQuery,
  SEARCH_LIMIT_MESSAGE,
} from '@domain-manager/core/search/parse-search-query';
import { uniq } from 'es-toolkit';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createPageSchema, createSinglePage } from '../../infrastructure/http/pagination';
import {
  createLimitError,
  createValidationError,
  ProblemError,
} from '../../infrastructure/http/problem';
import { createTextResponses } from '../../infrastructure/http/route-schemas';
import { consumeRateLimit } from '../../infrastructure/rate-limit';
import { tldCodeSchema } from '../tlds/tld-code-schema';
import { searchNames } from './search-names';
import { searchResultSchema, type SearchResult } from './search-result';

const SEARCH_RATE_LIMIT = { name: 'search', maxCount: 300, windowSeconds: 60 };

const searchQuerySchema = z.object({
  query: z.string().describe('A keyword, a full name, or a comma-separated list of either'),
  tlds: z
    .string()
    .transform((text) => text.split(',').filter((code) => code.trim() !== ''))
    .pipe(z.array(tldCodeSchema))
    .optional()
    .describe('Comma-separated extensions; all of them by default'),
});

function expandQuery({ query, tlds }: z.output<typeof searchQuerySchema>): string[] {
  const result = parseSearchQuery(query, tlds);
  if (!result.ok) throw new ProblemError(400, result.code, result.message);
  const [rejectedTerm] = result.rejectedTerms;
  if (rejectedTerm) {
    throw createValidationError('query', `${rejectedTerm.input}: ${rejectedTerm.message}`);
  }
  return result.names;
}

function createDisconnectSignal(reply: Pick<FastifyReply, 'raw'>): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () => controller.abort());
  return controller.signal;
}

export function registerSearchRoutes(api: Api, context: Context): void {
  api.addHook('preHandler', ({ userId }) => consumeRateLimit(context, SEARCH_RATE_LIMIT, userId));

  api.get(
    '/v1/search',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'Search for names; the response is complete, exact match first',
        tags: ['Search'],
        querystring: searchQuerySchema,
        response: { 200: createPageSchema(searchResultSchema) },
      },
    },
    async ({ userId, query }, reply) => {
      const names = expandQuery(query);
      const resultsByName = new Map<string, SearchResult>();
      await searchNames(context, {
        userId,
        names,
        signal: createDisconnectSignal(reply),
        onResults: (results) => results.forEach((result) => resultsByName.set(result.name, result)),
      });
      const items = names.flatMap((name) => resultsByName.get(name) ?? []);
      return createSinglePage(items);
    },
  );

  api.post(
    '/v1/search/stream',
    {
      config: { apiScopes: ['read'] },
      // Compression would buffer the lines.
      compress: false,
      schema: {
        summary: 'Check up to 5,000 names and receive results as they arrive',
        description:
          'The response is `application/x-ndjson`: one item of `GET /v1/search` per line, in any order.',
        tags: ['Search'],
        response: createTextResponses('application/x-ndjson'),
        body: z.object({ names: z.array(nameSchema).min(1) }),
      },
    },
    ({ userId, body }, reply) => {
      const names = uniq(body.names);
      if (names.length > MAX_SEARCH_NAME_COUNT) {
        throw createLimitError(SEARCH_LIMIT_MESSAGE);
      }
      const lines = new PassThrough();
      searchNames(context, {
        userId,
        names,
        signal: createDisconnectSignal(reply),
        onResults: (results) =>
          lines.write(results.map((result) => `${JSON.stringify(result)}\n`).join('')),
      }).then(
        () => lines.end(),
        (error: Error) => lines.destroy(error),
      );
      return reply
        .type('application/x-ndjson')
        .header('cache-control', 'no-store, no-transform')
        .send(lines);
    },
  );
}
