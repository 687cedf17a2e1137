import { useState, type ReactNode } from 'react';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import type { ImportDraft, ImportResult } from './import-requests';
import { ResultStep } from './result-step';
import { ReviewStep } from './review-step';
import { SourceStep } from './source-step';

export function ImportScreen(): ReactNode {
  const [pastedText, setPastedText] = useState('');
  const [draft, setDraft] = useState<ImportDraft>();
  const [result, setResult] = useState<ImportResult>();

  function finishImport(importResult: ImportResult): void {
    setPastedText('');
    setDraft(undefined);
    setResult(importResult);
  }

  if (result) return <ResultStep result={result} onRestart={() => setResult(undefined)} />;
  return (
    <>
      {draft ? (
        <ReviewStep
          initialDraft={draft}
          onBack={() => setDraft(undefined)}
          onImported={finishImport}
        />
      ) : (
        <SourceStep pastedText={pastedText} onChangeText={setPastedText} onPreview={setDraft} />
      )}
      <UnsavedChangesGuard enabled={pastedText !== ''} />
    </>
  );
}
