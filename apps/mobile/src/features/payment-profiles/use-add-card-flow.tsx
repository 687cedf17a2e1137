import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { hasErrorCode } from '@/api/api-error';
import { api } from '@/api/client';
import { EMPTY_ADDRESS } from '@/features/contacts/address-fields';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import {
  useDraftDetails,
  usePaymentProfilesQuery,
  type PaymentProfile,
} from './payment-profile-queries';
import { PaymentProfileSheet } from './payment-profile-sheet';

interface AddCardFlow {
  openSheet: () => void;
  /** Render this in the screen at `screenPath`. */
  sheet: ReactNode;
}

/**
 * Asks for billing details, then opens the gateway's card page. A phone resumes when that page
 * closes; a browser leaves the app and reloads `screenPath` with a `setupId` parameter.
 */
export function useAddCardFlow(
  screenPath: string,
  onAdded?: (profile: PaymentProfile) => void,
): AddCardFlow {
  const { browser } = usePlatform();
  const { setupId } = useLocalSearchParams<{ setupId?: string }>();
  const [isOpen, setIsOpen] = useState(false);
  const defaultProfile = usePaymentProfilesQuery().data?.[0];
  const draftDetails = useDraftDetails();
  const completeSetup = useApiMutation({
    mutationFn: (id: string) =>
      api.post('/v1/payment-profile-setups/{id}/complete', { params: { path: { id } } }),
    invalidates: [['payment-profiles']],
    successMessage: 'Card added',
    onSuccess(profile) {
      setIsOpen(false);
      router.setParams({ setupId: undefined });
      onAdded?.(profile);
    },
  });

  const handleReturn = useEffectEvent((id: string) => completeSetup.mutate(id));
  useEffect(() => {
    if (setupId) handleReturn(setupId);
  }, [setupId]);

  async function startSetup(details: PaymentProfileDetails): Promise<void> {
    const returnUrl = browser.createReturnUrl(screenPath);
    const { id, url } = await api.post('/v1/payment-profile-setups', {
      body: { ...details, returnUrl },
    });
    await browser.openHostedPage(url, returnUrl);
    await completeSetup.mutateAsync(id).catch((error: unknown) => {
      // No card was entered, so the sheet stays open with its values.
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
  }

  return {
    openSheet: () => setIsOpen(true),
    sheet: isOpen && (
      <PaymentProfileSheet
        title="Add a card"
        description="Next, you enter the card on our payment provider's secure page. We never see its number."
        submitLabel="Continue"
        initialValues={{
          label: defaultProfile ? '' : 'Personal',
          billingName: defaultProfile?.billingName ?? '',
          billingAddress: defaultProfile?.billingAddress ?? EMPTY_ADDRESS,
          isDefault: !defaultProfile,
          ...draftDetails,
        }}
        canChooseDefault={defaultProfile !== undefined}
        onSubmit={startSetup}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
