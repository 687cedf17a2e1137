import { payoutAccountSchema } from '@domain-manager/core/sales/payout-account-schema';
import { useMutation } from '@tanstack/react-query';
import Landmark from 'lucide-react-native/icons/landmark';
import { useEffect, useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { COUNTRY_OPTIONS } from '@/features/contacts/country-options';
import { useIsOffline } from '@/query/connectivity';
import { Button } from '@/ui/button';
import { FormSelect } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';
import { usePayoutOnboarding } from './sale-queries';

interface CountrySheetProps {
  onSubmit: (account: { countryCode: string }) => Promise<void>;
  onClose: () => void;
}

function CountrySheet({ onSubmit, onClose }: CountrySheetProps): ReactNode {
  const form = useSchemaForm({
    schema: payoutAccountSchema,
    defaultValues: { countryCode: '' },
    onSubmit: (account) => onSubmit(account),
  });
  return (
    <FormSheet form={form} title="Set up payouts" submitLabel="Continue" onClose={onClose}>
      <FormSelect
        form={form}
        name="countryCode"
        label="Country of your bank account"
        placeholder="Choose a country"
        hint="You can't change it later. Our payment provider asks for your identity and bank details next."
        options={COUNTRY_OPTIONS}
      />
    </FormSheet>
  );
}

export function PayoutSetupNotice({ isStarted }: { isStarted: boolean }): ReactNode {
  const isOffline = useIsOffline();
  const [isChoosingCountry, setIsChoosingCountry] = useState(false);
  // The gateway also announces the change, so a failed sync shows no error.
  const { mutate: syncAccount } = useMutation({
    mutationFn: () => api.post('/v1/payout-account/sync'),
  });
  const startOnboarding = usePayoutOnboarding(() => setIsChoosingCountry(false));
  useEffect(() => {
    if (isStarted && !isOffline && !startOnboarding.isPending) syncAccount();
  }, [isStarted, isOffline, startOnboarding.isPending, syncAccount]);

  return (
    <>
      <Notice
        tone="warning"
        icon={Landmark}
        title={isStarted ? 'Finish setting up payouts' : 'Add a bank account to get paid'}
        action={
          <Button
            label={isStarted ? 'Continue' : 'Set up'}
            accessibilityLabel={isStarted ? 'Continue setting up payouts' : 'Set up payouts'}
            requiresNetwork
            loading={startOnboarding.isPending}
            onPress={() => (isStarted ? startOnboarding.mutate({}) : setIsChoosingCountry(true))}
          />
        }
      />
      {isChoosingCountry && (
        <CountrySheet
          onSubmit={startOnboarding.mutateAsync}
          onClose={() => setIsChoosingCountry(false)}
        />
      )}
    </>
  );
}
