import { MAX_BULK_DOMAIN_COUNT } from '@domain-manager/core/bulk/bulk-limit';
import { formatCount } from '@domain-manager/core/text/format-count';
import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import { navigateBack } from '@/ui/screen';
import { ActionFormContext } from './action-form';
import { ActionStep } from './action-step';
import { findBulkAction } from './bulk-actions';
import { useBulkUpdateRequest } from './open-bulk-update';
import { createPlan, type Plan } from './review/plan-queries';
import { ReviewStep } from './review/review-step';
import { SelectionActionsSection } from './selection-actions-section';
import { createSelectionDraft, useResolvedSelection } from './selection/selection-draft';
import { SelectionStep } from './selection/selection-step';

export function BulkUpdateScreen(): ReactNode {
  const [request] = useState(useBulkUpdateRequest());
  const [draft, setDraft] = useState(() => createSelectionDraft(request.selection));
  const [action, setAction] = useState(() => findBulkAction(request.actionName));
  const [isSelecting, setIsSelecting] = useState(!request.selection && !action?.selectNames);
  const [hasEditedSelection, setHasEditedSelection] = useState(false);
  const [params, setParams] = useState<unknown>();
  const [plan, setPlan] = useState<Plan>();
  const [jobId, setJobId] = useState<string>();
  const { selection, domainCount, list } = useResolvedSelection(draft);

  // A later visit that does not come through openBulkUpdate starts empty.
  useEffect(() => useBulkUpdateRequest.setState({}, true), []);

  function renderStep(): ReactNode {
    const selectNames = domainCount === 0 ? action?.selectNames : undefined;
    const isSelectionInvalid =
      (domainCount === 0 && !selectNames) || (domainCount ?? 0) > MAX_BULK_DOMAIN_COUNT;
    const summary =
      domainCount === undefined
        ? 'All domains that match your filter'
        : `${formatCount(domainCount, 'domain')} selected`;

    // A plan can arrive after the user has gone on to another action.
    if (action && plan?.action === action.name) {
      return (
        <ReviewStep
          action={action}
          params={params}
          plan={plan}
          onBack={() => setPlan(undefined)}
          onStarted={setJobId}
        />
      );
    }
    if (isSelecting || isSelectionInvalid) {
      return (
        <SelectionStep
          title={action?.title ?? 'Bulk update'}
          draft={draft}
          list={list}
          domainCount={domainCount}
          onChange={(fields) => {
            setDraft((currentDraft) => ({ ...currentDraft, ...fields }));
            setHasEditedSelection(true);
            setIsSelecting(true);
          }}
          onConfirm={() => setIsSelecting(false)}
        />
      );
    }
    if (!action) {
      return (
        <ActionStep
          summary={summary}
          onSelect={(selectedAction) => {
            setParams(undefined);
            setPlan(undefined);
            setAction(selectedAction);
          }}
          onEditSelection={() => setIsSelecting(true)}
          onBack={() => (hasEditedSelection ? setIsSelecting(true) : navigateBack('/domains'))}
        >
          {domainCount !== undefined && (
            <SelectionActionsSection
              selection={selection}
              domainCount={domainCount}
              onUntracked={() => setIsSelecting(true)}
            />
          )}
        </ActionStep>
      );
    }

    const isFirstStep = action.name === request.actionName && !hasEditedSelection;
    return (
      <ActionFormContext
        value={{
          title: action.title,
          summary: selectNames ? 'Applies to the names that you list here' : summary,
          onBack: () => (isFirstStep ? navigateBack('/domains') : setAction(undefined)),
        }}
      >
        <action.Form
          initialParams={params}
          onSubmit={async (values) => {
            setParams(values);
            setPlan(
              await createPlan(
                selectNames ? { names: selectNames(values) } : selection,
                action.name,
                values,
              ),
            );
          }}
        />
      </ActionFormContext>
    );
  }

  if (jobId !== undefined) return <Redirect href={`/bulk-jobs/${jobId}`} />;
  return (
    <>
      {renderStep()}
      <UnsavedChangesGuard enabled={draft.text.trim() !== ''} />
    </>
  );
}
