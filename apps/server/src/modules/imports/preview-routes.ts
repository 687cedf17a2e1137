import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { createValidationError } from '../../infrastructure/http/problem';
import { acceptUploads, uploadRoute } from '../../infrastructure/http/uploads';
import { importPreviewers } from '../../infrastructure/import-previewers';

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
    async ({ userId, body, query }) => {
      const previewer = previewers.find(({ kind }) => kind === query.kind);
      if (!previewer)
        throw createValidationError('kind', `kind must be one of ${kinds.join(', ')}.`);
      const { data = {}, error } = previewer.querySchema.safeParse(query);
      const issue = error?.issues[0];
      if (issue) throw createValidationError(issue.path.join('.'), issue.message);
      const preview = await previewer.previewFile(context, { userId, file: body, query: data });
      return { ...preview, kind: previewer.kind };
    },
  );
}
