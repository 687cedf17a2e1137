import { toDisplayName } from '@domain-manager/core/names/display-name';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { formatDate } from '@/ui/format-date';
import { KeyValueRow } from '@/ui/key-value-row';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { describeTransfer, getTransferBadge } from './describe-transfer';
import { DnsPlan } from './dns-plan';
import { PayTransfersButton } from './pay-transfers-button';
import { isCancellable } from './transfer-actions';
import type { Transfer } from './transfer-queries';

const SUCCESS_MESSAGES = {
  approve: 'Transfer approved',
  reject: 'Transfer rejected',
  cancel: 'Transfer cancelled',
};

const CONFIRMATIONS = {
  approve: {
    title: 'Let this name go?',
    message: "It leaves your account at once. You can't undo this.",
    confirmLabel: 'Yes, approve',
  },
  cancel: {
    title: 'Cancel this transfer?',
    message: 'The name stays at its current registrar, and we refund anything you paid.',
    confirmLabel: 'Yes, cancel it',
    cancelLabel: 'Keep transfer',
  },
};

export function TransferSheet({
  transfer,
  onClose,
}: {
  transfer: Transfer;
  onClose: () => void;
}): ReactNode {
  const { id, domainName, direction, status, supportsApproval } = transfer;
  const [confirmedAction, setConfirmedAction] = useState<keyof typeof CONFIRMATIONS>();
  const runAction = useApiMutation({
    mutationFn: (action: keyof typeof SUCCESS_MESSAGES) =>
      api.post(`/v1/transfers/{id}/${action}`, { params: { path: { id } } }),
    invalidates: [['transfers'], ['domains'], ['cart']],
    successMessage: (_, action) => SUCCESS_MESSAGES[action],
    onSuccess: onClose,
  });
  const needsAnswer = direction === 'out' && status === 'pending_approval';

  function openRoute(href: string): void {
    onClose();
    router.push(href);
  }

  function renderFooter(): ReactNode {
    if (needsAnswer) {
      const props = { requiresNetwork: true, disabled: !supportsApproval };
      return (
        <>
          <Button
            {...props}
            variant="primary"
            label="Reject and keep the name"
            loading={runAction.isPending}
            onPress={() => runAction.mutate('reject')}
          />
          <Button
            {...props}
            variant="danger"
            label="Approve transfer"
            onPress={() => setConfirmedAction('approve')}
          />
        </>
      );
    }
    if (isCancellable(transfer)) {
      return (
        <>
          {status === 'awaiting_payment' && (
            <PayTransfersButton
              label="Go to cart"
              names={[domainName]}
              onAdded={() => openRoute('/cart')}
            />
          )}
          <Button
            variant="danger"
            label="Cancel transfer"
            requiresNetwork
            onPress={() => setConfirmedAction('cancel')}
          />
        </>
      );
    }
    return (
      status !== 'requested' && (
        <Button label="Open the name" onPress={() => openRoute(`/domains/${domainName}`)} />
      )
    );
  }

  const { label, tone } = getTransferBadge(transfer);
  return (
    <Sheet title={toDisplayName(domainName)} onClose={onClose} footer={renderFooter()}>
      <Notice tone={tone} title={label} message={describeTransfer(transfer)} />
      {needsAnswer && !supportsApproval && (
        <Notice message="Transfers of this extension can't be answered in the app. To stop this one, contact support now." />
      )}
      <KeyValueRow
        label={`Transfer ${direction}, started`}
        value={formatDate(transfer.createdAt)}
      />
      {isCancellable(transfer) && (
        <Section title="Website and e-mail">
          <DnsPlan
            transfer={transfer}
            onOpenDnsTab={
              status === 'pending_approval'
                ? () => openRoute(`/domains/${domainName}?tab=dns`)
                : undefined
            }
          />
        </Section>
      )}
      {confirmedAction && (
        <ConfirmDialog
          {...CONFIRMATIONS[confirmedAction]}
          destructive
          loading={runAction.isPending}
          onConfirm={() => runAction.mutate(confirmedAction)}
          onClose={() => setConfirmedAction(undefined)}
        />
      )}
    </Sheet>
  );
}
