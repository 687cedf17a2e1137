import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { createPlan, type Plan } from '@/features/bulk/review/plan-queries';
import { ReviewStep } from '@/features/bulk/review/review-step';
import { createAccountStore } from '@/query/create-account-store';
import { navigateBack } from '@/ui/screen';
import { decisionBulkAction, type DecisionParams } from './decision-bulk-action';
import { setQueueChoices } from './use-renewal-queue';

/** Carries the plan to the screen, since its names do not fit in a URL. */
const useDecisionReview = createAccountStore<{ plan?: Plan; params?: DecisionParams }>({});

export async function openDecisionReview(renewNames: string[], dropNames: string[]): Promise<void> {
  const params = { renewNames, dropNames };
  const plan = await createPlan(
    { names: [...renewNames, ...dropNames] },
    decisionBulkAction.name,
    params,
  );
  useDecisionReview.setState({ plan, params });
  router.push('/insights/decisions');
}

export function DecisionReviewScreen(): ReactNode {
  const [{ plan, params }] = useState(useDecisionReview());
  // A later visit through the browser's history must not show this plan again.
  useEffect(() => useDecisionReview.setState({}, true), []);
  if (!plan) return <Redirect href="/insights" />;
  return (
    <ReviewStep
      action={decisionBulkAction}
      params={params}
      plan={plan}
      onBack={() => navigateBack('/insights')}
      onStarted={(jobId) => {
        setQueueChoices(new Map());
        router.replace(`/bulk-jobs/${jobId}`);
      }}
    />
  );
}
