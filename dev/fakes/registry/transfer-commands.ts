import type {
  Registry,
  RegistryErrorCode,
  RegistryResult,
} from '@domain-manager/server/interfaces/registry';
import { createRegistryFailure } from '@domain-manager/server/interfaces/registry-results';
import { getAuthCodeOutcome, getNameFixture } from '../../fixtures/registry-names';
import type { CommandRunner } from './command-runner';
import {
  toTransferInfo,
  type NameRecord,
  type StoredDomain,
  type StoredTransfer,
} from './name-record';
import {
  addDaysToTime,
  addYearsToTime,
  createPendingTransfer,
  endTransfer,
  queueTransferMessage,
} from './record-lifecycle';

const TRANSFER_HOLD_DAYS = 60;

type TransferCommands = Pick<
  Registry,
  'transfer' | 'getTransfer' | 'cancelTransfer' | 'approveTransfer' | 'rejectTransfer'
>;

/** What the other registrar of a transfer can do. */
export type OtherRegistrarActions = Record<
  | 'completeTransferIn'
  | 'rejectTransferIn'
  | 'startTransferOut'
  | 'completeTransferOut'
  | 'cancelTransferOut',
  (name: string) => Promise<RegistryResult>
>;

type Transition = (record: NameRecord, now: number) => object | RegistryErrorCode;

function createForeignDomain(now: number): StoredDomain {
  const expiresAt = addDaysToTime(now, 200);
  return {
    sponsored: false,
    phase: 'active',
    registeredAt: addYearsToTime(expiresAt, -3),
    expiresAt,
    nameservers: ['ns1.previous-registrar.example', 'ns2.previous-registrar.example'],
    locked: false,
  };
}

function findTransferRefusal(
  domain: StoredDomain,
  { transfer }: NameRecord,
  now: number,
): RegistryErrorCode | undefined {
  if (transfer?.status === 'pending') return 'transfer_pending';
  if (domain.locked || domain.phase === 'redemption') return 'status_prohibited';
  const holdEndsAt = addDaysToTime(domain.transferredAt ?? domain.registeredAt, TRANSFER_HOLD_DAYS);
  return now < holdEndsAt ? 'transfer_ineligible' : undefined;
}

function createEndTransition(
  direction: 'in' | 'out',
  status: StoredTransfer['status'],
): Transition {
  return (record, now) => {
    if (record.transfer?.status !== 'pending' || record.transfer.direction !== direction) {
      return 'no_transfer';
    }
    endTransfer(record, status, now);
    return {};
  };
}

const requestTransferOut: Transition = (record, now) => {
  if (!record.domain?.sponsored) return 'not_found';
  const refusal = findTransferRefusal(record.domain, record, now);
  if (refusal) return refusal;
  record.transfer = createPendingTransfer('out', now);
  queueTransferMessage(record, record.transfer);
  return {};
};

export function createTransferCommands({ runNameCommand }: CommandRunner): TransferCommands {
  return {
    transfer: (name, authCode, options) =>
      runNameCommand({ method: 'transfer', name, authCode, options }, (record, now) => {
        const fixture = getNameFixture(name);
        const outcome = getAuthCodeOutcome(authCode);
        const domain = record.domain ?? createForeignDomain(now);
        if (domain.sponsored) return 'rejected';
        if (outcome === 'invalid') return 'invalid_auth_code';
        const refusal = fixture.transferRefusal ?? findTransferRefusal(domain, record, now);
        if (refusal) return refusal;
        if ((fixture.check?.transferPrice ?? 0) > (options?.maxTotalMinor ?? Infinity)) {
          return 'price_exceeded';
        }
        record.domain = domain;
        record.transfer = {
          ...createPendingTransfer('in', now),
          ...(fixture.rejectsTransfer && { defaultOutcome: 'rejected' }),
          ...(outcome && { defaultOutcome: outcome, actionAt: now }),
        };
        return { transfer: toTransferInfo(record.transfer) };
      }),
    getTransfer: (name, options) =>
      runNameCommand({ method: 'getTransfer', name, options }, ({ transfer }) =>
        transfer ? { transfer: toTransferInfo(transfer) } : 'no_transfer',
      ),
    cancelTransfer: (name, options) =>
      runNameCommand(
        { method: 'cancelTransfer', name, options },
        createEndTransition('in', 'cancelled'),
      ),
    approveTransfer: (name, options) =>
      runNameCommand(
        { method: 'approveTransfer', name, options },
        createEndTransition('out', 'completed'),
      ),
    rejectTransfer: (name, options) =>
      runNameCommand(
        { method: 'rejectTransfer', name, options },
        createEndTransition('out', 'rejected'),
      ),
  };
}

export function createOtherRegistrarActions({ editRecord }: CommandRunner): OtherRegistrarActions {
  function createAction(transition: Transition): (name: string) => Promise<RegistryResult> {
    return async (name) => {
      const outcome = await editRecord(name, transition);
      return typeof outcome === 'string'
        ? createRegistryFailure(outcome)
        : { ok: true, registryId: name };
    };
  }
  return {
    completeTransferIn: createAction(createEndTransition('in', 'completed')),
    rejectTransferIn: createAction(createEndTransition('in', 'rejected')),
    startTransferOut: createAction(requestTransferOut),
    completeTransferOut: createAction(createEndTransition('out', 'completed')),
    cancelTransferOut: createAction(createEndTransition('out', 'cancelled')),
  };
}
