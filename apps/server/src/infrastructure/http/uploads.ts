import { MAX_UPLOAD_BYTE_COUNT } from '@domain-manager/core/text/upload-limits';
import { z } from 'zod';
import type { Api } from './api';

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

export function acceptUploads(api: Api): void {
  api.addContentTypeParser(
    'application/octet-stream',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );
}
