import { z } from 'zod';
import { API_SCOPES } from './api-scopes';

export const apiTokenInputSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(60, 'Use at most 60 characters.'),
  scopes: z.array(z.enum(API_SCOPES)).max(API_SCOPES.length),
  expiresInDays: z.int().min(1).max(365, 'A token lasts at most 365 days.'),
});

export type ApiTokenInput = z.infer<typeof apiTokenInputSchema>;
