import type { MessageKind } from '@domain-manager/core/inquiries/inquiry-message';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import type { ReactNode } from 'react';
import { formatUtcTime } from '../../../infrastructure/format-utc';
import type { Inquiry, InquiryMessage } from '../../inquiries/inquiry-rows';
import type { FormState } from '../forms';
import { ActionButton, Field, Notice, renderBuyerPage } from './page-parts';

const MESSAGE_LABELS: Record<'buyer' | 'seller', Partial<Record<MessageKind, string>>> = {
  buyer: { text: 'You', offer: 'You offered', checkout: 'You chose to buy for' },
  seller: {
    text: 'Seller',
    counter: 'Seller countered',
    checkout: 'Seller agreed to',
    decline: 'Seller declined',
  },
};

interface ThreadPageProps {
  inquiry: Inquiry;
  threadUrl: string;
  messages: InquiryMessage[];
  counter: { amountMinor: number; expiresAt: Date } | null;
  checkoutUrl?: string;
  canOffer: boolean;
  hasPurchase: boolean;
  form: FormState;
}

function Message({ message, currency }: { message: InquiryMessage; currency: string }): ReactNode {
  const { sender, kind, body, priceMinor, sentAt } = message;
  if (sender === 'system')
    return (
      <li className="event">
        <small>{body}</small>
      </li>
    );
  return (
    <li className={sender === 'buyer' ? 'message own' : 'message'}>
      <div className="row">
        <small>{MESSAGE_LABELS[sender][kind]}</small>
        <small>{formatUtcTime(sentAt)}</small>
      </div>
      {priceMinor && <strong>{formatAskingPrice(priceMinor, currency)}</strong>}
      {body && <p>{body}</p>}
    </li>
  );
}

function NextStep({
  inquiry,
  threadUrl,
  messages,
  counter,
  checkoutUrl,
  hasPurchase,
}: ThreadPageProps): ReactNode {
  if (hasPurchase)
    return (
      <a className="button primary" href={`${threadUrl}/purchase`}>
        View your purchase
      </a>
    );
  if (checkoutUrl)
    return (
      <a className="button primary" href={checkoutUrl}>
        Go to checkout
      </a>
    );
  if (counter) {
    return (
      <section className="card">
        <ActionButton
          primary
          action={`${threadUrl}/accept`}
          name="amountMinor"
          value={counter.amountMinor}
          label={`Accept ${formatAskingPrice(counter.amountMinor, inquiry.currency)}`}
        />
        <small>The seller's price stands until {formatUtcTime(counter.expiresAt)}.</small>
      </section>
    );
  }
  if (messages.at(-1)?.sender !== 'buyer') {
    return (
      inquiry.counterExpiresAt && (
        <Notice>
          The seller's price expired on {formatUtcTime(inquiry.counterExpiresAt)}. Make a new offer,
          or ask for it again.
        </Notice>
      )
    );
  }
  return (
    <Notice tone="success">
      Sent.{' '}
      {inquiry.buyerUnsubscribed
        ? "Come back here for the seller's answer."
        : `We will e-mail ${inquiry.buyerEmail} when the seller answers.`}
    </Notice>
  );
}

export function renderThreadPage(props: ThreadPageProps): string {
  const { inquiry, threadUrl, messages, canOffer, form } = props;
  return renderBuyerPage(
    { title: 'Your private conversation', name: inquiry.name },
    <>
      <ol aria-label="Messages">
        {messages.map((message) => (
          <Message key={message.id} message={message} currency={inquiry.currency} />
        ))}
      </ol>
      <Notice tone="error">{form.error}</Notice>
      <NextStep {...props} />
      <form id="reply" className="card" method="post" action={`${threadUrl}#reply`}>
        <h2>Write to the seller</h2>
        <Field form={form} name="message" label="Message" />
        {canOffer && (
          <Field
            form={form}
            name="amount"
            label={`New offer in ${inquiry.currency} (optional)`}
            inputMode="decimal"
          />
        )}
        <button className="button">Send</button>
      </form>
      {inquiry.buyerUnsubscribed ? (
        <small>E-mails about this conversation are turned off.</small>
      ) : (
        <details>
          <summary>Don't want e-mails about this?</summary>
          <ActionButton action={`${threadUrl}/unsubscribe`} label="Turn them off for good" />
        </details>
      )}
      <small>Anyone with this page's link can read and write here, so keep it to yourself.</small>
    </>,
  );
}
