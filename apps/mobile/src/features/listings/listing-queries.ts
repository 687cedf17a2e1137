import type {
  listingParamsSchema,
  SaleDefaults,
} from '@domain-manager/core/listings/listing-schemas';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';

export type Listing = ApiResponse<'get', '/v1/domains/{name}/listing'>;
export type DomainSale = ApiResponse<'get', '/v1/domains/{name}/sale'>;
export type ListingParams = z.output<typeof listingParamsSchema>;

export const SALE_DEFAULTS_QUERY_KEY = ['sale-defaults'];

export function useSaleDefaultsQuery(): UseQueryResult<SaleDefaults> {
  return useQuery({
    queryKey: SALE_DEFAULTS_QUERY_KEY,
    queryFn: ({ signal }) => api.get('/v1/sale-defaults', { signal }),
    meta: { persist: true },
  });
}

export function useSaleFeeQuery(): UseQueryResult<ApiResponse<'get', '/v1/sale-fee'>> {
  return useQuery({
    queryKey: ['sale-fee'],
    queryFn: ({ signal }) => api.get('/v1/sale-fee', { signal }),
  });
}

export function useDomainSaleQuery(name: string): UseQueryResult<DomainSale> {
  return useQuery({
    queryKey: ['domains', 'sale', name],
    queryFn: ({ signal }) =>
      api.get('/v1/domains/{name}/sale', { params: { path: { name } }, signal }),
    meta: { persist: true, refetchOn: ['sale-defaults', 'inquiries'] },
  });
}

export function useSaveListing(
  name: string,
  onSuccess: () => void,
): UseMutationResult<Listing, Error, ListingParams> {
  return useApiMutation({
    mutationFn: (body: ListingParams) =>
      api.put('/v1/domains/{name}/listing', { params: { path: { name } }, body }),
    invalidates: [['domains']],
    successMessage: 'Listing saved',
    onSuccess,
  });
}
