import { z } from 'zod';

import { createRequiredLineSchema } from '../contacts/text-line-schema';

export const templateNameSchema = createRequiredLineSchema(60, 'Enter a name for the template.');

export const applyTemplateParamsSchema = z.object({
  templateId: z.string().regex(/^[\w-]{1,40}$/, 'Choose a template.'),
  parameter: z
    .string()
    .trim()
    .regex(/^[\w.-]{0,254}$/, 'Use letters, digits, dots and hyphens only.')
    .optional(),
});
