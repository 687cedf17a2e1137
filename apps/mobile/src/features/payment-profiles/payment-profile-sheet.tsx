import {
  paymentProfileDetailsSchema,
  type PaymentProfileDetails,
} from '@domain-manager/core/payments/payment-profile-schema';
import type { ReactNode } from 'react';
import { AddressFields } from '@/features/contacts/address-fields';
import { FormSwitch, FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Text } from '@/ui/text';

interface PaymentProfileSheetProps {
  title: string;
  description: string;
  submitLabel: string;
  initialValues: PaymentProfileDetails;
  canChooseDefault: boolean;
  onSubmit: (details: PaymentProfileDetails) => Promise<unknown>;
  onClose: () => void;
}

export function PaymentProfileSheet({
  description,
  initialValues,
  canChooseDefault,
  onSubmit,
  ...sheetProps
}: PaymentProfileSheetProps): ReactNode {
  const form = useSchemaForm({
    schema: paymentProfileDetailsSchema,
    defaultValues: initialValues,
    onSubmit: (details) => onSubmit(details),
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <Text color="secondary">{description}</Text>
      <FormTextField form={form} name="label" label="Label" placeholder="Work or Personal" />
      <FormTextField
        form={form}
        name="billingName"
        label="Billing name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <AddressFields form={form} name="billingAddress" />
      {canChooseDefault && (
        <FormSwitch
          form={form}
          name="isDefault"
          label="Make this the default"
          description="Auto-renew charges the default profile."
        />
      )}
    </FormSheet>
  );
}
