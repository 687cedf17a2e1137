import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.uuid() });

export const emptyResponses = { 204: z.undefined() };
