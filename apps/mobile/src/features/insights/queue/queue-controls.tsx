import type { RenewalDecision } from '@domain-manager/core/reports/suggest-renewal';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import { CollectionSelect } from '../collection-select';
import { formatTotal } from '../format-figures';
import { openDecisionReview } from './decision-review-screen';
import {
  QUEUE_WINDOWS,
  type QueueFilter,
  type QueueItem,
  type RenewalQueue,
} from './use-renewal-queue';

export function describeQueueFilter({ dayCount }: QueueFilter): string {
  const { description } = QUEUE_WINDOWS.find(({ value }) => value === dayCount) ?? QUEUE_WINDOWS[0];
  return `${description}. Views and offers cover the last 12 months.`;
}

export function QueueFilters({
  filter,
  onChange,
}: {
  filter: QueueFilter;
  onChange: (filter: QueueFilter) => void;
}): ReactNode {
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      <Select<string | undefined>
        variant="chip"
        label={filter.dayCount ? 'Expiring within' : QUEUE_WINDOWS[0].label}
        requiresNetwork
        value={filter.dayCount}
        options={QUEUE_WINDOWS}
        onChange={(dayCount) => onChange({ ...filter, dayCount })}
      />
      <CollectionSelect
        kind="groups"
        value={filter.groupId}
        onChange={(groupId) => onChange({ ...filter, groupId })}
      />
    </Row>
  );
}

function formatRenewalTotal(items: QueueItem[]): string {
  return formatTotal(items.reduce((total, item) => total + (item.renewalPriceMinor ?? 0), 0));
}

/** Submits the user's choices or, while there are none, the suggestions. */
export function QueueSummary({
  queue,
  variant,
}: {
  queue: RenewalQueue;
  variant: 'link' | 'primary';
}): ReactNode {
  const items = queue.query.data?.items ?? [];
  const hasChoices = items.some(({ name }) => queue.choices.has(name));
  const selectItems = (decision: RenewalDecision): QueueItem[] =>
    items.filter(
      (item) => (hasChoices ? queue.choices.get(item.name) : item.suggestion) === decision,
    );
  const renewals = selectItems('renew');
  const drops = selectItems('drop');
  const decisionCount = renewals.length + drops.length;
  const reviewDecisions = useApiMutation({
    mutationFn: () =>
      openDecisionReview(
        renewals.map(({ name }) => name),
        drops.map(({ name }) => name),
      ),
  });
  const sentences = [
    renewals.length > 0 &&
      `Renewing ${formatCount(renewals.length)} costs ${formatRenewalTotal(renewals)}.`,
    drops.length > 0 &&
      `Dropping ${formatCount(drops.length)} saves ${formatRenewalTotal(drops)} a year.`,
  ];
  return (
    <Row wrap justify="space-between">
      <Text variant="base" color="secondary">
        {sentences.filter(Boolean).join(' ') || 'Choose Renew or Drop for each name.'}
      </Text>
      {decisionCount > 0 && (
        <Button
          variant={variant}
          label={`Review ${formatCount(decisionCount, hasChoices ? 'decision' : 'suggestion')}`}
          requiresNetwork
          loading={reviewDecisions.isPending}
          onPress={() => reviewDecisions.mutate()}
        />
      )}
    </Row>
  );
}
