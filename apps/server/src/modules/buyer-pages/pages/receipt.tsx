import { formatMoney } from '@domain-manager/core/money/format-money';
import { isDelivered, type SaleStatus } from '@domain-manager/core/sales/sale-status';
import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { formatUtcDate } from '../../../infrastructure/format-utc';
import type { SalePayment } from '../../sales/sale-payments';
import type { Sale } from '../../sales/sale-rows';
import { ActionButton, Detail, Notice, renderBuyerPage } from './page-parts';

const STATUS_MESSAGES: Partial<Record<SaleStatus, string>> = {
  paid: 'We received your payment and are delivering the name.',
  refunded: 'This purchase was refunded.',
  charged_back: 'Your bank reversed a payment, so the name went back to the seller.',
  defaulted: 'A payment was missed, so the lease ended and the name went back to the seller.',
  terminated:
    'The registry removed the name, so the lease ended and you owe nothing more. Contact support about the payments you have made.',
};

export interface ReceiptProps {
  sale: Sale;
  salePayments: SalePayment[];
  /** The URL of the page, under which its forms post. */
  pageUrl: string;
  isClaimLinkResent: boolean;
  error?: string;
}

function describeStatus({ status, deliveryDueAt, deliveredAt }: Sale): string | undefined {
  if (!deliveryDueAt || deliveredAt) return STATUS_MESSAGES[status];
  return status === 'paid'
    ? `We are holding your payment while the seller moves the name to us from another registrar. We e-mail you when it arrives, and refund you in full if the move hasn't started by ${formatUtcDate(deliveryDueAt)}.`
    : "The name wasn't delivered, so your payment was returned in full.";
}

export function DeliveryStatus({ sale, pageUrl, isClaimLinkResent }: ReceiptProps): ReactNode {
  if (!isDelivered(sale.status)) return <Notice>{describeStatus(sale)}</Notice>;
  if (sale.claimedAt)
    return <Notice tone="success">The name is in your Domain Manager account.</Notice>;
  return (
    <section className="card">
      <h2>Check your e-mail to claim the name</h2>
      <p>
        We sent a link to <strong>{sale.buyerEmail}</strong>. It puts the name into your Domain
        Manager account, or into a new one.
      </p>
      <Notice tone="success">
        {isClaimLinkResent && 'We sent a new link. Earlier links no longer work.'}
      </Notice>
      <ActionButton action={`${pageUrl}/claim-link`} label="Send the link again" />
      <small>
        Wrong address? The name is safe with us. Contact support with the reference below, and we
        correct the address once we have checked that the payment is yours.
      </small>
    </section>
  );
}

export function Receipt({ sale, salePayments }: ReceiptProps): ReactNode {
  if (salePayments.length === 0) return null;
  const netPaidMinor = sumBy(salePayments, ({ status, amountMinor }) =>
    status === 'reversed' ? 0 : amountMinor,
  );
  return (
    <section className="card">
      <h2>Receipt</h2>
      <dl>
        <Detail label="Reference">{sale.id.slice(0, 8).toUpperCase()}</Detail>
        <Detail label="Domain name">{sale.name}</Detail>
        <Detail label="Buyer">{sale.buyerEmail}</Detail>
        {salePayments.map(({ id, paidAt, method, status, amountMinor }) => (
          <Detail
            key={id}
            label={`${method === 'bank_transfer' ? 'Bank transfer' : 'Card'}, ${formatUtcDate(paidAt)}`}
          >
            {formatMoney(amountMinor, sale.currency)}
            {status === 'reversed' && ' (returned)'}
          </Detail>
        ))}
        <Detail label={`Paid in ${sale.currency}`} isTotal>
          {formatMoney(netPaidMinor, sale.currency)}
        </Detail>
      </dl>
    </section>
  );
}

export function renderReceiptPage(props: ReceiptProps): string {
  return renderBuyerPage(
    {
      title: 'Payment received',
      name: props.sale.name,
      refreshes: props.sale.status === 'paid' && !props.sale.deliveryDueAt,
    },
    <>
      <Notice tone="error">{props.error}</Notice>
      <DeliveryStatus {...props} />
      <Receipt {...props} />
    </>,
  );
}
