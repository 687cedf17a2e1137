import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { getErrorMessage } from '@/query/get-error-message';
import { useApiMutation } from '@/query/use-api-mutation';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Menu } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { describeCard, type PaymentProfile } from './payment-profile-queries';
import { PaymentProfileSheet } from './payment-profile-sheet';
import { ProfileBadges } from './profile-badges';

interface PaymentProfileRowProps {
  profile: PaymentProfile;
  /** The profile that becomes the default if this one is deleted. */
  successor?: PaymentProfile;
}

function DeleteProfileDialog({
  profile,
  successor,
  onClose,
}: PaymentProfileRowProps & { onClose: () => void }): ReactNode {
  const [errorMessage, setErrorMessage] = useState<string>();
  const deleteProfile = useApiMutation({
    mutationFn: () =>
      api.delete('/v1/payment-profiles/{id}', { params: { path: { id: profile.id } } }),
    invalidates: [['payment-profiles']],
    successMessage: 'Payment profile deleted',
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      title={`Delete ${profile.label}?`}
      message={`The card ending ${profile.cardLast4} will be removed.${successor ? ` ${successor.label} becomes your default and pays for auto-renewals.` : ''}`}
      confirmLabel="Delete profile"
      destructive
      loading={deleteProfile.isPending}
      onConfirm={() =>
        void deleteProfile
          .mutateAsync()
          .catch((error: unknown) => setErrorMessage(getErrorMessage(error)))
      }
      onClose={onClose}
    >
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
    </ConfirmDialog>
  );
}

export function PaymentProfileRow({ profile, successor }: PaymentProfileRowProps): ReactNode {
  const [openDialog, setOpenDialog] = useState<'edit' | 'delete'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  const updateProfile = useApiMutation({
    mutationFn: (body: Partial<PaymentProfileDetails>) =>
      api.patch('/v1/payment-profiles/{id}', { params: { path: { id: profile.id } }, body }),
    invalidates: [['payment-profiles']],
    successMessage: 'Payment profile saved',
    onSuccess: closeDialog,
  });
  const menuItems = [
    { label: 'Edit details', onPress: () => setOpenDialog('edit') },
    {
      label: 'Make default',
      disabled: profile.isDefault || profile.cardExpiryState === 'expired',
      onPress: () => updateProfile.mutate({ isDefault: true }),
    },
    { label: 'Delete', destructive: true, onPress: () => setOpenDialog('delete') },
  ];

  return (
    <>
      <ListRow
        icon={CreditCard}
        title={
          <Row wrap>
            <Text weight="medium">{profile.label}</Text>
            <ProfileBadges profile={profile} />
          </Row>
        }
        subtitle={`${describeCard(profile)}\n${profile.billingName}, ${profile.billingAddress.city}`}
        actions={
          <Menu
            label={`Actions for ${profile.label}`}
            items={menuItems.map((item) => ({ ...item, requiresNetwork: true }))}
          />
        }
      />
      {openDialog === 'edit' && (
        <PaymentProfileSheet
          title="Edit payment profile"
          description={describeCard(profile)}
          submitLabel="Save"
          initialValues={profile}
          canChooseDefault={!profile.isDefault}
          onSubmit={updateProfile.mutateAsync}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <DeleteProfileDialog profile={profile} successor={successor} onClose={closeDialog} />
      )}
    </>
  );
}
