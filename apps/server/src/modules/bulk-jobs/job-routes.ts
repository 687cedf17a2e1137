import { MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { formatCsv } from '@domain-manager/core/text/format-csv';
import { z } from 'zod';
import type { Context } from '../../infrastructure/context';
import type { Transaction } from '../../infrastructure/database/database';
import type { Api } from '../../infrastructure/http/api';
import { csvResponses, sendCsv } from '../../infrastructure/http/csv-response';
import { createPageSchema, pageQuerySchema } from '../../infrastructure/http/pagination';
import { idParamsSchema } from '../../infrastructure/http/route-schemas';
import { CHANGE_ROUTE_CONFIG } from '../domains/changes/authorize-changes';
import { cancelJob } from './cancel-job';
import { confirmPlan } from './confirm-plan';
import type { JobKey } from './job';
import { jobItemSchema, listJobItems } from './list-job-items';
import { getJobResponse, jobSchema, listJobs, type JobResponse } from './read-jobs';
import { retryJob } from './retry-job';
import { revertJob } from './revert-job';

const tags = ['Bulk updates'];
const params = idParamsSchema;
const response = { 200: jobSchema };

export function registerJobRoutes(api: Api, context: Context): void {
  const { database } = context;

  function respondWithJob(
    userId: string,
    operation: (transaction: Transaction) => Promise<JobKey>,
  ): Promise<JobResponse> {
    return database.runAsUser(userId, async (transaction) =>
      getJobResponse(context, transaction, await operation(transaction)),
    );
  }

  api.post(
    '/v1/bulk-jobs',
    {
      config: CHANGE_ROUTE_CONFIG,
      schema: {
        summary: 'Confirm a plan',
        description: 'A repeated request returns the same job.',
        tags,
        body: z.object({ planId: z.uuid() }),
        response,
      },
    },
    (request) =>
      respondWithJob(request.userId, (transaction) =>
        confirmPlan(context, transaction, request, request.body.planId),
      ),
  );

  api.get(
    '/v1/bulk-jobs',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: 'List jobs, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(jobSchema) },
      },
    },
    ({ userId, query }) =>
      database.runAsUser(userId, (transaction) => listJobs(context, transaction, userId, query)),
  );

  api.get(
    '/v1/bulk-jobs/:id',
    {
      config: { apiScopes: ['read'] },
      schema: { summary: "Get a job's progress", tags, params, response },
    },
    ({ userId, params: { id } }) =>
      database.runAsUser(userId, (transaction) =>
        getJobResponse(context, transaction, { userId, id }),
      ),
  );

  api.post(
    '/v1/bulk-jobs/:id/cancel',
    { config: CHANGE_ROUTE_CONFIG, schema: { summary: 'Stop a job', tags, params, response } },
    (request) =>
      respondWithJob(request.userId, (transaction) =>
        cancelJob(context, transaction, request, request.params.id),
      ),
  );

  api.post(
    '/v1/bulk-jobs/:id/retry',
    {
      config: CHANGE_ROUTE_CONFIG,
      schema: {
        summary: "Retry a job's failures, as a new job",
        tags,
        params,
        body: z.object({ includeInUse: z.boolean().optional() }).nullish(),
        response,
      },
    },
    (request) =>
      respondWithJob(request.userId, (transaction) =>
        retryJob(context, transaction, request, request.params.id, request.body?.includeInUse),
      ),
  );

  api.post(
    '/v1/bulk-jobs/:id/revert',
    {
      config: CHANGE_ROUTE_CONFIG,
      schema: { summary: 'Undo a job, as a new job', tags, params, response },
    },
    (request) =>
      respondWithJob(request.userId, (transaction) =>
        revertJob(context, transaction, request, request.params.id),
      ),
  );

  api.get(
    '/v1/bulk-jobs/:id/items',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: "List a job's results",
        tags,
        params,
        querystring: pageQuerySchema.extend({ result: jobItemSchema.shape.result.optional() }),
        response: { 200: createPageSchema(jobItemSchema) },
      },
    },
    ({ userId, params: { id }, query }) =>
      database.runAsUser(userId, (transaction) => listJobItems(transaction, { userId, id }, query)),
  );

  api.get(
    '/v1/bulk-jobs/:id/failures.csv',
    {
      config: { apiScopes: ['read'] },
      schema: {
        summary: "Export a job's failures",
        tags,
        params,
        response: csvResponses,
      },
    },
    async ({ userId, params: { id } }, reply) => {
      const { items } = await database.runAsUser(userId, (transaction) =>
        listJobItems(
          transaction,
          { userId, id },
          { result: 'failed', limit: MAX_BULK_DOMAIN_COUNT },
        ),
      );
      return sendCsv(
        reply,
        'failures.csv',
        formatCsv(
          ['Domain', 'Reason', 'Code'],
          items.map(({ name, error, errorCode }) => [name, error, errorCode]),
        ),
      );
    },
  );
}
