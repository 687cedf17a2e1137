import { createHmac } from 'node:crypto';
import type { Element } from '@xmldom/xmldom';
import { LRUCache } from 'lru-cache';
import type { CallOptions, DomainContacts } from '../../interfaces/registry';
import { supportsPrivacy } from '../registry/configured-capabilities';
import { isRefusal, ProviderError } from '../registry/provider';
import type { EppClient } from './client';
import { createAuthInfoElement, generateAuthCode } from './commands';
import { hasResultCode, RESULT_CODES } from './response';
import { createElement, createOptionalElement, findElement, readBoolean } from './xml';

/** Registries delete objects that no domain uses, so knowledge of their existence expires. */
const EXISTENCE_TTL_MS = 60 * 60 * 1000;
const MAX_CONTACT_ID_LENGTH = 16;

/** The host and contact objects that must exist before a domain can refer to them. */
export interface LinkedObjects {
  ensureHosts(hostnames: readonly string[], options?: CallOptions): Promise<unknown>;
  /** Returns the contact's identifier, or undefined for a registry that stores no contacts. */
  ensureContact(
    name: string,
    contacts: DomainContacts,
    options?: CallOptions,
  ): Promise<string | undefined>;
}

function createContactFields({ registrant }: DomainContacts): Element[] {
  const { address } = registrant;
  const postalInfo = createElement(
    'contact:postalInfo',
    createElement('contact:name', `${registrant.firstName} ${registrant.lastName}`),
    createOptionalElement('contact:org', registrant.organization),
    createElement(
      'contact:addr',
      createElement('contact:street', address.line1),
      createOptionalElement('contact:street', address.line2),
      createElement('contact:city', address.city),
      createOptionalElement('contact:sp', address.region),
      createOptionalElement('contact:pc', address.postalCode),
      createElement('contact:cc', address.countryCode),
    ),
  );
  // RFC 5733 restricts the "int" form to ASCII.
  postalInfo.setAttribute('type', /\P{ASCII}/u.test(postalInfo.textContent ?? '') ? 'loc' : 'int');
  return [
    postalInfo,
    createElement('contact:voice', registrant.phone),
    createElement('contact:email', registrant.email),
  ];
}

function createContactCommand(id: string, fields: Element[], privacy: boolean): Element {
  const type = fields[0]?.getAttribute('type') ?? 'int';
  const disclosure = createElement(
    'contact:disclose',
    { flag: '0' },
    ...['name', 'org', 'addr'].map((field) => createElement(`contact:${field}`, { type })),
    ...['voice', 'email'].map((field) => createElement(`contact:${field}`)),
  );
  return createElement(
    'epp:create',
    createElement(
      'contact:create',
      createElement('contact:id', id),
      ...fields,
      createAuthInfoElement('contact', generateAuthCode()),
      privacy && disclosure,
    ),
  );
}

function createHostCommand(verb: 'check' | 'create', hostname: string): Element {
  return createElement(
    `epp:${verb}`,
    createElement(`host:${verb}`, createElement('host:name', hostname)),
  );
}

export function createLinkedObjects(client: EppClient): LinkedObjects {
  const creations = new LRUCache<string, Promise<void>>({ max: 10_000, ttl: EXISTENCE_TTL_MS });

  /** Concurrent callers share one creation. A failed one is not cached. */
  function createOnce(key: string, create: () => Promise<void>): Promise<void> {
    let creation = creations.get(key);
    if (!creation) {
      creation = create();
      creations.set(key, creation);
      creation.catch(() => creations.delete(key));
    }
    return creation;
  }

  async function createObject(command: Element, options?: CallOptions): Promise<void> {
    await client.send(command, options).catch((error: unknown) => {
      if (!hasResultCode(error, RESULT_CODES.objectExists)) throw error;
    });
  }

  async function createHost(hostname: string, options?: CallOptions): Promise<void> {
    const { root } = await client.send(createHostCommand('check', hostname), options);
    const result = findElement(root, 'host:name');
    if (!result || !readBoolean(result, 'avail')) return;
    await createObject(createHostCommand('create', hostname), options).catch((error: unknown) => {
      const userMessage = `The registry doesn't know the nameserver ${hostname}. Check its spelling.`;
      throw isRefusal(error) ? new ProviderError('rejected', { userMessage }) : error;
    });
  }

  return {
    ensureHosts: (hostnames, options) =>
      Promise.all(
        hostnames.map((hostname) => createOnce(hostname, () => createHost(hostname, options))),
      ),
    async ensureContact(name, contacts, options) {
      if (!client.settings.usesContacts) return undefined;
      const fields = createContactFields(contacts);
      const privacy = contacts.privacy && supportsPrivacy(client.settings, name);
      // Equal details share one object. The key keeps other registrars from taking the identifier.
      const id = createHmac('sha256', client.settings.keyFile)
        .update(`${fields.join('')}${privacy}`)
        .digest('hex')
        .slice(0, MAX_CONTACT_ID_LENGTH);
      await createOnce(id, () => createObject(createContactCommand(id, fields, privacy), options));
      return id;
    },
  };
}
