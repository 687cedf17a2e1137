import { toDisplayName } from '../names/display-name';
import { normalizeName } from '../names/normalize-name';
import { BINARY_FILE_MESSAGE, exceedsUploadLimits, isBinaryFile } from '../text/upload-limits';
import { authCodeSchema } from './auth-code-schema';
import { readTransferEntries, type TransferEntry } from './read-transfer-entries';

export const MAX_TRANSFER_COUNT = 10_000;
export const TRANSFER_LIMIT_MESSAGE = 'You can transfer up to 10,000 names at a time.';
const MAX_TITLE_ROW_COUNT = 100;

export interface TransferList {
  rows: TransferEntry[];
  /** A reason never contains the line's auth code. */
  rejectedRows: { line: number; reason: string }[];
}

type TransferListResult = ({ ok: true } & TransferList) | { ok: false; message: string };

/** Parses names with their auth codes. A repeated pair is dropped; a conflicting one is rejected. */
export function parseTransferList(
  text: string,
  supportedTlds: { has(tld: string): boolean },
): TransferListResult {
  if (isBinaryFile(text)) return { ok: false, message: BINARY_FILE_MESSAGE };
  if (exceedsUploadLimits(text)) return { ok: false, message: TRANSFER_LIMIT_MESSAGE };
  const entries = readTransferEntries(text, MAX_TRANSFER_COUNT + MAX_TITLE_ROW_COUNT);
  if (entries.length > MAX_TRANSFER_COUNT) return { ok: false, message: TRANSFER_LIMIT_MESSAGE };

  const rowByName = new Map<string, TransferEntry>();
  const rejectedRows: TransferList['rejectedRows'] = [];
  for (const { line, ...entry } of entries) {
    const result = normalizeName(entry.name, supportedTlds);
    if (!result.ok) {
      rejectedRows.push({ line, reason: result.message });
      continue;
    }
    const { name } = result;
    const authCode = authCodeSchema.safeParse(entry.authCode);
    const earlierRow = rowByName.get(name);
    if (!authCode.success) {
      const reason = `${toDisplayName(name)}: ${authCode.error.issues[0]?.message}`;
      rejectedRows.push({ line, reason });
    } else if (!earlierRow) {
      rowByName.set(name, { line, name, authCode: authCode.data });
    } else if (earlierRow.authCode !== authCode.data) {
      const reason = `${toDisplayName(name)} has a different auth code on line ${earlierRow.line}.`;
      rejectedRows.push({ line, reason });
    }
  }
  return { ok: true, rows: [...rowByName.values()], rejectedRows };
}
