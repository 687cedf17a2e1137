import { MAX_UPLOAD_BYTE_COUNT } from '@domain-manager/core/text/upload-limits';
import type { IncomingMessage } from 'node:http';
import { errorCodes, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api } from './api';
import { ProblemError } from './problem';

/** Route options and schema members for a body that is one file. */
export const uploadRoute = {
  bodyLimit: MAX_UPLOAD_BYTE_COUNT,
  schema: {
    consumes: ['application/octet-stream'],
    body: z.custom<Buffer>(
      (body) => Buffer.isBuffer(body),
      'Send the file as application/octet-stream.',
    ),
  },
};

/** Fills one buffer. Fastify's own parser joins the chunks at the end, and so holds a file twice. */
async function readUpload(request: FastifyRequest, payload: IncomingMessage): Promise<Buffer> {
  const { bodyLimit } = request.routeOptions;
  const maxByteCount = Number(request.headers['content-length'] ?? bodyLimit);
  if (maxByteCount > bodyLimit) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  const file = Buffer.alloc(maxByteCount);
  let byteCount = 0;
  try {
    for await (const chunk of payload.iterator({ destroyOnReturn: false })) {
      chunk.copy(file, byteCount);
      byteCount += chunk.length;
      if (byteCount > maxByteCount) break;
    }
  } catch {
    throw new ProblemError(400, 'validation_failed', 'The upload was interrupted. Try again.');
  }
  if (byteCount > maxByteCount) throw new errorCodes.FST_ERR_CTP_BODY_TOO_LARGE();
  return file.subarray(0, byteCount);
}

export function acceptUploads(api: Api): void {
  api.addContentTypeParser('application/octet-stream', readUpload);
}
