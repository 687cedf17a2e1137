import { toDisplayName } from '@domain-manager/core/names/display-name';
import { transferPairSchema } from '@domain-manager/core/transfers/transfer-schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddToCart } from '@/features/cart/cart-queries';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input-props';
import { describeTransfer, getTransferBadge } from './describe-transfer';
import { useCreateTransfers, type Transfer } from './transfer-queries';

export function RetryTransferSheet({
  transfer,
  onClose,
}: {
  transfer: Transfer;
  onClose: () => void;
}): ReactNode {
  const createTransfers = useCreateTransfers();
  const addToCart = useAddToCart();
  const form = useSchemaForm({
    schema: transferPairSchema,
    defaultValues: { name: transfer.domainName, authCode: '' },
    async onSubmit(pair) {
      await createTransfers.mutateAsync([pair]);
      await addToCart.mutateAsync([{ name: pair.name, kind: 'transfer' }]);
      onClose();
      router.push('/cart');
    },
  });
  const { label, tone } = getTransferBadge(transfer);
  return (
    <FormSheet
      form={form}
      title={toDisplayName(transfer.domainName)}
      submitLabel="Try again"
      onClose={onClose}
    >
      <Notice tone={tone} title={label} message={describeTransfer(transfer)} />
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        monospace
        form={form}
        name="authCode"
        label="Auth code"
        hint="Unlock the name at its registrar and get a fresh code. Any earlier payment is refunded, so you pay only once."
      />
    </FormSheet>
  );
}
