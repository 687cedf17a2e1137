import type { UseMutationResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { SECURITY_KEY } from './security-queries';

export function useSendVerificationLink(): UseMutationResult<void, Error, { email: string }> {
  return useApiMutation<void, { email: string }>({
    mutationFn: (body) => api.post('/v1/account/email', { body }),
    invalidates: [SECURITY_KEY],
    successMessage: (_data, { email }) => `Link sent to ${email}`,
  });
}
