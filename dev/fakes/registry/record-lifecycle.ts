import { randomUUID } from 'node:crypto';
import { utc } from '@date-fns/utc';
import type { RegistryCapabilities } from '@domain-manager/server/interfaces/registry';
import { addYears } from 'date-fns/addYears';
import { millisecondsInDay } from 'date-fns/constants';
import type { NameRecord, StoredDomain, StoredTransfer } from './name-record';

const DEFAULT_PERIOD_DAYS = 30;
const TRANSFER_DEADLINE_DAYS = 5;

export function addYearsToTime(time: number, years: number): number {
  return addYears(time, years, { in: utc }).getTime();
}

export function addDaysToTime(time: number, days: number): number {
  return time + days * millisecondsInDay;
}

export function createPendingTransfer(direction: 'in' | 'out', now: number): StoredTransfer {
  const actionAt = addDaysToTime(now, TRANSFER_DEADLINE_DAYS);
  return { direction, status: 'pending', actionAt, defaultOutcome: 'completed' };
}

export function queueTransferMessage(record: NameRecord, transfer: StoredTransfer): void {
  (record.messages ??= []).push({ id: randomUUID(), transfer: { ...transfer } });
}

/** Ends the pending transfer. Completion changes the sponsor and adds one year. */
export function endTransfer(
  record: NameRecord,
  status: StoredTransfer['status'],
  at: number,
): void {
  const { domain, transfer } = record;
  if (!domain || !transfer) return;
  Object.assign(transfer, { status, actionAt: at });
  queueTransferMessage(record, transfer);
  if (status !== 'completed') return;
  domain.sponsored = transfer.direction === 'in';
  domain.transferredAt = at;
  domain.expiresAt = addYearsToTime(domain.expiresAt, 1);
  delete domain.authCode;
}

export function startRedemption(
  domain: StoredDomain,
  at: number,
  { redemptionPeriodDays }: RegistryCapabilities,
): void {
  if (domain.phase === 'auto_renew_grace') domain.expiresAt = addYearsToTime(domain.expiresAt, -1);
  domain.phase = 'redemption';
  domain.phaseEndsAt = addDaysToTime(at, redemptionPeriodDays ?? DEFAULT_PERIOD_DAYS);
}

/** Applies the deadlines that have passed since the record was last written. */
export function applyDeadlines(
  record: NameRecord,
  now: number,
  capabilities: RegistryCapabilities,
): void {
  const { domain, transfer } = record;
  if (!domain) return;
  if (transfer?.status === 'pending' && transfer.actionAt <= now) {
    endTransfer(record, transfer.defaultOutcome, transfer.actionAt);
  }

  const { autoRenewRefundDays, gracePeriodDays } = capabilities;
  const graceEndsAt = addDaysToTime(domain.expiresAt, gracePeriodDays ?? DEFAULT_PERIOD_DAYS);
  if (autoRenewRefundDays !== null) {
    while (domain.phase !== 'redemption' && domain.expiresAt <= now) {
      domain.phase = 'auto_renew_grace';
      domain.phaseEndsAt = addDaysToTime(domain.expiresAt, autoRenewRefundDays);
      domain.expiresAt = addYearsToTime(domain.expiresAt, 1);
    }
  } else if (domain.phase === 'active' && graceEndsAt <= now) {
    startRedemption(domain, graceEndsAt, capabilities);
  }

  if (domain.phaseEndsAt === undefined || domain.phaseEndsAt > now) return;
  if (domain.phase === 'redemption') delete record.domain;
  else if (domain.phase === 'auto_renew_grace') domain.phase = 'active';
}
