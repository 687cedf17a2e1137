import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import type { Context } from '../../../infrastructure/context';
import { marketSettings } from '../../inquiries/settings';
import { getAmountDue, getPaymentMethod, type PurchaseTerms } from '../../sales/checkout/checkout';
import { Detail } from './page-parts';

interface TermsProps {
  context: Context;
  terms: PurchaseTerms;
}

export function OrderSummary({ context, terms }: TermsProps): ReactNode {
  const { priceMinor, currency, leaseMonthCount } = terms;
  const dueMinor = getAmountDue(terms);
  return (
    <dl>
      {leaseMonthCount && (
        <>
          <Detail label="Price in all">{formatMoney(priceMinor, currency)}</Detail>
          <Detail label="Monthly payments">{leaseMonthCount}</Detail>
        </>
      )}
      <Detail label="Payment method">
        {getPaymentMethod(context, dueMinor) === 'card' ? 'Card' : 'Bank transfer'}
      </Detail>
      <Detail label={leaseMonthCount ? 'Due today' : `Total in ${currency}`} isTotal>
        {formatMoney(dueMinor, currency)}
      </Detail>
    </dl>
  );
}

export function OrderConditions({
  context,
  terms,
  isExternal,
}: TermsProps & { isExternal: boolean }): ReactNode {
  const { cardTransferHoldDays, leaseDefaultDays, transferDeliveryDays } =
    context.getSettings(marketSettings);
  const isCard = getPaymentMethod(context, getAmountDue(terms)) === 'card';
  return (
    <>
      {isExternal && (
        <small>
          This name is at another registrar. We hold your payment until the seller has moved it to
          us, and refund you in full if that hasn't started within {transferDeliveryDays} days.
        </small>
      )}
      {terms.leaseMonthCount && (
        <small>
          You can use the name from the first payment, and own it after the last.{' '}
          {isCard ? 'We charge your card each month' : 'We e-mail you a payment link each month'},
          and you can pay the rest early. You also pay the name's yearly renewal. If a payment is{' '}
          {leaseDefaultDays} days late, the name goes back to the seller, who keeps what you have
          paid.
        </small>
      )}
      <small>
        {isCard
          ? `If someone else pays first, your card isn't charged. A name bought by card can't leave your Domain Manager account for ${cardTransferHoldDays} days${terms.leaseMonthCount ? ' after the last payment' : ''}.`
          : 'The name stays for sale until your transfer arrives. If someone else pays first, we refund you in full.'}
      </small>
    </>
  );
}
