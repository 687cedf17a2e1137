import type { ReactNode } from 'react';
import { z } from 'zod';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Text } from '@/ui/text';

interface IntroStepProps {
  description: string;
  label: string;
  /** A rejection is shown above the button. */
  onContinue: () => Promise<unknown>;
}

/** The first step of a sheet: what will happen, and the button that starts it. */
export function IntroStep({ description, label, onContinue }: IntroStepProps): ReactNode {
  const form = useSchemaForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: () => onContinue(),
  });
  return (
    <>
      <Text color="secondary">{description}</Text>
      <FormError form={form} />
      <SubmitButton form={form} label={label} />
    </>
  );
}
