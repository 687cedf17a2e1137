import { declineSchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { getNextInquiryStatus } from '@domain-manager/core/inquiries/inquiry-status';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Menu, type MenuItem } from '@/ui/menu';
import type { InquiryThread } from './inquiry-queries';
import { ProposalSheet, type ProposalDraft } from './proposal-sheet';
import { MessageField } from './message-field';
import { useOfferPrecondition } from './use-offer-precondition';

function DeclineSheet({
  thread,
  onClose,
}: {
  thread: InquiryThread;
  onClose: () => void;
}): ReactNode {
  const answerOffer = useOfferPrecondition(thread);
  const declineOffer = useApiMutation({
    mutationFn: ({ message }: { message: string }) =>
      answerOffer((expected) =>
        api.post('/v1/inquiries/{id}/decline', {
          params: { path: { id: thread.id } },
          body: { message, expected },
        }),
      ),
    invalidates: [['inquiries']],
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: declineSchema,
    defaultValues: { message: '' },
    onSubmit: (body) => declineOffer.mutateAsync(body),
  });
  return (
    <FormSheet form={form} title="Decline offer" submitLabel="Decline" onClose={onClose}>
      <MessageField
        form={form}
        name="message"
        label="Message (optional)"
        hint="We tell the buyer, who can still make a better offer."
      />
    </FormSheet>
  );
}

export function ThreadMenu({ thread }: { thread: InquiryThread }): ReactNode {
  const [draft, setDraft] = useState<ProposalDraft>();
  const [isDeclining, setIsDeclining] = useState(false);
  const { id, name, status, offerMinor, currency, checkoutLink } = thread;
  const revokeLink = useApiMutation({
    mutationFn: () =>
      api.delete('/v1/inquiries/{id}/checkout-links/open', { params: { path: { id } } }),
    invalidates: [['inquiries']],
    successMessage: 'Checkout link withdrawn',
  });

  const items: MenuItem[] = [];
  if (
    getNextInquiryStatus(status, 'send_checkout') &&
    !thread.saleRestriction &&
    checkoutLink?.amountMinor !== offerMinor
  ) {
    items.push({
      label: `Accept offer of ${formatAskingPrice(offerMinor, currency)}`,
      requiresNetwork: true,
      onPress: () => setDraft({ kind: 'checkout', amountMinor: offerMinor }),
    });
  }
  if (checkoutLink)
    items.push({
      label: 'Withdraw checkout link',
      requiresNetwork: true,
      onPress: () => revokeLink.mutate(),
    });
  if (getNextInquiryStatus(status, 'decline')) {
    items.push({
      label: 'Decline offer',
      destructive: true,
      requiresNetwork: true,
      onPress: () => setIsDeclining(true),
    });
  }
  items.push({ label: 'Open the domain', onPress: () => router.push(`/domains/${name}?tab=sale`) });

  return (
    <>
      <Menu label="More actions" items={items} />
      {draft && <ProposalSheet thread={thread} draft={draft} onClose={() => setDraft(undefined)} />}
      {isDeclining && <DeclineSheet thread={thread} onClose={() => setIsDeclining(false)} />}
    </>
  );
}
