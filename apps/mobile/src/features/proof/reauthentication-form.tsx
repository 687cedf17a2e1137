import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import type { ProofRequest } from '@/api/proof-request';
import { QueryBoundary } from '@/query/query-boundary';
import { Skeleton } from '@/ui/skeleton';
import { ProofForm } from './proof-form';
import { omitMethod, REAUTHENTICATION_FACTORS } from './proof-methods';

export function ReauthenticationForm({ request }: { request: ProofRequest }): ReactNode {
  const { acceptsRecoveryCode = true, submitProof } = request;
  const query = useQuery({
    queryKey: ['security', 'mode'],
    queryFn: async ({ signal }) => (await api.get('/v1/security', { signal })).mode,
    gcTime: 0,
  });
  return (
    <QueryBoundary query={query} skeleton={<Skeleton rowCount={2} />}>
      {(mode) => {
        const factors = REAUTHENTICATION_FACTORS[mode];
        return (
          <ProofForm
            key={mode}
            factors={acceptsRecoveryCode ? factors : omitMethod(factors, 'recoveryCode')}
            submitLabel="Confirm"
            fetchOptions={() => api.post('/v1/auth/reauthenticate/options')}
            onSubmit={submitProof}
          />
        );
      }}
    </QueryBoundary>
  );
}
