import type { ReactNode } from 'react';
import { useTransferRestrictionsQuery } from '@/features/transfers/transfer-queries';
import { Notice } from '@/ui/notice';

/** Says why a listed name that is registered here cannot move to a buyer's account. */
export function SaleHoldNotice({ name }: { name: string }): ReactNode {
  const message = useTransferRestrictionsQuery(name).data?.account;
  return message ? (
    <Notice tone="warning" title="Nobody can buy it right now" message={message} />
  ) : null;
}
