import type { FastifyReply } from 'fastify';
import type { ReactElement, ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { CARD_FIXTURES } from '../../fixtures/cards';

const STYLESHEET = `
  :root { color-scheme: light dark; font: 15px/1.4 system-ui, sans-serif }
  main { max-width: 400px; margin: 40px auto; padding: 0 16px }
  h1 { font-size: 24px; margin: 4px 0 16px }
  label { display: block; margin-bottom: 12px; font-weight: 500 }
  input, button { box-sizing: border-box; width: 100%; height: 44px; margin-top: 4px;
    padding: 0 12px; border: 1px solid #848B98; border-radius: 8px; font: inherit }
  button { margin-bottom: 4px; font-weight: 600; cursor: pointer }
  button:first-of-type { border: 0; background: #2650D4; color: #FFF }
  table { width: 100%; margin-top: 24px; font-size: 13px; font-variant-numeric: tabular-nums }
  caption { text-align: left; font-weight: 600 }
  [role=alert] { color: light-dark(#BC2530, #FF8D8D) }`;

/** Sends a page whose form posts to its own URL. */
export function sendHostedPage(
  reply: FastifyReply,
  title: string,
  content: ReactNode,
): FastifyReply {
  const markup = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <style>{STYLESHEET}</style>
      </head>
      <body>
        <main>
          <small>Payment stand-in. No real money moves.</small>
          <h1>{title}</h1>
          <form method="post">{content}</form>
        </main>
      </body>
    </html>,
  );
  // No `form-action` directive: the form's response redirects to the app, on another origin.
  return reply
    .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
    .type('text/html; charset=utf-8')
    .send(`<!doctype html>${markup}`);
}

function formatCardNumber(cardNumber: string): string {
  return cardNumber.replace(/(\d{4})(?=\d)/g, '$1 ');
}

export function CardFields({
  submitLabel,
  error,
}: {
  submitLabel: string;
  error?: string;
}): ReactElement {
  return (
    <>
      <label>
        Card number
        <input
          name="cardNumber"
          inputMode="numeric"
          autoComplete="off"
          defaultValue={formatCardNumber(CARD_FIXTURES.approve.number)}
        />
      </label>
      <label>
        Expiry (MM/YY)
        <input name="expiry" autoComplete="off" defaultValue="12/49" />
      </label>
      {error && <p role="alert">{error}</p>}
      <button>{submitLabel}</button>
      <table>
        <caption>Test cards</caption>
        <tbody>
          {Object.values(CARD_FIXTURES).map((card) => (
            <tr key={card.number}>
              <td>{formatCardNumber(card.number)}</td>
              <td>{card.description}</td>
            </tr>
          ))}
        </tbody>
      </table>
    </>
  );
}

export function CancelLink({ url }: { url: string }): ReactElement {
  return (
    <p>
      <a href={url}>Cancel</a>
    </p>
  );
}
