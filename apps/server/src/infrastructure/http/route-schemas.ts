import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid() });

export const emptyResponses = { 204: z.undefined() };

/** Documents a body that the handler sends as a string or a stream. */
export function createTextResponses(mediaType: string): { 200: object } {
  return { 200: { description: mediaType, content: { [mediaType]: { schema: z.string() } } } };
}
