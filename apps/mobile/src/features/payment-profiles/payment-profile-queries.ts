import { formatCardExpiry } from '@domain-manager/core/payments/card-expiry';
import type { PaymentProfileDetails } from '@domain-manager/core/payments/payment-profile-schema';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';

export type PaymentProfile = ApiResponse<'get', '/v1/payment-profiles'>['items'][number];

/** The default profile is first. */
export function usePaymentProfilesQuery(): UseQueryResult<PaymentProfile[]> {
  return useQuery({
    queryKey: ['payment-profiles'],
    queryFn: async ({ signal }) => (await api.get('/v1/payment-profiles', { signal })).items,
    meta: { persist: true },
  });
}

/** What the user entered before leaving the gateway's card page without saving a card. */
export function useDraftDetails(): PaymentProfileDetails | undefined {
  const { data } = useQuery({
    queryKey: ['payment-profiles', 'draft'],
    queryFn: ({ signal }) => api.get('/v1/payment-profile-setups/draft', { signal }),
  });
  return data?.details ?? undefined;
}

export function describeCard(profile: PaymentProfile): string {
  const verb = profile.cardExpiryState === 'expired' ? 'expired' : 'expires';
  return `Card ending ${profile.cardLast4} · ${verb}\u00a0${formatCardExpiry(profile)}`;
}
