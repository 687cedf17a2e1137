import { once } from 'es-toolkit';
import { z } from 'zod';

/**
 * Returns the function that validates a response and omits the fields that its schema lacks.
 * fastify-type-provider-zod's serializer encodes instead of parsing, which zod cannot compile.
 */
export function createResponseSerializer({
  schema,
}: {
  schema: z.ZodType;
}): (body: unknown) => string {
  const getCompiledSchema = once(() => z.compile(schema));
  return (body) => {
    const { data, error } = getCompiledSchema().safeParse(body);
    const [issue] = error?.issues ?? [];
    if (issue) throw new Error(`Invalid response at "${issue.path.join('.')}": ${issue.message}`);
    return JSON.stringify(data);
  };
}
