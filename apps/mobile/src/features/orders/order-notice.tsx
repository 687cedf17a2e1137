import { formatMoney } from '@domain-manager/core/money/format-money';
import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { AdaptiveRow, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { DisputeNotice } from './dispute-notice';
import type { Order } from './order-queries';

const BACKGROUND_MESSAGE = "You can leave this screen: we'll notify you when it's done.";

function BankConfirmationNotice({
  orderId,
  actionUrl,
}: {
  orderId: string;
  actionUrl: string;
}): ReactNode {
  const { browser } = usePlatform();
  const confirmPayment = useApiMutation({
    mutationFn: () =>
      browser.openHostedPage(actionUrl, browser.createReturnUrl(`/orders/${orderId}`)),
    invalidates: [['orders']],
  });
  const cancelOrder = useApiMutation({
    mutationFn: () => api.post('/v1/orders/{id}/cancel', { params: { path: { id: orderId } } }),
    invalidates: [['orders'], ['cart']],
  });
  return (
    <Notice
      tone="warning"
      title="Your bank needs you to confirm this payment"
      message="Nothing is charged until you do. We keep the order open for 30 minutes."
    >
      <Row wrap>
        <Button
          variant="primary"
          label="Confirm payment"
          requiresNetwork
          loading={confirmPayment.isPending}
          onPress={() => confirmPayment.mutate()}
        />
        <Button
          label="Cancel order"
          requiresNetwork
          loading={cancelOrder.isPending}
          onPress={() => cancelOrder.mutate()}
        />
      </Row>
    </Notice>
  );
}

function PendingNotice({ order }: { order: Order }): ReactNode {
  const { id, actionUrl, paidAt, itemCount, pendingCount, deliveredCount } = order;
  if (actionUrl) return <BankConfirmationNotice orderId={id} actionUrl={actionUrl} />;
  if (!paidAt)
    return (
      <Notice
        tone="accent"
        title="Waiting for your payment to be confirmed"
        message={BACKGROUND_MESSAGE}
      />
    );
  const processedCount = itemCount - pendingCount;
  return (
    <Notice
      tone="accent"
      title={`Payment received. Working on ${formatCount(pendingCount || itemCount, 'name')}`}
      message={BACKGROUND_MESSAGE}
    >
      {itemCount > 1 && (
        <ProgressBar
          label="Order progress"
          value={processedCount}
          failedValue={processedCount - deliveredCount}
          max={itemCount}
        />
      )}
    </Notice>
  );
}

function describeRefunds({ refunds, refundedMinor, currency, billing }: Order): string {
  if (refunds.some((refund) => refund.status === 'failed')) {
    return "We couldn't return the money to your card. We still owe it to you.";
  }
  return `${formatMoney(refundedMinor, currency)} goes back to your card ending ${billing.cardLast4}. Banks can take up to 10 days to show it.`;
}

/** Explains the order's status and offers the next step. */
export function OrderNotice({ order }: { order: Order }): ReactNode {
  if (order.disputeStatus === 'open' || order.disputeStatus === 'lost')
    return <DisputeNotice order={order} />;
  const refundMessage = describeRefunds(order);
  switch (order.status) {
    case 'pending':
      return <PendingNotice order={order} />;
    case 'paid':
      return <Notice tone="success" title="Your order is complete" />;
    case 'partial':
      return (
        <Notice
          tone="warning"
          title={`${formatCount(order.itemCount - order.deliveredCount)} of ${formatCount(order.itemCount, 'name')} refunded`}
          message={refundMessage}
        />
      );
    case 'refunded':
      return <Notice tone="warning" title="This order was refunded" message={refundMessage} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          title="The payment didn't go through"
          message={`${order.declineReason} Nothing was charged.`}
        >
          <AdaptiveRow>
            {order.source === 'cart' ? (
              <Button
                variant="primary"
                label="Back to cart"
                onPress={() => router.replace('/cart')}
              />
            ) : (
              <Button
                variant="primary"
                label="Update your card"
                onPress={() => router.push('/payment-profiles')}
              />
            )}
          </AdaptiveRow>
        </Notice>
      );
  }
}
