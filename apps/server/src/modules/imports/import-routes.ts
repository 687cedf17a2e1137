import { importOptionsSchema } from '@domain-manager/core/imports/import-options-schema';
import type { Context } from '../../infrastructure/context';
import type { Api } from '../../infrastructure/http/api';
import { acceptUploads, uploadRoute } from '../../infrastructure/http/uploads';
import { importCountsSchema, importPortfolio } from './import-portfolio';
import { rejectedRowsSchema } from './portfolio-previewer';
import { readPortfolioFile } from './read-portfolio-file';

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
        response: { 200: importCountsSchema.extend({ rejectedRows: rejectedRowsSchema }) },
      },
    },
    async ({ userId, body, query }) => {
      const portfolio = await readPortfolioFile(body, query);
      const counts = await importPortfolio(context, userId, portfolio);
      return { ...counts, rejectedRows: portfolio.rejectedRows };
    },
  );
}
