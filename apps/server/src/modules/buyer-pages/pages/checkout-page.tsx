import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import type { Context } from '../../../infrastructure/context';
import { formatUtcTime } from '../../../infrastructure/format-utc';
import { getCheckoutUrl } from '../../inquiries/buyer-links';
import type { Payment } from '../../payments/payment-rows';
import { getAmountDue, getCheckoutTerms, type Checkout } from '../../sales/checkout/checkout';
import { isInProgress } from '../../sales/payment-attempts';
import { OrderConditions, OrderSummary } from './order-summary';
import { ActionButton, Notice, renderBuyerPage } from './page-parts';

interface CheckoutPageProps {
  checkout: Checkout;
  payments: Payment[];
  restriction?: string;
  error?: string;
}

export function BankTransferNotice({ payments }: { payments: Payment[] }): ReactNode {
  const transfer = payments.find(
    ({ method, status, cancelRequested }) =>
      method === 'bank_transfer' && status === 'pending' && !cancelRequested,
  );
  if (!transfer) return null;
  return (
    <Notice>
      We are waiting for your bank transfer, and will e-mail you when it arrives.{' '}
      {transfer.actionUrl && <a href={transfer.actionUrl}>Show the bank details</a>}
    </Notice>
  );
}

/** The seller knows this page's URL, so it never links to the buyer's private pages. */
export function renderCheckoutPage(
  context: Context,
  { checkout, payments, restriction, error }: CheckoutPageProps,
): string {
  const { link, inquiry, listing } = checkout;
  const page = { title: 'Checkout', name: inquiry.name };
  if (payments.some(isInProgress)) {
    return renderBuyerPage({ ...page, refreshes: true }, <Notice>Confirming your payment…</Notice>);
  }
  if (restriction) {
    return renderBuyerPage(
      page,
      <section className="card">
        <h2>{restriction}</h2>
        {payments.some(({ paymentRef }) => paymentRef) && (
          <p>
            You pay nothing: a hold on your card is released, and money that reached us is refunded
            in full.
          </p>
        )}
        {inquiry.kind === 'offer' && listing.active && (
          <p>To ask for a new link, write to the seller from any of our e-mails.</p>
        )}
        {listing.active && (
          <a className="button" href={`/market/${inquiry.name}`}>
            See the listing
          </a>
        )}
      </section>,
    );
  }
  const terms = getCheckoutTerms(checkout);
  return renderBuyerPage(
    page,
    <section className="card">
      <Notice tone="error">
        {error ??
          (payments[0]?.status === 'declined' && 'Your payment was declined. You can try again.')}
      </Notice>
      <BankTransferNotice payments={payments} />
      <OrderSummary context={context} terms={terms} />
      <ActionButton
        primary
        action={getCheckoutUrl(context, link)}
        label={`Pay ${formatMoney(getAmountDue(terms), terms.currency)}`}
      />
      <small>
        Pay by {formatUtcTime(link.expiresAt)}. We then send the link that gives you the name to{' '}
        <strong>{inquiry.buyerEmail}</strong>.
      </small>
      <OrderConditions context={context} terms={terms} isExternal={listing.isExternal} />
    </section>,
  );
}
