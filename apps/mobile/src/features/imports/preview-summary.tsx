import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { StatTiles } from '@/ui/stat-tiles';
import type { ImportDraft } from './import-requests';

export function PreviewSummary({
  draft: { sourceName, preview },
}: {
  draft: ImportDraft;
}): ReactNode {
  const {
    newCount,
    trackedCount,
    registeredHereCount,
    skippedCount,
    rejectedCount,
    foreignRenewalPriceCount,
  } = preview;
  return (
    <Section
      title={sourceName}
      description={preview.vendor ? `This looks like a file from ${preview.vendor}.` : undefined}
    >
      <StatTiles
        tiles={[
          { label: 'new', value: formatCount(newCount) },
          { label: 'in your list', value: formatCount(trackedCount + registeredHereCount) },
          {
            label: 'to fix',
            value: formatCount(rejectedCount),
            color: rejectedCount > 0 ? 'danger' : undefined,
          },
        ]}
      />
      {registeredHereCount > 0 && (
        <Notice
          message={`${formatCount(registeredHereCount, 'name is', 'names are')} registered here. A file never changes the expiry date, nameservers, lock or auto-renew of such names.`}
        />
      )}
      {skippedCount > 0 && (
        <Notice
          message={`${formatCount(skippedCount, 'sold or dropped name')} will be left out.`}
        />
      )}
      {foreignRenewalPriceCount > 0 && (
        <Notice
          tone="warning"
          message={`Renewal prices are kept in US dollars, so ${formatCount(foreignRenewalPriceCount, 'name')} will be imported without one.`}
        />
      )}
    </Section>
  );
}
