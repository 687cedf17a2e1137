import { STATUS_CODES } from 'node:http';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import pg from 'pg';
import type { Context } from '../context';
import { createLimitError, ProblemError } from './problem';
import { createUnstorableTextError } from './unstorable-text';

const MAX_FIELD_ERROR_COUNT = 100;

/** PostgreSQL's refusals of U+0000 in text and in JSON. */
const INVALID_CHARACTER_CODES = ['22021', '22P05'];

function convertClientError(
  error: FastifyError,
  request: FastifyRequest,
): ProblemError | undefined {
  if (error.validation) {
    const errors = error.validation.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
      path: issue.instancePath.slice(1).replaceAll('/', '.'),
      message: issue.message ?? 'This value is not valid.',
    }));
    return new ProblemError(400, 'validation_failed', errors[0]?.message ?? error.message, {
      errors,
    });
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const megabytes = Number((request.routeOptions.bodyLimit / 2 ** 20).toFixed(2));
    return createLimitError(`This is larger than the limit of ${megabytes} MB.`);
  }
  if (error instanceof pg.DatabaseError && INVALID_CHARACTER_CODES.includes(error.code)) {
    return createUnstorableTextError();
  }
  if (error.statusCode && error.statusCode >= 400 && error.statusCode < 500) {
    // A vendor SDK's error also has a statusCode, which describes our request to the vendor.
    const isFrameworkError = error.name === 'FastifyError' || 'expose' in error;
    if (isFrameworkError)
      return new ProblemError(error.statusCode, 'validation_failed', error.message);
  }
  return undefined;
}

/** Converts any thrown value. An unexpected error is reported and its message is withheld. */
export function convertToProblem(
  context: Context,
  error: unknown,
  request: FastifyRequest,
): ProblemError {
  if (error instanceof ProblemError) return error;
  const problem = error instanceof Error && convertClientError(error as FastifyError, request);
  if (problem) return problem;
  context.reportError(error, {
    route: `${request.method} ${request.routeOptions.url}`,
    requestId: request.id,
  });
  return new ProblemError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export function sendProblem(
  reply: FastifyReply,
  { status, code, detail, members }: ProblemError,
): FastifyReply {
  if (members.retryAfterSeconds) reply.header('retry-after', members.retryAfterSeconds);
  // A streamed body that fails before its first byte has already set the two headers.
  return reply
    .removeHeader('content-encoding')
    .removeHeader('content-disposition')
    .status(status)
    .type('application/problem+json')
    .send(JSON.stringify({ ...members, title: STATUS_CODES[status], status, code, detail }));
}
