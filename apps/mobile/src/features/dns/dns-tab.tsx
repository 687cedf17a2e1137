import { formatRecordCount } from '@domain-manager/core/dns/describe-records';
import { APEX_HOST, isMailRecord } from '@domain-manager/core/dns/dns-record';
import Bookmark from 'lucide-react-native/icons/bookmark';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Mail from 'lucide-react-native/icons/mail';
import Network from 'lucide-react-native/icons/network';
import Plus from 'lucide-react-native/icons/plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Divider, Row } from '@/ui/layout';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { createStyles } from '@/ui/theme';
import { gutter } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';
import { ApplyTemplateSheet } from './apply-template-sheet';
import { useZoneQuery, type DomainZone } from './dns-queries';
import { RecordRow } from './record-row';
import { RecordSheet } from './record-sheet';
import { SaveTemplateSheet } from './save-template-sheet';
import { ZoneImportSheet } from './zone-import-sheet';
import { hasZoneNotice, ZoneNotice } from './zone-notice';

/** A sheet's name, or the record that is being edited. */
type OpenSheet = 'add' | 'template' | 'import' | 'save-template' | DomainZone['records'][number];

function ZoneEditor({ zone }: { zone: DomainZone }): ReactNode {
  const styles = useStyles();
  const { files } = usePlatform();
  const [sheet, setSheet] = useState<OpenSheet>();
  const { origin: name, records } = zone;
  const exportZone = useApiMutation({
    async mutationFn() {
      const content = await api.get('/v1/domains/{name}/zone/export', {
        params: { path: { name } },
        parseAs: 'text',
      });
      await files.saveFile({ name: `${name}.zone`, mimeType: 'text/dns', content });
    },
  });

  const isEditable = zone.readOnlyReason === null;
  const mailRecordCount = records.filter(
    (record) => record.host === APEX_HOST && isMailRecord(record),
  ).length;
  const closeSheet = (): void => setSheet(undefined);
  const editProps = { requiresNetwork: true, disabled: !isEditable };
  const templateItem = {
    ...editProps,
    icon: LayoutTemplate,
    label: 'Use a template',
    onPress: () => setSheet('template'),
  };
  const importItem = {
    ...editProps,
    icon: FileUp,
    label: 'Import zone file',
    onPress: () => setSheet('import'),
  };

  return (
    <Column fill gap={0}>
      <Row wrap gap={8} style={styles.inset}>
        <Text weight="semibold" style={styles.count}>
          {isEditable || records.length > 0 ? formatRecordCount(records.length) : 'No records here'}
        </Text>
        <Menu
          label="More DNS actions"
          items={[
            templateItem,
            {
              icon: Bookmark,
              label: 'Save as template',
              requiresNetwork: true,
              disabled: records.every((record) => record.managedBy),
              onPress: () => setSheet('save-template'),
            },
            importItem,
            {
              icon: FileDown,
              label: 'Export zone file',
              requiresNetwork: true,
              onPress: () => exportZone.mutate(),
            },
          ]}
        />
        <Button
          variant="primary"
          icon={Plus}
          label="Add record"
          {...editProps}
          onPress={() => setSheet('add')}
        />
      </Row>
      <Divider />
      <VirtualList
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <RecordRow
            bordered
            record={item}
            onPress={isEditable && !item.managedBy ? () => setSheet(item) : undefined}
          />
        )}
        ListHeaderComponent={
          hasZoneNotice(zone) ? (
            <Column style={styles.inset}>
              <ZoneNotice
                zone={zone}
                consequence="Records saved here have no effect until the domain uses our nameservers."
              />
            </Column>
          ) : null
        }
        ListEmptyComponent={
          isEditable ? (
            <EmptyState
              icon={Network}
              title="No records yet"
              message="Records connect this name to a website and to mail. A template sets them up for you."
            >
              <Button {...templateItem} />
              <Button {...importItem} />
            </EmptyState>
          ) : null
        }
        ListFooterComponent={
          zone.isServed && mailRecordCount > 0 ? (
            <Column style={styles.inset}>
              <Notice
                icon={Mail}
                message={`This name receives mail through ${formatRecordCount(mailRecordCount, 'MX')}.`}
              />
            </Column>
          ) : null
        }
      />
      {sheet === 'add' && <RecordSheet name={name} onClose={closeSheet} />}
      {typeof sheet === 'object' && <RecordSheet name={name} record={sheet} onClose={closeSheet} />}
      {sheet === 'template' && <ApplyTemplateSheet zone={zone} onClose={closeSheet} />}
      {sheet === 'save-template' && <SaveTemplateSheet zone={zone} onClose={closeSheet} />}
      {sheet === 'import' && (
        <ZoneImportSheet
          origin={name}
          existingRecords={records}
          onImport={(importedRecords, replacesExisting) =>
            api.post('/v1/domains/{name}/zone/import', {
              params: { path: { name } },
              body: { records: importedRecords, replacesExisting },
            })
          }
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}

export function DnsTab({ domain }: { domain: { name: string } }): ReactNode {
  const query = useZoneQuery(domain.name);
  return (
    <QueryBoundary
      query={query}
      inset
      offlineState={
        <EmptyState
          icon={WifiOff}
          title="DNS records need a connection"
          message="Once you open this name online, its records stay on this device."
        />
      }
    >
      {(zone) => <ZoneEditor key={zone.origin} zone={zone} />}
    </QueryBoundary>
  );
}

const useStyles = createStyles(() => ({
  inset: { paddingHorizontal: gutter, paddingVertical: 12 },
  count: { flexGrow: 1 },
}));
