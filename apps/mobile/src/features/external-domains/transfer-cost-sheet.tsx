import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { openTransferIn } from '@/features/transfers/transfer-in/open-transfer-in';
import { useTransferQuotesQuery } from '@/features/transfers/transfer-quote-queries';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { NameIssues } from './name-issues';
import { TrackedSelectionSheet } from './tracked-selection-sheet';
import type { SelectionDialogProps } from './tracking-queries';

function TransferCost({ names, onClose }: { names: string[]; onClose: () => void }): ReactNode {
  const query = useTransferQuotesQuery(names);
  return (
    <QueryBoundary query={query}>
      {({ items, currency }) => {
        const transferableNames = items.flatMap(({ name, totalMinor }) =>
          totalMinor === null ? [] : name,
        );
        const totalMinor = items.reduce((sum, item) => sum + (item.totalMinor ?? 0), 0);
        const issues = items.flatMap(({ name, unavailableReason }) =>
          unavailableReason === null ? [] : { name, message: unavailableReason },
        );
        return (
          <>
            <KeyValueRow
              emphasized
              label={`Total for ${formatCount(transferableNames.length, 'name')}`}
              value={formatMoney(totalMinor, currency)}
            />
            <Text color="secondary">
              The price includes a year of registration for each name. You enter the auth codes
              next, and pay after a review.
            </Text>
            <Button
              variant="primary"
              label="Enter auth codes"
              requiresNetwork
              disabled={transferableNames.length === 0}
              onPress={() => {
                onClose();
                openTransferIn(transferableNames);
              }}
            />
            {issues.length > 0 && (
              <Section title={`${formatCount(issues.length, 'name')} can't be transferred`}>
                <NameIssues issues={issues} />
              </Section>
            )}
          </>
        );
      }}
    </QueryBoundary>
  );
}

export function TransferCostSheet(props: SelectionDialogProps): ReactNode {
  return (
    <TrackedSelectionSheet {...props} title="Transfer in">
      {({ names }) => <TransferCost names={names} onClose={props.onClose} />}
    </TrackedSelectionSheet>
  );
}
