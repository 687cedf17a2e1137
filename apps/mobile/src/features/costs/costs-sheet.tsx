import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { costChangesSchema, type CostChanges } from '@domain-manager/core/reports/cost-schema';
import type { ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { CostFields } from './cost-fields';

export type DomainCosts = ApiResponse<'get', '/v1/domains/{name}/costs'>;

interface CostsSheetProps {
  name: string;
  costs: DomainCosts;
  /** True for a name at another registrar, whose renewal price the user sets. */
  isExternal: boolean;
  onClose: () => void;
}

export function CostsSheet({ name, costs, isExternal, onClose }: CostsSheetProps): ReactNode {
  const saveCosts = useApiMutation({
    mutationFn: (body: CostChanges) =>
      api.patch('/v1/domains/{name}/costs', { params: { path: { name } }, body }),
    invalidates: [['domains'], ['insights']],
    successMessage: 'Costs saved',
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: costChangesSchema,
    defaultValues: {
      acquisitionPriceMinor: costs.acquisitionPriceMinor,
      acquisitionCurrency: costs.acquisitionCurrency ?? DEFAULT_CURRENCY,
      acquiredOn: costs.acquiredOn ?? '',
      externalRenewalsMinor: costs.externalRenewalsMinor,
      renewalPriceMinor: costs.renewalPriceMinor,
    },
    toInput: (values) => ({ ...values, acquiredOn: values.acquiredOn.trim() || null }),
    onSubmit: (body) => saveCosts.mutateAsync(body),
  });
  return (
    <FormSheet form={form} title="Edit costs" onClose={onClose}>
      <CostFields form={form} showsRenewalPrice={isExternal} />
    </FormSheet>
  );
}
