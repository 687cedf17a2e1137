import { router } from 'expo-router';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/query/paged-list';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { EmptyState } from '@/ui/empty-state';
import { describeTransfer, getTransferBadge } from './describe-transfer';
import { RetryTransferSheet } from './retry-transfer-sheet';
import { useTransfersQuery, type Transfer } from './transfer-queries';
import { TransferRow } from './transfer-row';
import { TransferSheet } from './transfer-sheet';

function isRetryable({ direction, status }: Transfer): boolean {
  return direction === 'in' && (status === 'rejected' || status === 'cancelled');
}

export function TransferList(): ReactNode {
  const query = useTransfersQuery();
  const [openedTransfer, setOpenedTransfer] = useState<Transfer>();
  const closeSheet = (): void => setOpenedTransfer(undefined);
  const latestTransfer = query.data?.items.find(({ id }) => id === openedTransfer?.id);

  return (
    <>
      <PagedList
        query={query}
        emptyState={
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
        }
        renderItem={(transfer) => (
          <TransferRow
            direction={transfer.direction}
            title={<DomainName name={transfer.domainName} />}
            badge={getTransferBadge(transfer)}
            description={describeTransfer(transfer)}
            onPress={() => setOpenedTransfer(transfer)}
          />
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
