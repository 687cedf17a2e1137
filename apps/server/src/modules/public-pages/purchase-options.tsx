import { MAX_MESSAGE_LENGTH } from '@domain-manager/core/inquiries/inquiry-message';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatMajorUnits } from '@domain-manager/core/money/format-money';
import { calculateFirstInstallment } from '@domain-manager/core/sales/lease-schedule';
import { getPurchaseOptions } from '@domain-manager/core/sales/purchase-options';
import type { CSSProperties, ReactElement } from 'react';
import type { PublicListing } from './read-public-domain';

interface PurchaseOptionsProps {
  listing: PublicListing;
  /** The listing's URL on the service's origin, under which the buyer's pages are. */
  pageUrl: string;
}

function Amount({ text }: { text: string }): ReactElement {
  return <span style={{ '--length': text.length } as CSSProperties}>{text}</span>;
}

function OfferOption({ listing, pageUrl }: PurchaseOptionsProps): ReactElement {
  const { method, currency, priceMinor, minOfferMinor } = listing;
  const isMainAction = method === 'make_offer';
  return (
    <section className="offer">
      <h2>Make an offer</h2>
      {minOfferMinor !== null && (
        <p className="secondary">{`Minimum ${formatAskingPrice(minOfferMinor, currency)}`}</p>
      )}
      {isMainAction && priceMinor !== null && (
        <p className="price asking">
          <Amount text={formatAskingPrice(priceMinor, currency)} /> <small>asking price</small>
        </p>
      )}
      <form method="post" action={`${pageUrl}/offer`}>
        <label className="field">
          {`Offer in ${currency}`}
          <input
            name="amount"
            inputMode="decimal"
            autoComplete="off"
            placeholder={
              minOfferMinor
                ? formatMajorUnits(minOfferMinor, { omitZeroFraction: true })
                : undefined
            }
            required
          />
        </label>
        <label className="field">
          Your e-mail
          <input
            name="email"
            type="email"
            autoComplete="email"
            placeholder="you@example.com"
            required
          />
        </label>
        <details>
          <summary>Add a message</summary>
          <div className="field">
            <textarea name="message" aria-label="Message" rows={3} maxLength={MAX_MESSAGE_LENGTH} />
          </div>
        </details>
        <input className="honeypot" name="website" tabIndex={-1} autoComplete="off" aria-hidden />
        <button className={isMainAction ? 'button primary' : 'button'}>Make offer</button>
      </form>
    </section>
  );
}

/** Lists the ways to acquire the name, with the listing's method first. */
export function PurchaseOptions({ listing, pageUrl }: PurchaseOptionsProps): ReactElement {
  const { canBuy, canLease, canOffer } = getPurchaseOptions(listing);
  const { currency, leaseMonthCount } = listing;
  const priceMinor = listing.priceMinor ?? 0;
  const price = formatAskingPrice(priceMinor, currency);
  return (
    <div className="options">
      {canLease && (
        <section>
          <h2>Lease to own</h2>
          <p className="price">
            <Amount
              text={formatAskingPrice(
                calculateFirstInstallment(priceMinor, leaseMonthCount),
                currency,
              )}
            />
            <small>/month</small>
          </p>
          <p className="secondary">{`${leaseMonthCount} payments, ${price} in all`}</p>
          <a className="button primary" href={`${pageUrl}/lease`} rel="nofollow">
            Start lease
          </a>
        </section>
      )}
      {canBuy && (
        <section>
          <h2>Buy now</h2>
          <p className="price">
            <Amount text={price} />
          </p>
          <p className="secondary">One payment</p>
          <a
            className={canLease ? 'button' : 'button primary'}
            href={`${pageUrl}/buy`}
            rel="nofollow"
          >
            Buy now
          </a>
        </section>
      )}
      {canOffer && <OfferOption listing={listing} pageUrl={pageUrl} />}
    </div>
  );
}
