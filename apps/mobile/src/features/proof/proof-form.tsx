import { proofSchema, type Proof } from '@domain-manager/core/accounts/proof-schema';
import { useState, type ReactNode } from 'react';
import type { BiometricChallenge } from '@/platform/biometrics-types';
import { usePlatform } from '@/platform/platform-context';
import { Button } from '@/ui/button';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Column } from '@/ui/layout';
import { LockoutNotice, useLockout } from './lockout';
import { ProofInput, type ProofValues } from './proof-input';
import { omitMethod, type ProofFactors, type ProofMethod } from './proof-methods';
import { useSensorName } from './use-sensor-name';

const EMPTY_VALUES: ProofValues = {
  password: '',
  totpCode: '',
  signInCode: '',
  recoveryCode: '',
  secondRecoveryCode: '',
};

const ALTERNATIVE_LABELS: Record<ProofMethod, string> = {
  password: 'Use your password',
  biometric: 'Use biometrics',
  totpCode: 'Use your authenticator app',
  signInCode: 'Use a code from another device',
  recoveryCode: 'Use a recovery code',
  secondRecoveryCode: 'I lost my authenticator app',
};

interface ProofFormProps {
  factors: ProofFactors;
  /** A verb. The sensor's name is appended when the proof includes biometrics. */
  submitLabel: string;
  /** Called before each prompt, since a challenge works once. */
  fetchOptions: () => Promise<{ biometricChallenge: BiometricChallenge }>;
  onSubmit: (proof: Proof) => Promise<void>;
}

/** Collects one method for each of `factors`, at sign-in and in the re-authentication sheet. */
export function ProofForm({
  factors,
  submitLabel,
  fetchOptions,
  onSubmit,
}: ProofFormProps): ReactNode {
  const { biometrics } = usePlatform();
  const sensorName = useSensorName();
  const { remainingTime, catchLockout } = useLockout();
  const [chosenMethods, setChosenMethods] = useState<Record<number, ProofMethod>>({});

  const usableFactors = sensorName ? factors : omitMethod(factors, 'biometric');
  const methods = usableFactors.flatMap(
    (factor, index) => chosenMethods[index] ?? factor.slice(0, 1),
  );
  const includesBiometric = methods.includes('biometric');
  const isLocked = remainingTime !== null;

  const form = useSchemaForm({
    schema: proofSchema,
    defaultValues: EMPTY_VALUES,
    toInput: (values) =>
      Object.fromEntries(
        methods
          .filter((method) => method !== 'biometric')
          .map((method) => [method, values[method]]),
      ),
    async onSubmit(proof) {
      const biometric = includesBiometric
        ? await biometrics.getProof((await fetchOptions()).biometricChallenge)
        : undefined;
      await onSubmit({ ...proof, biometric }).catch(catchLockout);
    },
  });

  function chooseMethod(factorIndex: number, method: ProofMethod): void {
    setChosenMethods({ ...chosenMethods, [factorIndex]: method });
    // Keeps the typed codes and clears the errors of the previous method.
    form.api.reset({ ...form.values }, { keepDefaultValues: true });
  }

  if (sensorName === undefined) return null;
  return (
    <Column gap={16}>
      <LockoutNotice remainingTime={remainingTime} />
      {methods.map((method, index) => (
        <ProofInput
          key={method}
          form={form}
          method={method}
          autoFocus={index === 0}
          disabled={isLocked}
        />
      ))}
      <FormError form={form} />
      <SubmitButton
        form={form}
        label={includesBiometric ? `${submitLabel} with ${sensorName}` : submitLabel}
        disabled={isLocked}
      />
      {!isLocked && usableFactors.flat().length > methods.length && (
        <Column align="center">
          {usableFactors
            .map((factor, index) =>
              factor
                .filter((method) => !methods.includes(method))
                .map((method) => (
                  <Button
                    key={method}
                    variant="link"
                    label={ALTERNATIVE_LABELS[method]}
                    onPress={() => chooseMethod(index, method)}
                  />
                )),
            )
            .reverse()}
        </Column>
      )}
    </Column>
  );
}
