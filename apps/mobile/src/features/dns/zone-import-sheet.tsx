import type { DnsRecord, ZoneRecord } from '@domain-manager/core/dns/dns-record';
import { isEmptyChange } from '@domain-manager/core/dns/plan-zone-change';
import {
  planZoneImport,
  type ZoneImport,
} from '@domain-manager/core/dns/zone-file/plan-zone-import';
import { getImportedRecords } from '@domain-manager/core/dns/zone-file/zone-preview';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useFilePicker } from '@/platform/use-file-picker';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { DOMAIN_QUERY_KEYS, fetchZonePreview } from './dns-queries';
import { ZonePlanPreview } from './record-preview';
import { ZoneImportReview } from './zone-import-review';

interface ZoneImportSheetProps {
  origin: string;
  existingRecords?: readonly ZoneRecord[];
  /** The sheet closes when this resolves. */
  onImport: (records: DnsRecord[], replacesExisting: boolean) => Promise<unknown>;
  onClose: () => void;
}

export function ZoneImportSheet({
  origin,
  existingRecords = [],
  onImport,
  onClose,
}: ZoneImportSheetProps): ReactNode {
  const { toasts } = usePlatform();
  const [zoneText, setZoneText] = useState('');
  const [replacesExisting, setReplacesExisting] = useState(false);
  const previewZone = useApiMutation({
    mutationFn: (body: Uint8Array) => fetchZonePreview(origin, body),
  });
  const importZone = useApiMutation({
    mutationFn: ({ records, replacesExisting }: ZoneImport) => onImport(records, replacesExisting),
    invalidates: DOMAIN_QUERY_KEYS,
    successMessage: 'Zone imported',
    onSuccess: onClose,
  });

  const pickFile = useFilePicker({
    onPick: ({ bytes }) => previewZone.mutate(bytes),
    onError: toasts.showError,
  });

  const sheetProps = {
    title: 'Import zone file',
    wide: true,
    hasUnsavedChanges: zoneText !== '',
    onClose,
  };
  if (previewZone.data?.kind !== 'zone') {
    return (
      <Sheet
        {...sheetProps}
        footer={
          <Button
            variant="primary"
            label="Preview"
            requiresNetwork
            disabled={zoneText.trim() === ''}
            loading={previewZone.isPending}
            onPress={() => previewZone.mutate(new TextEncoder().encode(zoneText))}
          />
        }
      >
        <Text color="secondary">
          Export the zone file at your previous DNS provider. You will see every change before it is
          made.
        </Text>
        <Button icon={FileUp} label="Choose a file" requiresNetwork onPress={pickFile} />
        <TextField
          label="Or paste its text"
          placeholder="www 3600 IN A 192.0.2.1"
          value={zoneText}
          onChangeText={setZoneText}
          multiline
          monospace
          {...VERBATIM_INPUT_PROPS}
        />
      </Sheet>
    );
  }

  const zoneImport = { records: getImportedRecords(previewZone.data.rows), replacesExisting };
  const plan =
    zoneImport.records.length > 0
      ? planZoneImport({ origin, records: existingRecords }, zoneImport)
      : null;
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            variant="primary"
            label="Import records"
            requiresNetwork
            disabled={!plan?.ok || isEmptyChange(plan)}
            loading={importZone.isPending}
            onPress={() => importZone.mutate(zoneImport)}
          />
          <Button label="Back" onPress={previewZone.reset} />
        </>
      }
    >
      <ZoneImportReview preview={previewZone.data} />
      {plan && existingRecords.some((record) => !record.managedBy) && (
        <Checkbox
          label="Remove records that are not in the file"
          value={replacesExisting}
          onChange={setReplacesExisting}
        />
      )}
      {plan ? (
        <ZonePlanPreview plan={plan} />
      ) : (
        <Notice message="The file has no records for this domain." />
      )}
    </Sheet>
  );
}
