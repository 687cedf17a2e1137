import { formatCount } from '@domain-manager/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ColumnMappingSection } from './column-mapping-section';
import { DateOrderQuestion } from './date-order-question';
import {
  previewImport,
  submitImport,
  type ImportDraft,
  type ImportQuery,
  type ImportResult,
} from './import-requests';
import { ImportSettings } from './import-settings';
import { PreviewSummary } from './preview-summary';
import { RejectedRowsSection } from './rejected-rows-section';
import { SampleRowsSection } from './sample-rows-section';

interface ReviewStepProps {
  initialDraft: ImportDraft;
  onBack: () => void;
  onImported: (result: ImportResult) => void;
}

export function ReviewStep({ initialDraft, onBack, onImported }: ReviewStepProps): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  const [registrar, setRegistrar] = useState(initialDraft.preview.registrar ?? '');
  const changeQuery = useApiMutation({
    mutationFn: (changes: ImportQuery) =>
      previewImport({ ...draft, query: { ...draft.query, ...changes } }),
    onSuccess: (nextDraft) => setDraft(nextDraft),
  });
  const importNames = useApiMutation({
    mutationFn: () =>
      submitImport({
        ...draft,
        query: { ...draft.query, registrar: registrar.trim() || undefined },
      }),
    invalidates: [['domains']],
    onSuccess: (result) => onImported(result),
  });

  const { preview } = draft;
  const nameCount = preview.newCount + preview.trackedCount + preview.registeredHereCount;
  const needsDateOrder = preview.ambiguousDate !== null && preview.dateOrder === null;
  const controlProps = {
    preview,
    disabled: changeQuery.isPending || importNames.isPending,
    onChange: (changes: ImportQuery) => changeQuery.mutate(changes),
  };

  return (
    <Screen
      title="Check the import"
      onBack={onBack}
      footer={
        <FooterActions>
          {needsDateOrder && (
            <Text variant="caption" color="secondary" align="center">
              Answer the date question first.
            </Text>
          )}
          <Button
            variant="primary"
            label={needsDateOrder ? 'Import' : `Import ${formatCount(nameCount, 'name')}`}
            requiresNetwork
            disabled={needsDateOrder || nameCount === 0 || changeQuery.isPending}
            loading={importNames.isPending}
            onPress={() => importNames.mutate()}
          />
        </FooterActions>
      }
    >
      <DateOrderQuestion {...controlProps} />
      {!needsDateOrder && (
        <>
          <PreviewSummary draft={draft} />
          <SampleRowsSection preview={preview} />
          <RejectedRowsSection
            rejections={preview}
            description="These rows will be left out. The rest can be imported."
          />
        </>
      )}
      <ImportSettings {...controlProps} registrar={registrar} onChangeRegistrar={setRegistrar} />
      <ColumnMappingSection {...controlProps} />
    </Screen>
  );
}
