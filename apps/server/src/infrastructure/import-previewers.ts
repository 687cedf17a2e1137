import type { z } from 'zod';
import type { Context } from './context';
import { defineExtensionPoint, type Extension } from './extensions';

/** Yields `rows` in batches, which are sent as they come, and returns the other members. */
export type StreamedPreview<Preview = object> = AsyncGenerator<object[], Omit<Preview, 'rows'>>;

/** One `kind` of POST /v1/imports/preview. The route adds `kind` to the response. */
interface ImportPreviewer<
  Query extends z.ZodObject = z.ZodObject,
  Response extends z.ZodObject = z.ZodObject,
> {
  kind: string;
  querySchema: Query;
  responseSchema: Response;
  previewFile(
    context: Context,
    request: { userId: string; file: Buffer; query: z.output<Query> },
  ): Promise<z.output<Response>> | z.output<Response> | StreamedPreview<z.output<Response>>;
}

export const importPreviewers = defineExtensionPoint<ImportPreviewer>();

export function provideImportPreviewer<Query extends z.ZodObject, Response extends z.ZodObject>(
  previewer: ImportPreviewer<Query, Response>,
): Extension {
  return importPreviewers.provide(previewer);
}
