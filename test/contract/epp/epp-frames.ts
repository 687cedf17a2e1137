import { DOMParser } from '@xmldom/xmldom';
import { escape } from 'es-toolkit';

// The test server shares no XML code with the adapter, and replies with unusual prefixes.

export const URN = 'urn:ietf:params:xml:ns:';
const NAMESPACE_SUFFIXES = {
  e: 'epp-1.0',
  d: 'domain-1.0',
  h: 'host-1.0',
  f: 'epp:fee-1.0',
  r: 'rgp-1.0',
  s: 'secDNS-1.1',
};
const NAMESPACE_ATTRIBUTES = Object.entries(NAMESPACE_SUFFIXES)
  .map(([prefix, suffix]) => `xmlns:${prefix}="${URN}${suffix}"`)
  .join(' ');

export class CommandError extends Error {
  constructor(resultCode, message = 'Command refused') {
    super(message);
    this.resultCode = resultCode;
  }
}

export function refuseIf(condition, resultCode, message) {
  if (condition) throw new CommandError(resultCode, message);
}

export function parseXml(xml) {
  return new DOMParser({ locator: false }).parseFromString(xml, 'text/xml').documentElement;
}

export function selectAll(parent, localName) {
  return parent ? Array.from(parent.getElementsByTagNameNS('*', localName)) : [];
}

export function selectTexts(parent, localName) {
  return selectAll(parent, localName).map((element) => element.textContent);
}

/** Formats one text element per defined field, in order. */
export function formatFields(prefix, fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const text = value instanceof Date ? value.toISOString() : escape(String(value));
      return `<${prefix}:${name}>${text}</${prefix}:${name}>`;
    })
    .join('');
}

function formatDocument(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>\n<e:epp ${NAMESPACE_ATTRIBUTES}>${body}</e:epp>`;
}

export function formatGreeting(extensions) {
  const formatUris = (name, suffixes) =>
    suffixes.map((suffix) => formatFields('e', { [name]: URN + suffix })).join('');
  return formatDocument(`<e:greeting>
    ${formatFields('e', { svID: 'Test registry', svDate: new Date() })}
    <e:svcMenu>${formatFields('e', { version: '1.0', lang: 'en' })}
      ${formatUris('objURI', ['domain-1.0', 'host-1.0', 'contact-1.0'])}
      <e:svcExtension>${formatUris('extURI', extensions)}</e:svcExtension>
    </e:svcMenu>
    <e:dcp><e:access><e:all/></e:access><e:statement><e:purpose><e:prov/></e:purpose>
      <e:recipient><e:ours/></e:recipient><e:retention><e:stated/></e:retention>
    </e:statement></e:dcp>
  </e:greeting>`);
}

export function formatResponse(reply, transactionIds) {
  const { resultCode = 1000, message = 'Completed', queue = '', data, extension } = reply;
  return formatDocument(`<e:response>
    <e:result code="${resultCode}">${formatFields('e', { msg: message })}</e:result>${queue}
    ${data ? `<e:resData>${data}</e:resData>` : ''}
    ${extension ? `<e:extension>${extension}</e:extension>` : ''}
    <e:trID>${formatFields('e', transactionIds)}</e:trID>
  </e:response>`);
}
