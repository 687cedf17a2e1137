import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { useCartQuery } from '@/features/cart/cart-queries';
import { ItemActionBar } from '@/features/item-actions/item-action-bar';
import type { ItemSelection } from '@/features/item-actions/use-item-selection';
import { createTransferItemType, isRetryable } from './transfer-actions';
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
  const cartItems = useCartQuery().data?.items.filter(({ kind }) => kind === 'transfer');
  const retryableNames = [
    ...new Set(selection.selectedItems.filter(isRetryable).map(({ domainName }) => domainName)),
  ];
  return (
    <ItemActionBar
      type={createTransferItemType(new Map(cartItems?.map(({ name, id }) => [name, id])))}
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
