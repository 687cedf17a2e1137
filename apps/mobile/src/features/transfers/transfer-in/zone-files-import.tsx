import { getImportedRecords } from '@domain-manager/core/dns/zone-file/zone-preview';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import {
  MAX_UPLOAD_BYTE_COUNT,
  UPLOAD_LIMIT_MESSAGE,
} from '@domain-manager/core/text/upload-limits';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { fetchZonePreview } from '@/features/dns/dns-queries';
import { runForEach } from '@/features/item-actions/run-for-each';
import { usePlatform } from '@/platform/platform-context';
import type { PickedFile } from '@/platform/platform-services';
import { fetchAllItems } from '@/query/fetch-all-items';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { fetchTransfers, type Transfer } from '../transfer-queries';

/** Refuses a file that has rejected lines or warnings, since the user sees no preview here. */
async function importZoneFile(
  file: PickedFile,
  transfersByName: ReadonlyMap<string, Transfer>,
): Promise<void> {
  const fileName = file.name.normalize().toLowerCase();
  const transfer =
    transfersByName.get(fileName) ?? transfersByName.get(fileName.replace(/\.+\w+$/, ''));
  if (!transfer)
    throw new Error('Name the file after one of these domains, such as example.com.txt.');
  if (file.byteCount > MAX_UPLOAD_BYTE_COUNT) throw new Error(UPLOAD_LIMIT_MESSAGE);
  const preview = await fetchZonePreview(transfer.domainName, await file.readBytes());
  if (preview.kind !== 'zone' || preview.rejectedRows.length + preview.warnings.length > 0) {
    throw new Error('Some lines need a look. Import this file on its own to see them.');
  }
  const zoneRecords = getImportedRecords(preview.rows);
  if (zoneRecords.length === 0) throw new Error('The file has no records for this domain.');
  await api.patch('/v1/transfers/{id}', {
    params: { path: { id: transfer.id } },
    body: { zoneRecords },
  });
}

/** Imports one zone file for each of many unpaid transfers, matched by file name. */
export function ZoneFilesImport(): ReactNode {
  const { files } = usePlatform();
  const importFiles = useApiMutation({
    async mutationFn() {
      const pickedFiles = await files.pickFiles();
      if (pickedFiles.length === 0) return null;
      const transfers = await fetchAllItems((page) =>
        fetchTransfers({ status: 'awaiting_payment', ...page }),
      );
      const transfersByName = new Map<string, Transfer>();
      for (const transfer of transfers) {
        transfersByName
          .set(transfer.domainName, transfer)
          .set(toDisplayName(transfer.domainName), transfer);
      }
      const result = await runForEach(pickedFiles, (file) => importZoneFile(file, transfersByName));
      return { ...result, fileCount: pickedFiles.length };
    },
  });
  const result = importFiles.data;
  return (
    <>
      <ButtonRow>
        <Button
          icon={Upload}
          label="Import several zone files"
          requiresNetwork
          loading={importFiles.isPending}
          onPress={() => importFiles.mutate()}
        />
      </ButtonRow>
      {result && (
        <Sheet
          title="Zone files"
          onClose={importFiles.reset}
          footer={<Button label="Done" onPress={importFiles.reset} />}
        >
          <Notice
            tone={result.failures.length === 0 ? 'success' : 'warning'}
            title={`${formatCount(result.succeededItems.length)} of ${formatCount(result.fileCount, 'file')} imported`}
          />
          {result.failures.length > 0 && (
            <Card divided>
              {result.failures.map(({ item, message }) => (
                <ListRow key={item.name} title={item.name} subtitle={message} />
              ))}
            </Card>
          )}
        </Sheet>
      )}
    </>
  );
}
