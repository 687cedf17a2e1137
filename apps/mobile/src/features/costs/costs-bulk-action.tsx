import { DEFAULT_CURRENCY } from '@domain-manager/core/money/currency';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { costChangesSchema, type CostChanges } from '@domain-manager/core/reports/cost-schema';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { ActionForm } from '@/features/bulk/action-form';
import { defineBulkAction, type BulkActionFormProps } from '@/features/bulk/bulk-action';
import { useReplicaSummary } from '@/features/domains/replica/use-replica-summary';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { formatUtcDay } from '@/ui/format-date';
import { Notice } from '@/ui/notice';
import { CostFields, type CostValues } from './cost-fields';

const schema = costChangesSchema.refine(
  (changes) => Object.values<unknown>(changes).some((value) => value !== undefined),
  'Fill in at least one field.',
);

/** Omits empty fields, which keeps each name's value, and the currency unless an amount uses it. */
function convertToChanges(values: CostValues): Partial<CostValues> {
  const usesCurrency = (values.acquisitionPriceMinor ?? values.externalRenewalsMinor) !== null;
  return {
    acquisitionPriceMinor: values.acquisitionPriceMinor ?? undefined,
    acquisitionCurrency: usesCurrency ? values.acquisitionCurrency : undefined,
    acquiredOn: values.acquiredOn.trim() || undefined,
    externalRenewalsMinor: values.externalRenewalsMinor ?? undefined,
    renewalPriceMinor: values.renewalPriceMinor ?? undefined,
  };
}

function CostsForm({ initialParams = {}, onSubmit }: BulkActionFormProps<CostChanges>): ReactNode {
  const hasOtherRegistrars = useReplicaSummary()?.hasOtherRegistrars ?? true;
  const form = useSchemaForm<CostValues, CostChanges>({
    schema,
    defaultValues: {
      acquisitionPriceMinor: initialParams.acquisitionPriceMinor ?? null,
      acquisitionCurrency: initialParams.acquisitionCurrency ?? DEFAULT_CURRENCY,
      acquiredOn: initialParams.acquiredOn ?? '',
      externalRenewalsMinor: initialParams.externalRenewalsMinor ?? null,
      renewalPriceMinor: initialParams.renewalPriceMinor ?? null,
    },
    toInput: convertToChanges,
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <Notice message="Amounts are per name, and an empty field keeps its value. For a different cost on each name, use Import names." />
      <CostFields form={form} showsRenewalPrice={hasOtherRegistrars} />
    </ActionForm>
  );
}

function describeChanges({
  acquisitionCurrency = DEFAULT_CURRENCY,
  ...changes
}: CostChanges): string {
  const { acquisitionPriceMinor, acquiredOn, externalRenewalsMinor, renewalPriceMinor } = changes;
  return [
    acquisitionPriceMinor != null &&
      `Purchase ${formatMoney(acquisitionPriceMinor, acquisitionCurrency)}`,
    acquiredOn && `Bought ${formatUtcDay(acquiredOn)}`,
    externalRenewalsMinor != null &&
      `Renewals elsewhere ${formatMoney(externalRenewalsMinor, acquisitionCurrency)}`,
    renewalPriceMinor != null && `Renews at ${formatMoney(renewalPriceMinor, DEFAULT_CURRENCY)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const costsBulkAction = defineBulkAction({
  name: 'set_costs',
  category: 'Organise',
  icon: Coins,
  title: 'Set costs',
  description: 'What you paid, for profit in Insights',
  Form: CostsForm,
  describeParams: describeChanges,
});
