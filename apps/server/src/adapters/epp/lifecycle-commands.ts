import { addUtcYears } from '@domain-manager/core/lifecycle/add-utc-years';
import { formatIsoDate } from '@domain-manager/core/lifecycle/format-iso-date';
import type { Element } from '@xmldom/xmldom';
import {
  isRefusal,
  ProviderError,
  rejectUnsupportedCommand,
  type Provider,
} from '../registry/provider';
import type { EppClient } from './client';
import {
  createAuthInfoElement,
  createDomainCommand,
  createPeriodElement,
  generateAuthCode,
} from './commands';
import { fetchDomain } from './fetch-domain';
import type { LinkedObjects } from './linked-objects';
import { acknowledgeFee } from './price-commands';
import type { EppDomain } from './read-domain';
import { RESULT_CODES } from './response';
import {
  CONTACT_TYPES,
  createContactElements,
  createNameserversElement,
  type UpdateCommands,
} from './update-commands';
import { createElement, createOptionalElement, findDate } from './xml';

/** The two statements that RFC 3915, section 4.2.5, requires in a restore report. */
const RESTORE_STATEMENTS = [
  'This registrar did not restore the name in order to use or sell it, for itself or a third party.',
  'This report is true to the best of our knowledge. We acknowledge that intentionally false information is a material breach of the registry-registrar agreement.',
];

function createRestoreReport({ info, contacts, updatedAt }: EppDomain): Element {
  const registrationData = JSON.stringify({
    name: info.name,
    nameservers: info.nameservers,
    contacts,
  });
  return createElement(
    'rgp:report',
    createElement('rgp:preData', registrationData),
    createElement('rgp:postData', registrationData),
    createElement('rgp:delTime', (updatedAt ?? info.expiresAt).toISOString()),
    createElement('rgp:resTime', new Date().toISOString()),
    createElement('rgp:resReason', 'The registrant requested the restore.'),
    ...RESTORE_STATEMENTS.map((statement) => createElement('rgp:statement', statement)),
  );
}

function createRestoreExtension(report?: Element): Element {
  return createElement(
    'rgp:update',
    createElement('rgp:restore', { op: report ? 'report' : 'request' }, report),
  );
}

function createEmptyUpdate(name: string): Element {
  return createDomainCommand('update', name, createElement('domain:chg'));
}

export function createLifecycleCommands(
  client: EppClient,
  objects: LinkedObjects,
  { setLock }: UpdateCommands,
): Pick<Provider, 'register' | 'renewDomain' | 'restoreDomain' | 'deleteDomain'> {
  const renewDomain: Provider['renewDomain'] = async (name, years, options) => {
    const expiryDate = formatIsoDate(options.currentExpiresAt);
    const fee = await acknowledgeFee(client, name, 'renew', { ...options, years });
    const command = createDomainCommand(
      'renew',
      name,
      createElement('domain:curExpDate', expiryDate),
      createPeriodElement('domain', years),
    );
    try {
      const { root, registryId } = await client.send(command, options, fee);
      const expiresAt =
        findDate(root, 'domain:exDate') ?? addUtcYears(options.currentExpiresAt, years);
      return { registryId, expiresAt };
    } catch (error) {
      if (!isRefusal(error)) throw error;
      // No result code is specific to a wrong curExpDate.
      const { info } = await fetchDomain(client, name, options);
      throw formatIsoDate(info.expiresAt) === expiryDate
        ? error
        : new ProviderError('expiry_mismatch');
    }
  };

  return {
    async register(name, years, options) {
      const fee = await acknowledgeFee(client, name, 'create', { ...options, years });
      const [id, hasSecureAuthInfo] = await Promise.all([
        objects.ensureContact(name, options, options),
        client.supportsService('secureAuthInfo', options),
        objects.ensureHosts(options.nameservers, options),
      ]);
      const command = createDomainCommand(
        'create',
        name,
        createPeriodElement('domain', years),
        createNameserversElement(options.nameservers),
        createOptionalElement('domain:registrant', id),
        ...createContactElements(id ? CONTACT_TYPES.map((type) => ({ type, id })) : []),
        // RFC 9154: a name has no auth code until a transfer needs one.
        createAuthInfoElement('domain', hasSecureAuthInfo ? '' : generateAuthCode()),
      );
      const { root, resultCode, registryId } = await client.send(command, options, fee);
      const registeredAt = findDate(root, 'domain:crDate') ?? new Date();
      const locked =
        options.locked !== false &&
        (await setLock(name, true, options).then(
          () => true,
          () => false,
        ));
      return {
        registryId,
        domain: {
          name,
          phase: resultCode === RESULT_CODES.actionPending ? 'pending_create' : 'active',
          registeredAt,
          expiresAt: findDate(root, 'domain:exDate') ?? addUtcYears(registeredAt, years),
          transferredAt: null,
          nameservers: [...options.nameservers],
          locked,
          transferPending: false,
        },
      };
    },
    renewDomain,
    // Each step starts from the registry's state, so a repeated call resumes an interrupted one.
    async restoreDomain(name, options) {
      if (!(await client.supportsService('rgp', options))) return rejectUnsupportedCommand();
      const initialDomain = await fetchDomain(client, name, options);
      let domain = initialDomain;
      if (domain.statuses.has('redemptionPeriod')) {
        const fee = await acknowledgeFee(client, name, 'restore', options);
        await client.send(createEmptyUpdate(name), options, createRestoreExtension(), fee);
        domain = await fetchDomain(client, name, options);
      }
      if (domain.statuses.has('pendingRestore')) {
        const report = createRestoreReport(initialDomain);
        await client.send(createEmptyUpdate(name), options, createRestoreExtension(report));
        domain = await fetchDomain(client, name, options);
      }
      // A registry may review the report before it restores the name.
      if (domain.statuses.has('pendingRestore')) throw new ProviderError('timeout');
      const { expiresAt } = domain.info;
      if (expiresAt <= new Date())
        return renewDomain(name, 1, { ...options, currentExpiresAt: expiresAt });
      if (domain === initialDomain) throw new ProviderError('status_prohibited');
      return { registryId: domain.registryId, expiresAt };
    },
    deleteDomain: (name, options) => client.execute(createDomainCommand('delete', name), options),
  };
}
