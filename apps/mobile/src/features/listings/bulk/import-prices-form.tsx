import { importPricesParamsSchema } from '@domain-manager/core/listings/listing-schemas';
import { parsePriceList } from '@domain-manager/core/listings/parse-price-list';
import { formatCount } from '@domain-manager/core/text/format-count';
import FileUp from 'lucide-react-native/icons/file-up';
import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { ActionForm } from '@/features/bulk/action-form';
import type { BulkActionFormProps } from '@/features/bulk/bulk-action';
import { useFilePicker } from '@/platform/use-file-picker';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FormCheckbox } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { TextField } from '@/ui/text-field';

const MAX_LISTED_ROW_COUNT = 50;

type PriceListResult = ReturnType<typeof parsePriceList>;

function PriceListSummary({ result }: { result: PriceListResult }): ReactNode {
  if (!result.ok) return <Notice tone="danger" message={result.message} />;
  const { prices, rejectedRows } = result;
  return (
    <>
      <Notice message={`${formatCount(Object.keys(prices).length, 'price')} found.`} />
      {rejectedRows.length > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(rejectedRows.length, 'row')} skipped`}
          message={rejectedRows
            .slice(0, MAX_LISTED_ROW_COUNT)
            .map(({ line, reason }) => `Line ${line}: ${reason}`)
            .join('\n')}
        />
      )}
    </>
  );
}

export function ImportPricesForm({
  initialParams,
  onSubmit,
}: BulkActionFormProps<z.output<typeof importPricesParamsSchema>>): ReactNode {
  const [pastedText, setPastedText] = useState('');
  const [result, setResult] = useState<PriceListResult | undefined>(
    initialParams && { ok: true, prices: initialParams.prices, rejectedRows: [] },
  );
  const form = useSchemaForm({
    schema: importPricesParamsSchema,
    defaultValues: initialParams ?? { prices: {}, listsUnlisted: false },
    onSubmit,
  });

  function showResult(newResult: PriceListResult | undefined, text: string): void {
    setResult(newResult);
    setPastedText(text);
    form.api.setFieldValue('prices', newResult?.ok ? newResult.prices : {});
  }

  const pickFile = useFilePicker({
    onPick: ({ bytes }) => showResult(parsePriceList(new TextDecoder().decode(bytes)), ''),
    onError: (message) => showResult({ ok: false, message }, ''),
  });

  return (
    <ActionForm form={form}>
      <ButtonRow>
        <Button icon={FileUp} label="Choose a CSV file" onPress={pickFile} />
      </ButtonRow>
      <TextField
        label="Or paste names and prices"
        hint="Exports from Afternic, Dan and Sedo work as they are."
        placeholder={'example.com, 2400\nexample.net, 350'}
        value={pastedText}
        onChangeText={(text) => showResult(text.trim() ? parsePriceList(text) : undefined, text)}
        multiline
        monospace
      />
      {result && <PriceListSummary result={result} />}
      <FormCheckbox
        form={form}
        name="listsUnlisted"
        label="Also list names that are not for sale"
        description="They get your sale defaults, and their DNS stays as it is."
      />
    </ActionForm>
  );
}
