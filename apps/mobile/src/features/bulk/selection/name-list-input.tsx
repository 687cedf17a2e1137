import {
  parseNameList,
  type NameList,
  type NameListResult,
} from '@domain-manager/core/names/parse-name-list';
import { formatCount } from '@domain-manager/core/text/format-count';
import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFilePicker } from '@/platform/use-file-picker';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VirtualList } from '@/ui/virtual-list';
import type { SelectionDraft } from './selection-draft';

const PREVIEW_ENTRY_COUNT = 3;
const MAX_ENTRY_LENGTH = 80;

interface NameListInputProps {
  draft: SelectionDraft;
  list: NameListResult;
  onChange: (fields: Partial<SelectionDraft>) => void;
}

export function NameListInput({ draft, list, onChange }: NameListInputProps): ReactNode {
  const [fileError, setFileError] = useState<string>();
  const pickFile = useFilePicker({
    onPick({ name, bytes }) {
      setFileError(undefined);
      onChange({ file: { name, list: parseNameList(new TextDecoder().decode(bytes)) } });
    },
    onError: setFileError,
  });

  return (
    <>
      {draft.file ? (
        <Card divided>
          <ListRow
            icon={FileText}
            title={draft.file.name}
            subtitle={list.ok ? formatCount(list.names.length, 'name') : undefined}
            actions={
              <IconButton
                icon={X}
                label="Remove file"
                onPress={() => onChange({ file: undefined })}
              />
            }
          />
        </Card>
      ) : (
        <TextField
          multiline
          monospace
          numberOfLines={10}
          label="Domain names"
          hint="One per line or separated by commas. Rows from a spreadsheet work too."
          placeholder={'example.com\nexample.net'}
          value={draft.text}
          onChangeText={(text) => onChange({ text })}
        />
      )}
      <Row>
        <Button
          icon={Upload}
          label={draft.file ? 'Import another file' : 'Import a CSV or text file'}
          onPress={pickFile}
        />
      </Row>
      {fileError && <Notice tone="danger" message={fileError} />}
      {!list.ok && <Notice tone="danger" message={list.message} />}
      {list.ok && list.invalidEntries.length > 0 && (
        <InvalidEntries entries={list.invalidEntries} />
      )}
      {list.ok && draft.file && list.names.length + list.invalidEntries.length === 0 && (
        <Notice tone="warning" message="We found no domain names in this file." />
      )}
      {list.ok && list.inferredColumnNumber !== undefined && (
        <Notice
          message={`This looks like a table, so we read only column ${list.inferredColumnNumber}. To use the other names too, put one on each line.`}
        />
      )}
      {list.ok && list.duplicateCount > 0 && (
        <Notice message={`${formatCount(list.duplicateCount, 'duplicate')} removed.`} />
      )}
    </>
  );
}

function InvalidEntries({ entries }: { entries: NameList['invalidEntries'] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const title = `${formatCount(entries.length, 'entry is', 'entries are')} left out`;
  return (
    <Notice tone="warning" title={title}>
      {entries.slice(0, PREVIEW_ENTRY_COUNT).map(({ line, input, message }, index) => (
        <Text key={index} variant="base">
          Line {line}, “{input.slice(0, MAX_ENTRY_LENGTH)}”: {message}
        </Text>
      ))}
      {entries.length > PREVIEW_ENTRY_COUNT && (
        <Row>
          <Button variant="link" label="See all" onPress={() => setIsExpanded(true)} />
        </Row>
      )}
      {isExpanded && (
        <Sheet title={title} scroll={false} onClose={() => setIsExpanded(false)}>
          <VirtualList
            data={entries}
            renderItem={({ item }) => (
              <ListRow
                bordered
                title={item.input.slice(0, MAX_ENTRY_LENGTH)}
                subtitle={`Line ${item.line}: ${item.message}`}
              />
            )}
          />
        </Sheet>
      )}
    </Notice>
  );
}
