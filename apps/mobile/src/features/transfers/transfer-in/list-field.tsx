import FileText from 'lucide-react-native/icons/file-text';
import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactNode } from 'react';
import { useFilePicker } from '@/platform/use-file-picker';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';

export interface ListValues {
  text: string;
  /** Takes the place of `text` while it is set. */
  file: { name: string; text: string } | null;
}

export function ListField({ form }: { form: SchemaForm<ListValues> }): ReactNode {
  const [fileError, setFileError] = useState<string>();
  const pickFile = useFilePicker({
    onPick({ name, bytes }) {
      setFileError(undefined);
      form.api.setFieldValue('file', { name, text: new TextDecoder().decode(bytes) });
    },
    onError: setFileError,
  });
  const { file } = form.values;

  if (file) {
    return (
      <Notice
        tone={form.messages.text ? 'danger' : 'neutral'}
        icon={FileText}
        title={file.name}
        message={form.messages.text}
        action={<Button label="Remove file" onPress={() => form.api.setFieldValue('file', null)} />}
      />
    );
  }
  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        multiline
        monospace
        numberOfLines={10}
        form={form}
        name="text"
        label="Names and auth codes"
        hint="One name per line, then a comma or a space, then its code."
        placeholder={'example.com, Xy7#code\nexample.net, Ab3!code'}
      />
      <Row>
        <Button icon={Upload} label="Import a CSV or text file" onPress={pickFile} />
      </Row>
      {fileError && <Notice tone="danger" message={fileError} />}
    </>
  );
}
