import { readFile } from 'node:fs/promises';
import type { ReactElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Api } from '@domain-manager/server/infrastructure/http/api';

/** A title, a request line and an example body. */
type DevRequest = [string, string, object?];

const DEV_REQUESTS: DevRequest[] = [
  [
    'Create an account',
    'POST /dev/accounts',
    { email: 'owner@example.com', password: 'violet-kettle-orbit-93', domainCount: 3 },
  ],
  ['Advance the clock', 'POST /dev/clock', { advanceSeconds: 86_400 }],
  ["Set the registry's speed", 'PUT /dev/registry', { latencyMs: 20, connectionCount: 10 }],
  ['Complete a transfer in', 'POST /dev/registry/complete-transfer-in', { name: '' }],
  ['Reject a transfer in', 'POST /dev/registry/reject-transfer-in', { name: '' }],
  ['Start a transfer out', 'POST /dev/registry/start-transfer-out', { name: '' }],
  ['Set public DNS answers', 'PUT /dev/public-dns/example.com', { txt: [], mx: [], addresses: [] }],
  [
    'Set an RDAP reply',
    'PUT /dev/rdap/example.com',
    { registrar: 'Porkbun', nameservers: ['ns1.example.net'], statuses: ['active'] },
  ],
  ['List charges and refunds', 'GET /dev/payments'],
  ['List push messages', 'GET /dev/push-messages'],
];

const STYLE = `
  :root { color-scheme: light dark; font: 15px/20px system-ui }
  body { max-width: 720px; margin: auto; padding: 16px }
  h2 { font-size: 15px; margin: 24px 0 0 }
  form { display: grid; gap: 6px; grid-template-columns: 100% }
  input, pre { font: 13px monospace; padding: 8px; margin: 0; overflow: auto }
  button { justify-self: start; padding: 8px 16px }`;

function DevPage({ requests }: { requests: DevRequest[] }): ReactElement {
  return (
    <html lang="en">
      <head>
        <title>Stand-ins</title>
        <meta name="viewport" content="width=device-width" />
        <style>{STYLE}</style>
        <script src="/dev/page.js" defer />
      </head>
      <body>
        <h1>Stand-ins</h1>
        <p>
          Names that start with <code>taken-</code>, <code>premium-</code>, <code>fail-</code> or{' '}
          <code>timeout-</code> behave accordingly.
        </p>
        {requests.map(([title, requestLine, body]) => (
          <form key={requestLine} aria-label={title}>
            <h2>{title}</h2>
            <input name="requestLine" aria-label="Request" defaultValue={requestLine} />
            {body && <input name="body" aria-label="Body" defaultValue={JSON.stringify(body)} />}
            <button>Send</button>
            <pre role="status" />
          </form>
        ))}
      </body>
    </html>
  );
}

async function listCheckoutRequests({ database }: Context): Promise<DevRequest[]> {
  const links = await database.runAsSystem((transaction) =>
    transaction
      .selectFrom('checkoutLinks as link')
      .innerJoin('inquiries as inquiry', 'inquiry.id', 'link.inquiryId')
      .select(['link.id', 'inquiry.name'])
      .where('link.status', '=', 'open')
      .limit(50)
      .execute(),
  );
  return links.map(({ id, name }) => [
    `Pay the checkout for ${name}`,
    `POST /dev/checkout-links/${id}/pay`,
    {},
  ]);
}

export function registerDevPage(api: Api, context: Context): void {
  api.get('/dev', async (_request, reply) => {
    const requests = [...DEV_REQUESTS, ...(await listCheckoutRequests(context))];
    reply.type('text/html; charset=utf-8');
    return `<!doctype html>${renderToStaticMarkup(<DevPage requests={requests} />)}`;
  });
  api.get('/dev/page.js', (_request, reply) => {
    reply.type('text/javascript');
    return readFile(new URL('dev-page-script.js', import.meta.url));
  });
}
