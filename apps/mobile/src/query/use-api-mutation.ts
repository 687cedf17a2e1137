import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { hasErrorCode } from '@/api/api-error';
import { usePlatform } from '@/platform/platform-context';
import { getErrorMessage } from './get-error-message';

interface ApiMutationOptions<Data, Variables> {
  mutationFn: (variables: Variables) => Promise<Data>;
  /** Query key prefixes to refetch after success. The mutation stays pending until they have loaded. */
  invalidates?: readonly QueryKey[];
  successMessage?: string | ((data: Data, variables: Variables) => string);
  onSuccess?: (data: Data, variables: Variables) => unknown;
}

/** A write. `mutate` shows a failure as a toast; `mutateAsync` rejects instead, for forms. */
export function useApiMutation<Data, Variables = void>({
  mutationFn,
  invalidates = [],
  successMessage,
  onSuccess,
}: ApiMutationOptions<Data, Variables>): UseMutationResult<Data, Error, Variables> {
  const queryClient = useQueryClient();
  const { toasts } = usePlatform();
  const mutation = useMutation<Data, Error, Variables>({
    mutationFn: (variables) => mutationFn(variables),
    async onSuccess(data, variables) {
      if (successMessage !== undefined) {
        toasts.showSuccess(
          typeof successMessage === 'string' ? successMessage : successMessage(data, variables),
        );
      }
      await Promise.all([
        onSuccess?.(data, variables),
        ...invalidates.map((queryKey) => queryClient.invalidateQueries({ queryKey })),
      ]);
    },
  });
  return {
    ...mutation,
    mutate: (...parameters) => {
      mutation.mutateAsync(...parameters).catch((error: unknown) => {
        if (!hasErrorCode(error, 'cancelled')) toasts.showError(getErrorMessage(error));
      });
    },
  };
}
