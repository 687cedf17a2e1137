import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useState, type ReactNode } from 'react';
import { SelectableRow } from '@/features/item-actions/selectable-row';
import type { ItemSelection } from '@/features/item-actions/use-item-selection';
import { PagedList } from '@/query/paged-list';
import type { PagedQuery } from '@/query/use-paged-query';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { EmptyState } from '@/ui/empty-state';
import { describeTransfer, getTransferBadge } from './describe-transfer';
import { RetryTransferSheet } from './retry-transfer-sheet';
import { isRetryable } from './transfer-actions';
import type { Transfer } from './transfer-queries';
import { TransferRow } from './transfer-row';
import { TransferSheet } from './transfer-sheet';

interface TransferListProps {
  query: PagedQuery<Transfer>;
  selection: ItemSelection<Transfer>;
  isFiltered: boolean;
}

export function TransferList({ query, selection, isFiltered }: TransferListProps): ReactNode {
  const [openedTransfer, setOpenedTransfer] = useState<Transfer>();
  const closeSheet = (): void => setOpenedTransfer(undefined);
  const latestTransfer = query.data?.items.find(({ id }) => id === openedTransfer?.id);

  return (
    <>
      <PagedList
        query={query}
        emptyState={
          isFiltered ? (
            <EmptyState icon={ArrowDownToLine} title="No transfers match" />
          ) : (
            <EmptyState
              icon={ArrowDownToLine}
              title="No transfers yet"
              message="Bring in names that you hold at another registrar. A transfer keeps the time you have paid for and adds a year."
            >
              <Button
                variant="primary"
                label="Start a transfer"
                requiresNetwork
                onPress={() => router.push('/transfer-in')}
              />
            </EmptyState>
          )
        }
        renderItem={(transfer) => (
          <SelectableRow
            label={toDisplayName(transfer.domainName)}
            isSelected={selection.isSelected(transfer)}
            onToggle={() => selection.toggleItem(transfer)}
          >
            <TransferRow
              direction={transfer.direction}
              title={<DomainName name={transfer.domainName} />}
              badge={getTransferBadge(transfer)}
              description={describeTransfer(transfer)}
              onPress={() =>
                selection.isActive ? selection.toggleItem(transfer) : setOpenedTransfer(transfer)
              }
            />
          </SelectableRow>
        )}
      />
      {openedTransfer &&
        (isRetryable(openedTransfer) ? (
          <RetryTransferSheet transfer={openedTransfer} onClose={closeSheet} />
        ) : (
          <TransferSheet transfer={latestTransfer ?? openedTransfer} onClose={closeSheet} />
        ))}
    </>
  );
}
