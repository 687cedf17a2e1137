import { toDisplayName } from '@domain-manager/core/names/display-name';
import {
  transferListSchema,
  transferRequestSchema,
} from '@domain-manager/core/transfers/transfer-schemas';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { StepLabel } from '@/features/bulk/step-label';
import { getQuoteTimeoutMs } from '@/features/cart/cart-queries';
import { FooterActions } from '@/ui/footer-actions';
import { SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm, type SchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { Text } from '@/ui/text';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import { DnsStep } from './dns-step';
import { ListField, type ListValues } from './list-field';
import { usePrefilledNames } from './open-transfer-in';
import { PairFields } from './pair-fields';
import { ReviewStep, type TransferPreview } from './review-step';

const INPUT_TABS = [
  { value: 'pairs', label: 'Type names' },
  { value: 'list', label: 'Paste or import a list' },
] as const;

/** More names than this are prefilled as a list, rather than as one pair of fields each. */
const MAX_PREFILLED_PAIR_COUNT = 10;

function ReviewButton<Values>({ form }: { form: SchemaForm<Values> }): ReactNode {
  const requestError = form.messages[''];
  return (
    <>
      {requestError !== undefined && <Notice tone="danger" message={requestError} />}
      <SubmitButton form={form} label="Review transfer" />
    </>
  );
}

export function TransferInScreen(): ReactNode {
  const names = usePrefilledNames();
  const prefillsList = names.length > MAX_PREFILLED_PAIR_COUNT;
  const [inputTab, setInputTab] = useState<'pairs' | 'list'>(prefillsList ? 'list' : 'pairs');
  const [preview, setPreview] = useState<TransferPreview>();
  const [isCreated, setIsCreated] = useState(false);

  async function openPreview(list: Omit<TransferPreview, 'quotes'>): Promise<void> {
    const quotes = await api.post('/v1/transfers/quotes', {
      body: { names: list.rows.map(({ name }) => name) },
      timeoutMs: getQuoteTimeoutMs(list.rows.length),
    });
    setPreview({ ...list, quotes });
  }
  const pairsForm = useSchemaForm({
    schema: transferRequestSchema,
    defaultValues: {
      items: (prefillsList ? [''] : names).map((name) => ({
        name: toDisplayName(name),
        authCode: '',
      })),
    },
    onSubmit: ({ items }) => openPreview({ rows: items, rejectedRows: [] }),
  });
  const listValues: ListValues = {
    text: prefillsList ? names.map((name) => `${toDisplayName(name)}, `).join('\n') : '',
    file: null,
  };
  const listForm = useSchemaForm({
    schema: transferListSchema,
    defaultValues: listValues,
    toInput: (values) => values.file ?? values,
    onSubmit: openPreview,
  });

  if (isCreated) return <DnsStep />;
  return (
    <>
      <UnsavedChangesGuard enabled={pairsForm.isDirty || listForm.isDirty} />
      {preview ? (
        <ReviewStep
          preview={preview}
          onBack={() => setPreview(undefined)}
          onCreated={() => setIsCreated(true)}
        />
      ) : (
        <Screen
          title="Transfer in"
          backHref="/transfers"
          actions={<StepLabel stepNumber={1} />}
          toolbar={<Tabs tabs={INPUT_TABS} value={inputTab} onChange={setInputTab} />}
          footer={
            <FooterActions>
              {inputTab === 'pairs' ? (
                <ReviewButton form={pairsForm} />
              ) : (
                <ReviewButton form={listForm} />
              )}
            </FooterActions>
          }
        >
          <Text color="secondary">
            At the registrar where the name is now, unlock it and ask for its auth code, which may
            be called an EPP or transfer code.
          </Text>
          {inputTab === 'pairs' ? <PairFields form={pairsForm} /> : <ListField form={listForm} />}
          <Notice message="A name can't be transferred within 60 days of its registration or last transfer." />
        </Screen>
      )}
    </>
  );
}
