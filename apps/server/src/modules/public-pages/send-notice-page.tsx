import type { ServerResponse } from 'node:http';
import { renderPage } from './page-frame';
import { getPageHeaders } from './page-headers';
import { css } from './page-styles';

const STYLES = css`
  main {
    display: grid;
    gap: 8px;
    place-content: center;
    min-height: 100svh;
    padding: 20px;
    text-align: center;
  }
`;

function createNotice(
  status: number,
  title: string,
  message: string,
): { status: number; html: string } {
  const children = (
    <main>
      <h1>{title}</h1>
      <p className="secondary">{message}</p>
    </main>
  );
  return { status, html: renderPage({ title, css: STYLES, children }) };
}

const NOTICES = {
  notForSale: createNotice(
    404,
    'This name isn’t for sale here',
    'It may have been sold or withdrawn.',
  ),
  noWebsite: createNotice(
    404,
    'There is no website here',
    'Its owner has not set one up for this address.',
  ),
  forwardingLoop: createNotice(
    508,
    'This address forwards to itself',
    'Its owner needs to change the forwarding.',
  ),
};

export function sendNoticePage(response: ServerResponse, notice: keyof typeof NOTICES): void {
  const { status, html } = NOTICES[notice];
  response.writeHead(status, getPageHeaders("'none'")).end(html);
}
