import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import type { Order } from './order-queries';

const FROZEN_MESSAGE =
  "The names in this order keep working, but you can't unlock, sell or move them";

/** For an order whose payment has an open or a lost dispute. */
export function DisputeNotice({ order }: { order: Order }): ReactNode {
  const { browser } = usePlatform();
  const { id, disputeStatus, owedMinor, currency } = order;
  const startRepayment = useApiMutation({
    async mutationFn() {
      const returnUrl = browser.createReturnUrl(`/orders/${id}`);
      const { url } = await api.post('/v1/orders/{id}/repayments', {
        params: { path: { id } },
        body: { returnUrl },
      });
      await browser.openHostedPage(url, returnUrl);
    },
    invalidates: [['orders']],
  });

  if (disputeStatus === 'open') {
    return (
      <Notice
        tone="warning"
        title="This payment is disputed"
        message={`${FROZEN_MESSAGE} until your bank decides.`}
      />
    );
  }
  const title = 'Your bank took back this payment';
  if (owedMinor === 0) return <Notice title={title} message="Nothing is left to pay." />;
  return (
    <Notice tone="danger" title={title} message={`${FROZEN_MESSAGE} until you pay for them.`}>
      <Row>
        <Button
          variant="primary"
          label={`Pay ${formatMoney(owedMinor, currency)}`}
          requiresNetwork
          loading={startRepayment.isPending}
          onPress={() => startRepayment.mutate()}
        />
      </Row>
    </Notice>
  );
}
