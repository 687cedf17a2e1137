import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import type { paths } from '@/api/schema.generated';

export type ImportQuery = NonNullable<paths['/v1/imports']['post']['parameters']['query']>;
export type ImportResult = ApiResponse<'post', '/v1/imports'>;
export type PortfolioPreview = Extract<
  ApiResponse<'post', '/v1/imports/preview'>,
  { kind: 'portfolio' }
>;

interface ImportRequest {
  /** The file name, or a description of pasted text. */
  sourceName: string;
  body: Uint8Array;
  query: ImportQuery;
}

export interface ImportDraft extends ImportRequest {
  preview: PortfolioPreview;
}

const PREVIEW_ROW_COUNT = 5;
const UPLOAD_OPTIONS = {
  headers: { 'Content-Type': 'application/octet-stream' },
  timeoutMs: 300_000,
};

export async function previewImport(request: ImportRequest): Promise<ImportDraft> {
  const preview = await api.post('/v1/imports/preview', {
    ...UPLOAD_OPTIONS,
    params: { query: { ...request.query, kind: 'portfolio', rowLimit: String(PREVIEW_ROW_COUNT) } },
    body: request.body,
  });
  if (preview.kind !== 'portfolio')
    throw new Error(`preview.kind is "${preview.kind}", expected "portfolio"`);
  return { ...request, preview };
}

export function submitImport({ body, query }: ImportRequest): Promise<ImportResult> {
  return api.post('/v1/imports', { ...UPLOAD_OPTIONS, params: { query }, body });
}
