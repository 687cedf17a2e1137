import { useMutation } from '@tanstack/react-query';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import { useFilePicker, type FileContent } from '@/platform/use-file-picker';
import { getErrorMessage } from '@/query/get-error-message';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FooterActions } from '@/ui/footer-actions';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { previewImport, type ImportDraft } from './import-requests';

interface SourceStepProps {
  pastedText: string;
  onChangeText: (text: string) => void;
  onPreview: (draft: ImportDraft) => void;
}

export function SourceStep({ pastedText, onChangeText, onPreview }: SourceStepProps): ReactNode {
  const [fileError, setFileError] = useState<string>();
  const previewFile = useMutation({
    mutationFn: ({ name, bytes }: FileContent) =>
      previewImport({ sourceName: name, body: bytes, query: {} }),
    onMutate: () => setFileError(undefined),
    onSuccess: (draft) => onPreview(draft),
    onError: (error) => setFileError(getErrorMessage(error)),
  });
  const previewText = useMutation({
    mutationFn: () =>
      previewImport({
        sourceName: 'Pasted list',
        body: new TextEncoder().encode(pastedText),
        query: {},
      }),
    onSuccess: (draft) => onPreview(draft),
  });

  const pickFile = useFilePicker({ onPick: previewFile.mutate, onError: setFileError });

  const hasText = pastedText.trim() !== '';
  return (
    <Screen
      title="Import names"
      backHref="/domains"
      footer={
        hasText && (
          <FooterActions>
            <Button
              variant="primary"
              label="Preview"
              requiresNetwork
              loading={previewText.isPending}
              onPress={() => previewText.mutate()}
            />
          </FooterActions>
        )
      }
    >
      <Text color="secondary">
        See the names you hold at other registrars in one list, with their expiry dates and costs.
        It is free, and the names stay where they are.
      </Text>
      <Card>
        <Column gap={12} padding={12} align="center">
          <Text weight="semibold" align="center">
            A CSV or Excel file
          </Text>
          <Text color="secondary" align="center">
            An export from GoDaddy, Namecheap, Dynadot, Porkbun, Afternic, Sedo or any other
            service, or your own spreadsheet.
          </Text>
          <Row>
            <Button
              variant={hasText ? 'secondary' : 'primary'}
              icon={FileUp}
              label="Choose a file"
              requiresNetwork
              loading={previewFile.isPending}
              onPress={pickFile}
            />
          </Row>
        </Column>
      </Card>
      {fileError && <Notice tone="danger" message={fileError} />}
      <TextField
        label="Or paste a list"
        hint="One name on each line, or cells copied from a spreadsheet."
        placeholder={'example.com\nexample.net'}
        value={pastedText}
        onChangeText={onChangeText}
        error={previewText.error ? getErrorMessage(previewText.error) : undefined}
        multiline
        monospace
        {...VERBATIM_INPUT_PROPS}
      />
    </Screen>
  );
}
