import { z } from 'zod';
import { normalizeNameSyntax } from './normalize-name';

/** Accepts a name in Unicode or punycode and yields punycode. The extension is not checked. */
export const nameSchema = z.string().transform((input, context) => {
  const result = normalizeNameSyntax(input);
  if (result.ok) return result.name;
  context.addIssue({ code: 'custom', message: result.message });
  return z.NEVER;
});

/** The path parameters of a route with `:name`. */
export const nameParamsSchema = z.object({ name: nameSchema });
