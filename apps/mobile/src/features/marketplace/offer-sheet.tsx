import { offerSchema, type Offer } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatAskingPrice } from '@domain-manager/core/listings/listing';
import type { ReactNode } from 'react';
import { useSession } from '@/api/session';
import { publicApi } from '@/api/transport';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormMoneyField, FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import type { MarketListing } from './market-queries';
import { MessageField } from '@/features/inquiries/message-field';

interface OfferSheetProps {
  listing: MarketListing;
  onSent: (threadUrl: string) => void;
  onClose: () => void;
}

export function OfferSheet({ listing, onSent, onClose }: OfferSheetProps): ReactNode {
  const { name, currency, minOfferMinor } = listing;
  const email = useSession((session) => session.user?.email ?? '');
  const sendOffer = useApiMutation({
    mutationFn: (body: Offer) =>
      publicApi.post('/v1/market/{name}/offers', { params: { path: { name } }, body }),
    onSuccess({ threadUrl }) {
      onSent(threadUrl);
      onClose();
    },
  });
  const form = useSchemaForm({
    schema: offerSchema,
    defaultValues: { offerMinor: null as number | null, message: '', email },
    onSubmit: (offer) => sendOffer.mutateAsync(offer),
  });
  return (
    <FormSheet form={form} title="Make an offer" submitLabel="Send offer" onClose={onClose}>
      <FormMoneyField
        form={form}
        name="offerMinor"
        label={`Offer in ${currency}`}
        hint={
          minOfferMinor === null
            ? undefined
            : `Minimum ${formatAskingPrice(minOfferMinor, currency)}`
        }
        currency={currency}
        autoFocus
      />
      <MessageField form={form} name="message" label="Message (optional)" />
      <FormTextField
        form={form}
        name="email"
        label="Your e-mail"
        hint="The seller sees this address, and their answer goes to it."
        inputMode="email"
      />
    </FormSheet>
  );
}
