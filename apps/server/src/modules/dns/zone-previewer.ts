import { ZONE_LIMIT_MESSAGE } from '@domain-manager/core/dns/plan-zone-change';
import { parseZoneFile } from '@domain-manager/core/dns/zone-file/parse-zone-file';
import { nameSchema } from '@domain-manager/core/names/name-schema';
import { z } from 'zod';
import { createLimitError, createValidationError } from '../../infrastructure/http/problem';
import { provideImportPreviewer } from '../../infrastructure/import-previewers';
import { recordFieldsSchema } from './response-schemas';

export const MAX_ZONE_BYTE_COUNT = 5 * 2 ** 20;

export const zonePreviewer = provideImportPreviewer({
  kind: 'zone',
  querySchema: z.object({ origin: nameSchema }),
  responseSchema: z.object({
    rows: z.array(recordFieldsSchema.extend({ ttlOutOfRange: z.boolean().optional() })),
    rejectedRows: z.array(
      z.object({
        line: z.number(),
        reason: z.string(),
        host: z.string().optional(),
        type: z.string().optional(),
      }),
    ),
    warnings: z.array(z.object({ line: z.number(), message: z.string() })),
  }),
  previewFile(_context, { file, query }) {
    if (file.length > MAX_ZONE_BYTE_COUNT) {
      throw createLimitError('A zone file can be at most 5 MB and 2,000 records.');
    }
    if (file.includes(0)) {
      throw createValidationError(
        'file',
        "This file isn't plain text. Save it as UTF-8 and try again.",
      );
    }
    const preview = parseZoneFile(new TextDecoder().decode(file), query.origin);
    if (!preview) throw createLimitError(ZONE_LIMIT_MESSAGE);
    return preview;
  },
});
