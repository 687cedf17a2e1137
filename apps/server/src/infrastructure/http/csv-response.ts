import { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { createTextResponses } from './route-schemas';

export const csvResponses = createTextResponses('text/csv');

/** Sends a download. An iterable is streamed at the client's pace. */
export function sendCsv(
  reply: FastifyReply,
  fileName: string,
  content: string | AsyncIterable<string>,
): FastifyReply {
  return reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(typeof content === 'string' ? content : Readable.from(content, { objectMode: false }));
}
