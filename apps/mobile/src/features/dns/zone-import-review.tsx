import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import {
  getImportedRecords,
  type ZonePreview,
} from '@domain-manager/core/dns/zone-file/zone-preview';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/notice';

/** Lists everything that an import skips, alters or had to interpret. */
export function ZoneImportReview({ preview }: { preview: ZonePreview }): ReactNode {
  const { rows, rejectedRows, warnings } = preview;
  const skippedCount = rows.length - getImportedRecords(rows).length;
  const clampedCount = getImportedRecords(rows.filter((row) => row.ttlOutOfRange)).length;
  const adjustments = [
    skippedCount > 0 && `Skips ${formatRecordCount(skippedCount, 'NS')} of the previous provider.`,
    clampedCount > 0 &&
      `Brings the TTL of ${formatRecordCount(clampedCount)} within 5 minutes to 24 hours.`,
  ].filter(Boolean);
  return (
    <>
      {rejectedRows.length > 0 && (
        <Notice
          tone="danger"
          title={`${formatCount(rejectedRows.length, 'line')} cannot be imported`}
          message={rejectedRows.map(({ line, reason }) => `Line ${line}: ${reason}`).join('\n')}
        />
      )}
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          title={`Check ${formatCount(warnings.length, 'line')}`}
          message={warnings.map(({ line, message }) => `Line ${line}: ${message}`).join('\n')}
        />
      )}
      {adjustments.length > 0 && <Notice message={adjustments.join(' ')} />}
    </>
  );
}
