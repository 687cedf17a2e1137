import {
  priceProposalSchema,
  type PriceProposal,
} from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormMoneyField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import type { InquiryThread } from './inquiry-queries';
import { ProceedsSummary } from './proceeds-summary';
import { MessageField } from './message-field';
import { useOfferPrecondition } from './use-offer-precondition';

export interface ProposalDraft {
  kind: 'counter' | 'checkout';
  /** Fixed when the sheet opens, so that a new offer cannot change what the seller confirms. */
  amountMinor: number | null;
}

interface ProposalSheetProps {
  thread: InquiryThread;
  draft: ProposalDraft;
  onClose: () => void;
}

export function ProposalSheet({ thread, draft, onClose }: ProposalSheetProps): ReactNode {
  const isCounter = draft.kind === 'counter';
  const answerOffer = useOfferPrecondition(thread);
  const sendProposal = useApiMutation({
    mutationFn: (proposal: PriceProposal) =>
      answerOffer((expected) =>
        api.post(`/v1/inquiries/{id}/${isCounter ? 'counters' : 'checkout-links'}`, {
          params: { path: { id: thread.id } },
          body: { ...proposal, expected },
        }),
      ),
    invalidates: [['inquiries']],
    successMessage: isCounter
      ? 'We e-mailed your counter to the buyer'
      : 'We e-mailed the checkout link to the buyer',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: priceProposalSchema,
    defaultValues: { amountMinor: draft.amountMinor, message: '' },
    onSubmit: (body) => sendProposal.mutateAsync(body),
  });
  const amountMinor = form.values.amountMinor || 0;
  const checkoutLabel =
    amountMinor === thread.offerMinor ? 'Accept and send checkout' : 'Send checkout';

  return (
    <FormSheet
      form={form}
      title={isCounter ? 'Counter' : 'Send checkout'}
      submitLabel={isCounter ? 'Send counter' : checkoutLabel}
      onClose={onClose}
    >
      <FormMoneyField
        form={form}
        name="amountMinor"
        label={`Price in ${thread.currency}`}
        currency={thread.currency}
        autoFocus={isCounter}
        hint={`The buyer can buy the name at this price for ${formatCount(thread.checkoutLinkDays, 'day')}.${thread.checkoutLink ? ' The earlier checkout link stops working.' : ''}`}
      />
      {amountMinor > 0 && amountMinor < thread.offerMinor && (
        <Notice
          tone="warning"
          message={`That is less than the buyer's offer of ${formatAskingPrice(thread.offerMinor, thread.currency)}.`}
        />
      )}
      <MessageField form={form} name="message" label="Message (optional)" />
      {amountMinor > 0 && (
        <ProceedsSummary thread={thread} label="Buyer pays" priceMinor={amountMinor} />
      )}
    </FormSheet>
  );
}
