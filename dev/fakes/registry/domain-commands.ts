import { randomBytes } from 'node:crypto';
import { MAX_TERM_YEARS } from '@domain-manager/core/pricing/get-year-range';
import type {
  CheckOptions,
  DomainCheck,
  Registry,
  RegistryCall,
} from '@domain-manager/server/interfaces/registry';
import {
  createDomainCheck,
  createRegistryFailure,
} from '@domain-manager/server/interfaces/registry-results';
import { utc } from '@date-fns/utc';
import { isSameDay } from 'date-fns/isSameDay';
import { getNameFixture } from '../../fixtures/registry-names';
import type { CommandRunner, RecordedCall } from './command-runner';
import { toDomainInfo, type StoredDomain } from './name-record';
import { addYearsToTime, startRedemption } from './record-lifecycle';

type DomainCommands = Pick<
  Registry,
  | 'check'
  | 'checkDomains'
  | 'getDomainInfo'
  | 'register'
  | 'renewDomain'
  | 'restoreDomain'
  | 'deleteDomain'
  | 'updateNameservers'
  | 'setLock'
  | 'updateContacts'
  | 'setDsRecords'
  | 'upsertDns'
  | 'getDsRecords'
  | 'getAuthCode'
  | 'regenerateAuthCode'
>;

function generateAuthCode(): string {
  return randomBytes(15).toString('base64');
}

export function createDomainCommands(runner: CommandRunner): DomainCommands {
  const { runNameCommand, runDomainCommand, settings } = runner;

  async function check(name: string, options?: CheckOptions): Promise<DomainCheck> {
    const result = await runNameCommand({ method: 'checkDomains', name, options }, (record) => ({
      isRegistered: record.domain !== undefined,
    }));
    if (!result.ok) return createDomainCheck(name, null);
    return {
      ...createDomainCheck(name, true),
      ...getNameFixture(name).check,
      ...(result.isRegistered && { available: false }),
    };
  }

  function setFields(call: RecordedCall, fields: Partial<StoredDomain>): RegistryCall {
    return runDomainCommand(call, (domain, { transfer }) => {
      if (domain.phase === 'redemption' || transfer?.status === 'pending') {
        return 'status_prohibited';
      }
      Object.assign(domain, fields);
      return {};
    });
  }

  return {
    check,
    checkDomains: (names, options) => Promise.all(names.map((name) => check(name, options))),
    getDomainInfo: (name, options) =>
      runDomainCommand({ method: 'getDomainInfo', name, options }, (domain, record) => ({
        domain: toDomainInfo(name, domain, record),
      })),
    register: (name, years, options) =>
      runNameCommand({ method: 'register', name, options }, (record, now) => {
        const { nameservers, registrant, privacy, maxTotalMinor = Infinity } = options;
        const { available, price } = getNameFixture(name).check ?? {};
        if (record.domain || available === false) return 'name_unavailable';
        if (price && price * years > maxTotalMinor) return 'price_exceeded';
        delete record.transfer;
        record.domain = {
          sponsored: true,
          phase: 'active',
          registeredAt: now,
          expiresAt: addYearsToTime(now, years),
          nameservers,
          locked: settings.capabilities.supportsLock && options.locked !== false,
          contacts: { registrant, privacy },
        };
        return { domain: toDomainInfo(name, record.domain, record) };
      }),
    renewDomain: (name, years, options) =>
      runDomainCommand({ method: 'renewDomain', name, options }, (domain, { transfer }, now) => {
        const expiresAt = addYearsToTime(domain.expiresAt, years);
        if (domain.phase === 'redemption' || transfer?.status === 'pending') {
          return 'status_prohibited';
        }
        if (!isSameDay(domain.expiresAt, options.currentExpiresAt, { in: utc })) {
          return 'expiry_mismatch';
        }
        if (expiresAt > addYearsToTime(now, MAX_TERM_YEARS)) return 'rejected';
        const costMinor = (getNameFixture(name).check?.renewPrice ?? 0) * years;
        if (costMinor > (options.maxTotalMinor ?? Infinity)) return 'price_exceeded';
        Object.assign(domain, { expiresAt, phase: 'active' });
        return { expiresAt: new Date(expiresAt) };
      }),
    restoreDomain: (name, options) =>
      runDomainCommand({ method: 'restoreDomain', name, options }, (domain, _record, now) => {
        if (domain.phase !== 'redemption') return 'status_prohibited';
        domain.phase = 'active';
        if (domain.expiresAt <= now) domain.expiresAt = addYearsToTime(domain.expiresAt, 1);
        return { expiresAt: new Date(domain.expiresAt) };
      }),
    deleteDomain: (name, options) =>
      runDomainCommand({ method: 'deleteDomain', name, options }, (domain, _record, now) => {
        if (domain.phase !== 'redemption') startRedemption(domain, now, settings.capabilities);
        return {};
      }),
    updateNameservers: (name, nameservers, options) =>
      setFields({ method: 'updateNameservers', name, options }, { nameservers }),
    setLock: (name, locked, options) => setFields({ method: 'setLock', name, options }, { locked }),
    updateContacts: (name, contacts, options) =>
      setFields({ method: 'updateContacts', name, options }, { contacts }),
    setDsRecords: (name, dsRecords, options) =>
      setFields({ method: 'setDsRecords', name, options }, { dsRecords }),
    upsertDns: async (name, dnsRecords, options) =>
      settings.capabilities.hostedDns
        ? setFields({ method: 'upsertDns', name, options }, { dnsRecords })
        : createRegistryFailure('unsupported'),
    getDsRecords: (name, options) =>
      runDomainCommand({ method: 'getDsRecords', name, options }, ({ dsRecords = [] }) => ({
        records: [...dsRecords],
      })),
    getAuthCode: (name, options) =>
      runDomainCommand({ method: 'getAuthCode', name, options }, (domain) => ({
        authCode: (domain.authCode ??= generateAuthCode()),
      })),
    regenerateAuthCode: (name, options) =>
      runDomainCommand({ method: 'regenerateAuthCode', name, options }, (domain) => ({
        authCode: (domain.authCode = generateAuthCode()),
      })),
  };
}
