import type { DomainStatus } from '@domain-manager/core/domains/domain-status';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { LeasedDomainNotice } from '@/features/leases/lease-notices';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Notice } from '@/ui/notice';
import type { Tone } from '@/ui/tokens';
import type { DomainViewProps } from './use-domain-detail';

const STATUS_NOTICES: Partial<Record<DomainStatus, { tone: Tone; message: string }>> = {
  pending: {
    tone: 'warning',
    message: 'The registry has not confirmed this name yet. We keep checking.',
  },
  transfer_in: {
    tone: 'accent',
    message: 'This name is on its way from another registrar. That can take up to five days.',
  },
  expired: {
    tone: 'danger',
    message: 'This name has expired. Renew it now to keep it at the usual price.',
  },
  redemption: {
    tone: 'danger',
    message: 'This name is about to be released. You can still restore it, for a fee.',
  },
  sold: { tone: 'success', message: 'You sold this name. This is your record of it.' },
  transferred_out: {
    tone: 'neutral',
    message: 'This name has left your account. This is your record of it.',
  },
  released: { tone: 'neutral', message: 'This name was not renewed and has been released.' },
};

/** Explains any state other than an active name that is registered here. */
export function DomainNotice({ row, domain }: DomainViewProps): ReactNode {
  if (domain?.pendingOperation === 'transfer') {
    return (
      <Notice
        tone="danger"
        title="Someone asked to transfer this name away"
        message="It leaves your account within days unless you reject the request."
      >
        <ButtonRow>
          <Button label="Answer the request" onPress={() => router.push('/transfers')} />
        </ButtonRow>
      </Notice>
    );
  }
  if (domain?.pendingOperation === 'sale')
    return <Notice tone="accent" message="A buyer is paying for this name." />;
  if (domain?.pendingOperation)
    return (
      <Notice
        tone="warning"
        message="A change to this name is waiting for the registry. We keep checking."
      />
    );
  if (row.registrar !== null && ['active', 'expired', 'redemption'].includes(row.status)) {
    return (
      <Notice
        message={`Registered at ${row.registrar}. Renew it and change its settings there, or transfer it in.`}
      >
        <ButtonRow>
          <Button
            label="Transfer in"
            requiresNetwork
            onPress={() => router.push({ pathname: '/transfer-in', params: { names: row.name } })}
          />
        </ButtonRow>
      </Notice>
    );
  }
  if (domain?.frozen && ['active', 'leased'].includes(row.status)) {
    return (
      <Notice
        tone="warning"
        title="A payment for this name is disputed"
        message="It keeps working, but you can't unlock, sell or move it until that is settled. We e-mailed you the details."
      />
    );
  }
  if (row.status === 'leased') return <LeasedDomainNotice name={row.name} />;
  const notice = STATUS_NOTICES[row.status];
  return notice && <Notice {...notice} />;
}
