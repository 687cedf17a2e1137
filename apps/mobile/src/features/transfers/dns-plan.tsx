import type { DnsRecord } from '@domain-manager/core/dns/dns-record';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { ZoneImportSheet } from '@/features/dns/zone-import-sheet';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { AdaptiveRow, Column } from '@/ui/layout';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import type { Transfer } from './transfer-queries';

interface DnsPlanProps {
  transfer: Transfer;
  /** Replaces the import, for a transfer whose name already has a DNS tab. */
  onOpenDnsTab?: () => void;
}

/** What happens to a name's DNS when its transfer in completes. */
export function DnsPlan({ transfer, onOpenDnsTab }: DnsPlanProps): ReactNode {
  const { id, domainName, recordCount, switchNameservers } = transfer;
  const [isImporting, setIsImporting] = useState(false);
  const updatePlan = useApiMutation({
    mutationFn: (body: { zoneRecords?: DnsRecord[]; switchNameservers?: boolean }) =>
      api.patch('/v1/transfers/{id}', { params: { path: { id } }, body }),
    invalidates: [['transfers']],
  });
  const importLabel = recordCount > 0 ? 'Replace DNS records' : 'Import DNS records';

  return (
    <Column gap={8}>
      {recordCount > 0 || switchNameservers ? (
        <Switch
          label="Switch to our nameservers on arrival"
          description={`We have ${formatCount(recordCount, 'DNS record')} ready for it.`}
          value={switchNameservers}
          requiresNetwork
          onChange={(value) => updatePlan.mutate({ switchNameservers: value })}
        />
      ) : (
        <Text variant="base" color="secondary">
          It keeps its current nameservers.
        </Text>
      )}
      <AdaptiveRow>
        {onOpenDnsTab ? (
          <Button label="Edit DNS records" onPress={onOpenDnsTab} />
        ) : (
          <Button
            icon={Upload}
            label={importLabel}
            accessibilityLabel={`${importLabel} for ${toDisplayName(domainName)}`}
            requiresNetwork
            onPress={() => setIsImporting(true)}
          />
        )}
      </AdaptiveRow>
      {isImporting && (
        <ZoneImportSheet
          origin={domainName}
          onImport={(zoneRecords) => updatePlan.mutateAsync({ zoneRecords })}
          onClose={() => setIsImporting(false)}
        />
      )}
    </Column>
  );
}
