import { importOptionsSchema } from '@domain-manager/core/imports/import-options-schema';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { acceptUploads, uploadRoute } from '../../infrastructure/http/uploads';
import { importCountsSchema, importPortfolio } from './import-portfolio';
import { readPortfolioFile } from './read-portfolio-file';
import { rejectionsSchema } from './rejections';

export function registerImportRoutes(api: Api, context: Context): void {
  acceptUploads(api);
  api.post(
    '/v1/imports',
    {
      ...uploadRoute,
      config: { apiScopes: ['domains'] },
      schema: {
        ...uploadRoute.schema,
        summary: 'Import a portfolio file',
        description: 'Takes the file and the options of a `portfolio` preview. Safe to repeat.',
        tags: ['Imports'],
        querystring: importOptionsSchema,
        response: { 200: importCountsSchema.extend(rejectionsSchema.shape) },
      },
    },
    async ({ userId, body, query }) =>
      importPortfolio(context, userId, await readPortfolioFile(body, query)),
  );
}
