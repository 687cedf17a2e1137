import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { openTransferIn } from '@/features/transfers/transfer-in/open-transfer-in';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { formatDate } from '@/ui/format-date';
import { Notice } from '@/ui/notice';
import type { SaleDetail } from './sale-queries';

/** The state of an undelivered sale of a name that was at another registrar. */
export function TransferDeliveryNotice({
  sale: { name, status },
  dueAt,
}: {
  sale: SaleDetail;
  dueAt: string;
}): ReactNode {
  const { data: domain } = useQuery({
    queryKey: ['domains', 'delivery', name],
    queryFn: ({ signal }) => api.get('/v1/domains/{name}', { params: { path: { name } }, signal }),
    enabled: status === 'paid',
  });
  if (status !== 'paid') {
    return (
      <Notice message="The name wasn't delivered, and the buyer got their money back. It stays yours, also if you transfer it in later." />
    );
  }
  if (domain?.registrar === null) {
    return (
      <Notice
        tone="accent"
        title="The transfer is under way"
        message="We are holding the buyer's payment. The name goes to them as soon as it arrives."
      />
    );
  }
  return (
    <Notice
      tone="warning"
      title={`Transfer it in by ${formatDate(dueAt)}`}
      message="We are holding the buyer's payment. If no transfer has started by then, the buyer is refunded."
    >
      <ButtonRow>
        <Button
          variant="primary"
          label="Transfer in"
          requiresNetwork
          onPress={() => openTransferIn([name])}
        />
      </ButtonRow>
    </Notice>
  );
}
