import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { ItemActionBar } from '@/features/item-actions/item-action-bar';
import type { ItemSelection } from '@/features/item-actions/use-item-selection';
import { isRetryable, TRANSFER_ITEM_TYPE } from './transfer-actions';
import { openTransferIn } from './transfer-in/open-transfer-in';
import { fetchTransfers, type Transfer, type TransferFilter } from './transfer-queries';

interface TransferActionBarProps {
  selection: ItemSelection<Transfer>;
  filter: TransferFilter;
  totalCount: number;
}

export function TransferActionBar({
  selection,
  filter,
  totalCount,
}: TransferActionBarProps): ReactNode {
  const retryableNames = [
    ...new Set(selection.selectedItems.filter(isRetryable).map(({ domainName }) => domainName)),
  ];
  return (
    <ItemActionBar
      type={TRANSFER_ITEM_TYPE}
      selection={selection}
      totalCount={totalCount}
      fetchPage={(page) => fetchTransfers({ ...filter, ...page })}
      extraMenuItems={[
        {
          label: 'Try again with new codes',
          detail: formatCount(retryableNames.length),
          disabled: retryableNames.length === 0,
          onPress() {
            selection.endSelection();
            openTransferIn(retryableNames);
          },
        },
      ]}
    />
  );
}
