import { SUPPORTED_TLDS } from '@domain-manager/core/tlds/tld-codes';
import {
  parseTransferList,
  TRANSFER_LIMIT_MESSAGE,
} from '@domain-manager/core/transfers/parse-transfer-list';
import { z } from 'zod';
import { ProblemError } from '../../../infrastructure/http/problem';
import { provideImportPreviewer } from '../../../infrastructure/import-previewers';

export const transferPreviewer = provideImportPreviewer({
  kind: 'transfer',
  querySchema: z.object({}),
  responseSchema: z.object({
    rows: z.array(z.object({ name: z.string(), authCode: z.string() })),
    rejectedRows: z.array(z.object({ line: z.number(), reason: z.string() })),
  }),
  previewFile(_context, { file }) {
    const result = parseTransferList(new TextDecoder().decode(file), SUPPORTED_TLDS);
    if (result.ok) return result;
    const code = result.message === TRANSFER_LIMIT_MESSAGE ? 'limit_exceeded' : 'validation_failed';
    throw new ProblemError(400, code, result.message);
  },
});
