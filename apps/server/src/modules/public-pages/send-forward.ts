import type { IncomingMessage, ServerResponse } from 'node:http';
import { getForwardingLocation } from '@domain-manager/core/dns/forwarding';
import { toDisplayName } from '@domain-manager/core/names/display-name';
import { escape as escapeHtml } from 'es-toolkit';
import { getPageHeaders } from './page-headers';
import type { PublicForwarding } from './read-public-domain';
import { sendNoticePage } from './send-notice-page';

const FRAME_HEADERS = getPageHeaders("'none'");
FRAME_HEADERS['content-security-policy'] += ';frame-src http: https:';

/** A string template, because `location` varies per request and React is too slow for that. */
function renderFrame(name: string, location: string): string {
  const title = escapeHtml(toDisplayName(name));
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title><iframe src="${escapeHtml(location)}" title="${title}" allowfullscreen
style="position:fixed;inset:0;width:100%;height:100%;border:0"></iframe></html>`;
}

export function sendForward(
  name: string,
  forwarding: PublicForwarding,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  const location = getForwardingLocation(forwarding, request.url ?? '/');
  if (forwarding.isLoop) {
    sendNoticePage(response, 'forwardingLoop');
  } else if (forwarding.type === 'masked') {
    response.writeHead(200, FRAME_HEADERS).end(renderFrame(name, location));
  } else {
    response
      .writeHead(Number(forwarding.type), ['location', location, 'content-length', '0'])
      .end();
  }
}
