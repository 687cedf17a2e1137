import { formatMoney } from '@domain-manager/core/money/format-money';
import type { ReactNode } from 'react';
import { formatUtcDate, formatUtcTime } from '../../../infrastructure/format-utc';
import type { Payment } from '../../payments/payment-rows';
import { isInProgress } from '../../sales/payment-attempts';
import { isRefundableByAgreement } from '../../sales/refund-sale';
import type { LeaseProgress } from '../../sales/response-schemas';
import { BankTransferNotice } from './checkout-page';
import { ActionButton, Detail, Notice, renderBuyerPage } from './page-parts';
import { DeliveryStatus, Receipt, type ReceiptProps } from './receipt';

interface PurchasePageProps extends ReceiptProps {
  threadUrl: string;
  lease: LeaseProgress;
  /** The payments that were started for the next installment. */
  payments: Payment[];
}

function LeaseStatus({ sale, lease, payments, pageUrl }: PurchasePageProps): ReactNode {
  const { installments, nextInstallment, paidMinor, defaultsAt } = lease;
  const remaining = formatMoney(sale.priceMinor - paidMinor, sale.currency);
  const action = `${pageUrl}/lease-payments`;
  return (
    <section className="card">
      <h2>Your lease</h2>
      <Notice tone="error">
        {defaultsAt &&
          `A payment is overdue. Pay by ${formatUtcTime(defaultsAt)} to keep the name.`}
      </Notice>
      <BankTransferNotice payments={payments} />
      <Notice>{payments.some(isInProgress) && 'Confirming your payment…'}</Notice>
      <Notice tone="success">
        {sale.status === 'completed' && 'Paid in full. The name is yours.'}
      </Notice>
      {nextInstallment && !payments.some(isInProgress) && (
        <>
          <dl>
            <Detail label="Next payment">{formatUtcDate(nextInstallment.dueAt)}</Detail>
            <Detail label="Left to pay" isTotal>
              {remaining}
            </Detail>
          </dl>
          <ActionButton
            primary={defaultsAt !== null}
            action={action}
            name="scope"
            value="next"
            label={`Pay ${formatMoney(nextInstallment.amountMinor, sale.currency)} now`}
          />
          {nextInstallment.number < installments.length && (
            <>
              <ActionButton
                action={action}
                name="scope"
                value="payoff"
                label={`Pay off ${remaining}`}
              />
              <small>To change cards, make the next payment now with the new card.</small>
            </>
          )}
        </>
      )}
      <table>
        <thead>
          <tr>
            <th>Due</th>
            <th>Status</th>
            <th>Amount</th>
          </tr>
        </thead>
        <tbody>
          {installments.map(({ number, dueAt, paidAt, amountMinor }) => (
            <tr key={number}>
              <td>{formatUtcDate(dueAt)}</td>
              <td className={paidAt ? undefined : 'secondary'}>{paidAt ? 'Paid' : 'Not paid'}</td>
              <td>{formatMoney(amountMinor, sale.currency)}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </section>
  );
}

function RefundRequest({ sale, pageUrl }: ReceiptProps): ReactNode {
  const isRequested = sale.refundRequestedAt !== null;
  return (
    <details open={isRequested}>
      <summary>{isRequested ? 'You asked for a refund' : 'Bought this by mistake?'}</summary>
      <div className="card">
        <p>
          If the seller agrees before they are paid, you get all your money back and the name goes
          back to them.
        </p>
        <ActionButton
          action={`${pageUrl}/refund-request`}
          name="requested"
          value={String(!isRequested)}
          label={isRequested ? 'Keep the name instead' : 'Ask for a refund'}
        />
      </div>
    </details>
  );
}

export function renderPurchasePage(props: PurchasePageProps): string {
  const { sale, salePayments, payments, threadUrl, error } = props;
  return renderBuyerPage(
    { title: 'Your purchase', name: sale.name, refreshes: !error && payments.some(isInProgress) },
    <>
      <Notice tone="error">{error}</Notice>
      <Notice>
        {sale.disputed && 'The name is frozen while your bank looks into a disputed payment.'}
      </Notice>
      <DeliveryStatus {...props} />
      {sale.leaseMonthCount && <LeaseStatus {...props} />}
      <Receipt {...props} />
      <a className="button" href={threadUrl}>
        Write to the seller
      </a>
      {isRefundableByAgreement(sale, salePayments) && <RefundRequest {...props} />}
    </>,
  );
}
