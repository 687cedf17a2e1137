import {
  DOMImplementation,
  DOMParser,
  onErrorStopParsing,
  XMLSerializer,
  type Element,
} from '@xmldom/xmldom';

export const NAMESPACES = {
  epp: 'urn:ietf:params:xml:ns:epp-1.0',
  domain: 'urn:ietf:params:xml:ns:domain-1.0',
  host: 'urn:ietf:params:xml:ns:host-1.0',
  contact: 'urn:ietf:params:xml:ns:contact-1.0',
  rgp: 'urn:ietf:params:xml:ns:rgp-1.0',
  secDNS: 'urn:ietf:params:xml:ns:secDNS-1.1',
  fee: 'urn:ietf:params:xml:ns:epp:fee-1.0',
  changePoll: 'urn:ietf:params:xml:ns:changePoll-1.0',
  secureAuthInfo: 'urn:ietf:params:xml:ns:epp:secure-authinfo-transfer-1.0',
};

export type Prefix = keyof typeof NAMESPACES;

/** The prefix selects a namespace. A server's own prefixes are irrelevant when reading. */
export type ElementName = `${Prefix}:${string}`;

/** A child element, text or attributes. Absent values are skipped. */
export type Content = Element | string | number | Record<string, string> | false | null | undefined;

const ownerDocument = new DOMImplementation().createDocument(null, '');

function resolveName(name: ElementName): [namespace: string, localName: string] {
  const [prefix, localName] = name.split(':') as [Prefix, string];
  return [NAMESPACES[prefix], localName];
}

function isElement(content: object): content is Element {
  return 'nodeType' in content;
}

export function createElement(name: ElementName, ...contents: Content[]): Element {
  const element = ownerDocument.createElementNS(resolveName(name)[0], name.replace(/^epp:/, ''));
  for (const content of contents) {
    if (content == null || content === false) continue;
    if (typeof content !== 'object')
      element.appendChild(ownerDocument.createTextNode(`${content}`));
    else if (isElement(content)) element.appendChild(content);
    else for (const [key, value] of Object.entries(content)) element.setAttribute(key, value);
  }
  return element;
}

/** Returns undefined when there is no content, because EPP's schemas forbid most empty elements. */
export function createOptionalElement(
  name: ElementName,
  ...contents: Content[]
): Element | undefined {
  return contents.some(Boolean) ? createElement(name, ...contents) : undefined;
}

export function serializeFrame(body: Element): string {
  const xml = new XMLSerializer().serializeToString(createElement('epp:epp', body));
  return `<?xml version="1.0" encoding="UTF-8" standalone="no"?>${xml}`;
}

export function parseFrame(xml: string): Element {
  const parser = new DOMParser({ onError: onErrorStopParsing, locator: false });
  const root = parser.parseFromString(xml, 'text/xml').documentElement;
  if (root?.namespaceURI !== NAMESPACES.epp) throw new Error('The frame has no EPP root element');
  return root;
}

/** Searches all descendants of `parent`. */
export function findElements(parent: Element | undefined, name: ElementName): Element[] {
  return parent ? [...parent.getElementsByTagNameNS(...resolveName(name))] : [];
}

export function findElement(parent: Element | undefined, name: ElementName): Element | undefined {
  return findElements(parent, name)[0];
}

export function getElementText(element: Element): string {
  return element.textContent?.trim() ?? '';
}

export function findText(parent: Element | undefined, name: ElementName): string | undefined {
  const element = findElement(parent, name);
  return element && getElementText(element);
}

export function requireText(parent: Element, name: ElementName): string {
  const text = findText(parent, name);
  if (!text) throw new Error(`The frame has no ${name} element`);
  return text;
}

/** Returns null when the element is absent or is not a date. */
export function findDate(parent: Element, name: ElementName): Date | null {
  const text = findText(parent, name) ?? '';
  // `Date` alone also accepts text such as "0".
  return /^\d{4}-\d\d-\d\d/.test(text) && !Number.isNaN(Date.parse(text)) ? new Date(text) : null;
}

export function requireDate(parent: Element, name: ElementName): Date {
  const date = findDate(parent, name);
  if (!date) throw new Error(`The frame has no date in ${name}`);
  return date;
}

export function requireInteger(parent: Element, name: ElementName): number {
  const text = requireText(parent, name);
  if (!/^\+?\d{1,9}$/.test(text)) throw new Error(`The frame has no integer in ${name}`);
  return Number(text);
}

/** Reads an xsd:boolean attribute. Returns undefined when it is absent. */
export function readBoolean(element: Element, attributeName: string): boolean | undefined {
  const value = element.getAttribute(attributeName);
  return value ? value === '1' || value === 'true' : undefined;
}
