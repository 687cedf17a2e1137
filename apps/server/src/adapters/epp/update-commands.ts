import { difference } from 'es-toolkit';
import type { CallOptions, DsRecord } from '../../interfaces/registry';
import { isRefusal, rejectUnsupportedCommand, type Provider } from '../registry/provider';
import type { EppClient } from './client';
import { createAuthInfoElement, createDomainCommand, generateAuthCode } from './commands';
import { fetchDomain } from './fetch-domain';
import type { LinkedObjects } from './linked-objects';
import { LOCK_STATUS, type EppDomain } from './read-domain';
import { createElement, createOptionalElement, type Content } from './xml';

export const CONTACT_TYPES = ['admin', 'tech', 'billing'];

export type UpdateCommands = Pick<
  Provider,
  | 'updateNameservers'
  | 'setLock'
  | 'updateContacts'
  | 'setDsRecords'
  | 'getAuthCode'
  | 'regenerateAuthCode'
>;

export function createNameserversElement(hostnames: readonly string[]): Content {
  const hosts = hostnames.map((hostname) => createElement('domain:hostObj', hostname));
  return createOptionalElement('domain:ns', ...hosts);
}

export function createContactElements(contacts: EppDomain['contacts']): Content[] {
  return contacts.map(({ type, id }) => createElement('domain:contact', { type }, id));
}

function createDsElement({ keyTag, algorithm, digestType, digest }: DsRecord): Content {
  return createElement(
    'secDNS:dsData',
    createElement('secDNS:keyTag', keyTag),
    createElement('secDNS:alg', algorithm),
    createElement('secDNS:digestType', digestType),
    createElement('secDNS:digest', digest),
  );
}

export function createUpdateCommands(client: EppClient, objects: LinkedObjects): UpdateCommands {
  /** Resolves to undefined, without a command, when the lists have the same hosts. */
  async function sendNameserverDifference(
    name: string,
    currentNameservers: readonly string[],
    nameservers: readonly string[],
    options?: CallOptions,
  ): Promise<{ registryId: string } | undefined> {
    const addedHosts = difference(nameservers, currentNameservers);
    const removedHosts = difference(currentNameservers, nameservers);
    if (addedHosts.length + removedHosts.length === 0) return undefined;
    await objects.ensureHosts(addedHosts, options);
    const command = createDomainCommand(
      'update',
      name,
      createOptionalElement('domain:add', createNameserversElement(addedHosts)),
      createOptionalElement('domain:rem', createNameserversElement(removedHosts)),
    );
    return client.execute(command, options);
  }

  const regenerateAuthCode: Provider['regenerateAuthCode'] = async (name, options) => {
    const authCode = generateAuthCode();
    const change = createElement('domain:chg', createAuthInfoElement('domain', authCode));
    return {
      ...(await client.execute(createDomainCommand('update', name, change), options)),
      authCode,
    };
  };

  return {
    async updateNameservers(name, nameservers, options) {
      try {
        const storedNameservers = options?.currentNameservers ?? nameservers;
        const result = await sendNameserverDifference(
          name,
          storedNameservers,
          nameservers,
          options,
        );
        if (result) return result;
      } catch (error) {
        // A refusal can mean that `currentNameservers` is stale.
        if (!isRefusal(error)) throw error;
      }
      const { info, registryId } = await fetchDomain(client, name, options);
      return (
        (await sendNameserverDifference(name, info.nameservers, nameservers, options)) ?? {
          registryId,
        }
      );
    },
    async setLock(name, locked, options) {
      const status = createElement('domain:status', { s: LOCK_STATUS });
      const change = createElement(locked ? 'domain:add' : 'domain:rem', status);
      try {
        return await client.execute(createDomainCommand('update', name, change), options);
      } catch (error) {
        if (!isRefusal(error)) throw error;
        // Many registries refuse to add a status twice or to remove an absent one.
        const { info, registryId } = await fetchDomain(client, name, options);
        if (info.locked !== locked) throw error;
        return { registryId };
      }
    },
    async updateContacts(name, domainContacts, options) {
      const { contacts, registryId } = await fetchDomain(client, name, options);
      const id = await objects.ensureContact(name, domainContacts, options);
      if (!id) return { registryId };
      const addedContacts = CONTACT_TYPES.filter(
        (type) => !contacts.some((contact) => contact.type === type && contact.id === id),
      ).map((type) => ({ type, id }));
      const removedContacts = contacts.filter((contact) => contact.id !== id);
      const command = createDomainCommand(
        'update',
        name,
        createOptionalElement('domain:add', ...createContactElements(addedContacts)),
        createOptionalElement('domain:rem', ...createContactElements(removedContacts)),
        createElement('domain:chg', createElement('domain:registrant', id)),
      );
      return client.execute(command, options);
    },
    async setDsRecords(name, records, options) {
      if (!(await client.supportsService('secDNS', options))) return rejectUnsupportedCommand();
      const extension = createElement(
        'secDNS:update',
        createElement('secDNS:rem', createElement('secDNS:all', 'true')),
        createOptionalElement('secDNS:add', ...records.map(createDsElement)),
      );
      return client.execute(createDomainCommand('update', name), options, extension);
    },
    async getAuthCode(name, options) {
      const { authCode, registryId } = await fetchDomain(client, name, options);
      return authCode ? { authCode, registryId } : regenerateAuthCode(name, options);
    },
    regenerateAuthCode,
  };
}
