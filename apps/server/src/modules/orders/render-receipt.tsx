import { createHash } from 'node:crypto';
import { COUNTRY_NAMES } from '@domain-manager/core/contacts/countries';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { toDisplayName, toUnicodeName } from '@domain-manager/core/names/display-name';
import { describeItem } from '@domain-manager/core/orders/order-types';
import { compact, sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { COLOR_SCHEME_STYLES } from '../../infrastructure/http/color-styles';
import type { OrderBilling } from './order-rows';
import type { OrderDetail } from './read-orders';

const PRINT_SCRIPT = 'document.querySelector(`button`).onclick = function () { print() }';
const PRINT_SCRIPT_HASH = createHash('sha256').update(PRINT_SCRIPT).digest('base64');

export const RECEIPT_CONTENT_SECURITY_POLICY = `default-src 'none'; style-src 'unsafe-inline'; script-src 'sha256-${PRINT_SCRIPT_HASH}'; frame-ancestors 'none'`;

const STYLESHEET = `${COLOR_SCHEME_STYLES}
  body { margin: 0; color: var(--text); background: var(--surface); font: 0.9375rem/1.45 Inter, system-ui, sans-serif;
    font-variant-numeric: tabular-nums; overflow-wrap: anywhere }
  main { max-width: 42.5rem; margin: 40px auto; padding: 0 16px }
  header { display: flex; flex-wrap: wrap; align-items: start; justify-content: space-between; gap: 16px }
  h1 { margin: 0; font-size: 1.5rem; line-height: 1.25; font-weight: 600 }
  p, dd { margin: 0 }
  dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(10rem, 100%), 1fr)); gap: 16px; margin: 32px 0 }
  dd { white-space: pre-line }
  p, dt, small, thead { color: var(--secondary); font-size: 0.8125rem }
  small { display: block }
  table { width: 100%; border-collapse: collapse }
  tr { border-bottom: 1px solid var(--border); break-inside: avoid }
  th, td { padding: 8px 0; text-align: left; vertical-align: top; font-weight: inherit }
  tr > :last-child { padding-left: 16px; text-align: right; white-space: nowrap }
  tfoot { display: table-row-group }
  tfoot tr:last-child { border: 0; font-size: 1.0625rem; font-weight: 600 }
  button { min-height: 44px; padding: 8px 16px; border: 0; border-radius: 8px; background: var(--accent);
    color: var(--on-accent); font: inherit; font-weight: 600; cursor: pointer; outline-offset: 2px }
  @media (max-width: 19em) { thead { display: none } th, td { display: block } tr > :last-child { padding-top: 0 } }
  @media print { button { display: none } main { margin-top: 0 } }`;

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

function formatBillingLines({ billingName, billingAddress }: OrderBilling): string[] {
  const { line1, line2, city, region, postalCode, countryCode } = billingAddress;
  return compact([
    billingName,
    line1,
    line2,
    compact([city, region, postalCode]).join(' '),
    COUNTRY_NAMES.get(countryCode),
  ]);
}

function AmountTable({ order }: { order: OrderDetail }): ReactElement {
  const { currency } = order;
  const refunds = order.refunds.filter((refund) => refund.status === 'succeeded');
  const totals = [{ label: `Total paid (${currency})`, amountMinor: order.totalMinor }];
  for (const refund of refunds) {
    totals.push({
      label: `Refund for ${refund.reason}, ${dateFormat.format(refund.createdAt)}`,
      amountMinor: -refund.amountMinor,
    });
  }
  if (refunds.length > 0) {
    totals.push({
      label: 'Paid after refunds',
      amountMinor: sumBy(totals, (total) => total.amountMinor),
    });
  }
  return (
    <table>
      <thead>
        <tr>
          <th>Item</th>
          <th>Amount</th>
        </tr>
      </thead>
      <tbody>
        {order.items.map((item) => (
          <tr key={item.id}>
            <td>
              {toDisplayName(item.name)}
              {toUnicodeName(item.name) && ` (${item.name})`}
              <small>
                {describeItem(item)}
                {item.surchargeMinor > 0 &&
                  `, including a one-time ${formatMoney(item.surchargeMinor, currency)}`}
                {item.status === 'failed' && '. Not delivered'}
              </small>
            </td>
            <td>{formatMoney(item.totalMinor, currency)}</td>
          </tr>
        ))}
      </tbody>
      <tfoot>
        {totals.map(({ label, amountMinor }, index) => (
          <tr key={index}>
            <th scope="row">{label}</th>
            <td>{formatMoney(amountMinor, currency)}</td>
          </tr>
        ))}
      </tfoot>
    </table>
  );
}

export function renderReceipt(order: OrderDetail, issuerLines: string[]): string {
  const details = {
    From: issuerLines,
    'Billed to': formatBillingLines(order.billing),
    'Paid with': [`Card ending ${order.billing.cardLast4}`],
  };
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`Receipt for order ${order.number}`}</title>
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <main>
          <header>
            <div>
              <h1>Receipt</h1>
              <p>
                Order {order.number} · {dateFormat.format(order.paidAt ?? order.createdAt)}
              </p>
            </div>
            <button type="button">Print</button>
          </header>
          <dl>
            {Object.entries(details).map(([term, lines]) => (
              <div key={term}>
                <dt>{term}</dt>
                <dd>{lines.join('\n')}</dd>
              </div>
            ))}
          </dl>
          <AmountTable order={order} />
        </main>
        <script>{PRINT_SCRIPT}</script>
      </body>
    </html>,
  );
  return `<!doctype html>${markup}`;
}
