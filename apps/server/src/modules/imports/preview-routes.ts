import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createValidationError } from '../../infrastructure/http/problem';
import { acceptUploads, uploadRoute } from '../../infrastructure/http/uploads';
import { importPreviewers, type StreamedPreview } from '../../infrastructure/import-previewers';

/** Returns one JSON object as a stream. It rejects if the file is refused before its first batch. */
async function serializePreview(
  preview: StreamedPreview,
  { kind, responseSchema }: { kind: string; responseSchema: z.ZodObject },
): Promise<Readable> {
  let step = await preview.next();
  async function* generateJson(): AsyncGenerator<string> {
    yield '{"rows":[';
    for (let separator = ''; !step.done; step = await preview.next()) {
      if (step.value.length === 0) continue;
      yield separator + JSON.stringify(z.parse(responseSchema.shape.rows, step.value)).slice(1, -1);
      separator = ',';
    }
    const members = { kind, ...responseSchema.omit({ rows: true }).parse(step.value) };
    yield `],${JSON.stringify(members).slice(1)}`;
  }
  return Readable.from(generateJson(), { objectMode: false });
}

export function registerPreviewRoutes(api: Api, context: Context): void {
  const previewers = context.getExtensions(importPreviewers);
  const kinds = previewers.map(({ kind }) => kind);
  const parameterNames = previewers.flatMap(({ querySchema }) => Object.keys(querySchema.shape));
  acceptUploads(api);
  api.post(
    '/v1/imports/preview',
    {
      ...uploadRoute,
      schema: {
        ...uploadRoute.schema,
        summary: 'Parse a file without storing it',
        tags: ['Imports'],
        querystring: z.object({
          ...Object.fromEntries(parameterNames.map((name) => [name, z.string().optional()])),
          kind: z.string().meta({ enum: kinds }),
        }),
        response: {
          200: z.union(
            previewers.map(({ kind, responseSchema }) =>
              responseSchema.extend({ kind: z.literal(kind) }),
            ),
          ),
        },
      },
    },
    async ({ userId, body, query }, reply) => {
      const previewer = previewers.find(({ kind }) => kind === query.kind);
      if (!previewer)
        throw createValidationError('kind', `kind must be one of ${kinds.join(', ')}.`);
      const { data = {}, error } = previewer.querySchema.safeParse(query);
      const issue = error?.issues[0];
      if (issue) throw createValidationError(issue.path.join('.'), issue.message);
      const preview = await previewer.previewFile(context, { userId, file: body, query: data });
      if (!(Symbol.asyncIterator in preview)) return { ...preview, kind: previewer.kind };
      const json = await serializePreview(preview as StreamedPreview, previewer);
      // Fastify sends a stream as it is, which the response schema's type does not express.
      return (reply as FastifyReply).type('application/json; charset=utf-8').send(json);
    },
  );
}
