import { utc } from '@date-fns/utc';
import type { Contact } from '@domain-manager/core/contacts/contact';
import { isSameDay } from 'date-fns/isSameDay';
import { BACKGROUND_CALL, type CallOptions } from '../../interfaces/registry';
import { supportsPrivacy } from '../registry/configured-capabilities';
import { isRefusal, ProviderError, type Provider } from '../registry/provider';
import type { NamecomClient } from './client';
import { confirmPurchasePrice } from './price-commands';
import { authCodeSchema, domainListSchema, domainOrderSchema, domainSchema } from './schemas';

type DomainCommands = Pick<
  Provider,
  | 'getDomainInfo'
  | 'listDomains'
  | 'register'
  | 'renewDomain'
  | 'updateNameservers'
  | 'setLock'
  | 'updateContacts'
  | 'getAuthCode'
>;

function createContacts({ address, ...person }: Contact): Record<string, object> {
  const contact = {
    firstName: person.firstName,
    lastName: person.lastName,
    companyName: person.organization ?? undefined,
    address1: address.line1,
    address2: address.line2 ?? undefined,
    city: address.city,
    // Name.com requires both, also in countries that have neither.
    state: address.region ?? address.city,
    zip: address.postalCode ?? '00000',
    country: address.countryCode,
    email: person.email,
    phone: person.phone.replace('.', ''),
  };
  return { registrant: contact, admin: contact, tech: contact, billing: contact };
}

export function createDomainCommands(
  client: NamecomClient,
  { checkDomains }: Pick<Provider, 'checkDomains'>,
): DomainCommands {
  const { sendRequest, settings } = client;

  const getDomainInfo: Provider['getDomainInfo'] = async (name, options) => ({
    registryId: name,
    domain: domainSchema.parse(await sendRequest({ path: `/domains/${name}` }, options)),
  });

  /** Name.com's own auto-renew stays off: it would bill the operator for names nobody paid for. */
  async function patchDomain(
    name: string,
    fields: object,
    options?: CallOptions,
  ): Promise<{ registryId: string }> {
    const body = { ...fields, autorenewEnabled: false };
    await sendRequest({ method: 'PATCH', path: `/domains/${name}`, body }, options);
    return { registryId: name };
  }

  return {
    getDomainInfo,
    async listDomains() {
      const pages = await client.fetchPages(
        { path: '/domains', query: { includeRenewalPrice: false } },
        BACKGROUND_CALL,
      );
      const domains = pages.flatMap((page) => domainListSchema.parse(page).domains);
      return { registryId: settings.username, domains };
    },
    async register(name, years, options) {
      const body = {
        domain: {
          domainName: name,
          nameservers: options.nameservers,
          contacts: createContacts(options.registrant),
          privacyEnabled: options.privacy && supportsPrivacy(settings, name),
          locked: options.locked ?? true,
          autorenewEnabled: false,
        },
        years,
        purchaseType: 'registration',
        purchasePrice: await confirmPurchasePrice(client, name, 'purchasePrice', {
          ...options,
          years,
        }),
      };
      const reply = await sendRequest({ method: 'POST', path: '/domains', body }, options).catch(
        async (error: unknown) => {
          // No status is specific to a taken name.
          const [check] = isRefusal(error) ? await checkDomains([name], options) : [];
          throw check?.available === false ? new ProviderError('name_unavailable') : error;
        },
      );
      const { order, domain } = domainOrderSchema.parse(reply);
      return { registryId: String(order), domain };
    },
    async renewDomain(name, years, options) {
      const purchasePrice = await confirmPurchasePrice(client, name, 'renewalPrice', {
        ...options,
        years,
      });
      // The request takes no idempotency key and no current expiry, so that is checked here.
      const { expiresAt } = (await getDomainInfo(name, options)).domain;
      if (!isSameDay(expiresAt, options.currentExpiresAt, { in: utc })) {
        throw new ProviderError('expiry_mismatch');
      }
      const { order, domain } = domainOrderSchema.parse(
        await sendRequest(
          { method: 'POST', path: `/domains/${name}:renew`, body: { years, purchasePrice } },
          options,
        ),
      );
      return { registryId: String(order), expiresAt: domain.expiresAt };
    },
    async updateNameservers(name, nameservers, options) {
      await sendRequest(
        { method: 'POST', path: `/domains/${name}:setNameservers`, body: { nameservers } },
        options,
      );
      return { registryId: name };
    },
    setLock: (name, locked, options) => patchDomain(name, { locked }, options),
    async updateContacts(name, { registrant, privacy }, options) {
      // Privacy comes first, so that the new details are never published.
      await patchDomain(
        name,
        { privacyEnabled: privacy && supportsPrivacy(settings, name) },
        options,
      );
      const body = { contacts: createContacts(registrant) };
      await sendRequest({ method: 'POST', path: `/domains/${name}:setContacts`, body }, options);
      return { registryId: name };
    },
    getAuthCode: async (name, options) => ({
      registryId: name,
      ...authCodeSchema.parse(await sendRequest({ path: `/domains/${name}:getAuthCode` }, options)),
    }),
  };
}
