import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import type { FormState } from '../forms';
import { EmailField, Field, Notice, renderBuyerPage } from './page-parts';

interface OfferPageProps {
  name: string;
  currency: string;
  minOfferMinor: number | null;
  form: FormState;
}

export function renderOfferPage({ name, currency, minOfferMinor, form }: OfferPageProps): string {
  const minimum = minOfferMinor ? `, at least ${formatAskingPrice(minOfferMinor, currency)}` : '';
  return renderBuyerPage(
    { title: 'Make an offer', name },
    <form className="card" method="post" action={`/market/${name}/offer`}>
      <Notice tone="error">{form.error}</Notice>
      <Field
        form={form}
        name="amount"
        label={`Offer in ${currency}${minimum}`}
        inputMode="decimal"
        required
      />
      <EmailField form={form} />
      <Field form={form} name="message" label="Message (optional)" />
      <button className="button primary">Make offer</button>
      <small>You pay nothing until you and the seller agree on a price.</small>
    </form>,
  );
}
