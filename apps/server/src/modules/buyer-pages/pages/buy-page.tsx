import type { Context } from '../../../infrastructure/context';
import type { PurchaseTerms } from '../../sales/checkout/checkout';
import type { FormState } from '../forms';
import { OrderConditions, OrderSummary } from './order-summary';
import { EmailField, Notice, renderBuyerPage } from './page-parts';

interface BuyPageProps {
  name: string;
  terms: PurchaseTerms;
  isExternal: boolean;
  restriction?: string;
  form: FormState;
}

export function renderBuyPage(
  context: Context,
  { name, terms, isExternal, restriction, form }: BuyPageProps,
): string {
  return renderBuyerPage(
    { title: terms.leaseMonthCount ? 'Lease to own' : 'Buy now', name },
    <form className="card" method="post">
      <Notice tone="error">{form.error ?? restriction}</Notice>
      <OrderSummary context={context} terms={terms} />
      <input type="hidden" name="priceMinor" value={terms.priceMinor} />
      <input type="hidden" name="currency" value={terms.currency} />
      {terms.leaseMonthCount && (
        <input type="hidden" name="leaseMonthCount" value={terms.leaseMonthCount} />
      )}
      <EmailField form={form} />
      <small>
        Check the address: after you pay, we send the link that gives you the name there.
      </small>
      <button className="button primary">Continue to payment</button>
      <OrderConditions context={context} terms={terms} isExternal={isExternal} />
    </form>,
  );
}
