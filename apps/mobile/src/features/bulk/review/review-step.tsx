import { formatCount } from '@domain-manager/core/text/format-count';
import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { StatTiles } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import type { BulkAction } from '../bulk-action';
import { formatDuration } from '../format-duration';
import { ItemPreview } from '../item-preview';
import { ParamsText } from '../params-text';
import { StepLabel } from '../step-label';
import { InUseNotice, UncheckedNotice } from './in-use-notice';
import { PlanItemRow } from './plan-item-row';
import {
  useConfirmPlan,
  usePlanItemsQuery,
  type Inclusion,
  type Plan,
  type PlanCategory,
} from './plan-queries';

const MIN_NOTED_DURATION_SECONDS = 60;
/** Confirm appears where Review was, so the second half of a double tap must not reach it. */
const CONFIRM_DELAY_MS = 400;

interface PlanProps {
  action: BulkAction;
  plan: Plan;
}

function PlanItems({
  action,
  plan,
  category,
  title,
}: PlanProps & { category: PlanCategory; title: string }): ReactNode {
  const query = usePlanItemsQuery(plan.id, category);
  return (
    <ItemPreview
      title={title}
      query={query}
      renderItem={(item) => <PlanItemRow item={item} action={action} />}
    />
  );
}

function describeConfirmation(candidateCount: number, omittedCount: number): string {
  if (candidateCount === 0) return 'There is nothing to change.';
  if (omittedCount === candidateCount) return 'Tick the names in use that you want to change.';
  const omission = `${formatCount(omittedCount, 'name in use is', 'names in use are')} left out. `;
  return `${omittedCount > 0 ? omission : ''}You can undo this afterwards.`;
}

interface ReviewStepProps extends PlanProps {
  params: unknown;
  onBack: () => void;
  onStarted: (jobId: string) => void;
}

export function ReviewStep({
  action,
  params,
  plan,
  onBack,
  onStarted,
}: ReviewStepProps): ReactNode {
  const candidateCount = plan.changeCount + plan.inUseCount;
  const groups = [
    {
      category: plan.changeCount > 0 ? 'change' : 'in_use',
      label: 'will change',
      title: 'Before and after',
      count: candidateCount,
    },
    {
      category: 'unchanged',
      label: 'already set',
      title: 'Already set',
      count: plan.unchangedCount,
    },
    {
      category: 'refused',
      label: 'cannot change',
      title: 'Cannot change',
      count: plan.refusedCount,
    },
  ] as const;
  const [visibleGroup, setVisibleGroup] = useState(groups.find(({ count }) => count > 0));
  const [inclusion, setInclusion] = useState<Inclusion>([]);
  const [isConfirmEnabled, setIsConfirmEnabled] = useState(false);
  const confirmPlan = useConfirmPlan(plan, onStarted);

  useEffect(() => {
    const timer = setTimeout(() => setIsConfirmEnabled(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const omittedCount = inclusion === 'all' ? 0 : plan.inUseCount - inclusion.length;
  const changeCount = candidateCount - omittedCount;
  const selectedCount = candidateCount + plan.unchangedCount + plan.refusedCount;
  return (
    <Screen
      title="Review update"
      onBack={onBack}
      actions={<StepLabel stepNumber={3} />}
      footer={
        <>
          <FooterActions>
            <Text variant="caption" color="secondary" align="center">
              {describeConfirmation(candidateCount, omittedCount)}
            </Text>
            <Button
              variant="primary"
              label={`Confirm ${formatCount(changeCount, 'change')}`}
              requiresNetwork
              disabled={changeCount === 0 || !isConfirmEnabled}
              loading={confirmPlan.isPending}
              onPress={() => confirmPlan.mutate(inclusion)}
            />
          </FooterActions>
        </>
      }
    >
      <Column gap={2}>
        <Text weight="medium">
          {action.title} on {formatCount(selectedCount, 'domain')}
        </Text>
        <ParamsText action={action} params={params} />
      </Column>
      <StatTiles
        tiles={groups.map((group) => ({
          label: group.label,
          value: formatCount(group.count),
          color: group.category === 'refused' && group.count > 0 ? 'danger' : undefined,
          selected: group.category === visibleGroup?.category,
          onPress: group.count > 0 ? () => setVisibleGroup(group) : undefined,
        }))}
      />
      {plan.inUseCount > 0 && (
        <InUseNotice plan={plan} inclusion={inclusion} onChange={setInclusion} />
      )}
      {plan.uncheckedCount > 0 && (
        <UncheckedNotice plan={plan} inclusion={inclusion} onChange={setInclusion} />
      )}
      {plan.minimumDurationSeconds >= MIN_NOTED_DURATION_SECONDS && (
        <Notice
          icon={Clock}
          message={`The registry limits how fast names can change, so this takes at least ${formatDuration(plan.minimumDurationSeconds)}.`}
        />
      )}
      {plan.warningCount > 0 && (
        <>
          <Notice
            tone="warning"
            title={`${formatCount(plan.warningCount, 'change looks', 'changes look')} like a mistake`}
            message="Check the list below. Confirming applies these changes too."
          />
          <PlanItems action={action} plan={plan} category="warning" title="Check these" />
        </>
      )}
      {visibleGroup && (
        <PlanItems
          action={action}
          plan={plan}
          category={visibleGroup.category}
          title={visibleGroup.title}
        />
      )}
      {visibleGroup?.category === 'change' && plan.inUseCount > 0 && (
        <PlanItems action={action} plan={plan} category="in_use" title="Names in use, if ticked" />
      )}
    </Screen>
  );
}
