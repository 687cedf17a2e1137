import { createContext, use, type ReactNode } from 'react';
import { FooterActions } from '@/ui/footer-actions';
import { FormError, SubmitButton } from '@/ui/form/form-fields';
import type { SchemaForm } from '@/ui/form/use-schema-form';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { StepLabel } from './step-label';

export const ActionFormContext = createContext({ title: '', summary: '', onBack: () => {} });

/** The screen around an action's fields, with the form's error and the button that opens the review. */
export function ActionForm<Values>({
  form,
  children,
}: {
  form: SchemaForm<Values>;
  children?: ReactNode;
}): ReactNode {
  const { title, summary, onBack } = use(ActionFormContext);
  return (
    <Screen
      title={title}
      onBack={onBack}
      actions={<StepLabel stepNumber={2} />}
      footer={
        <>
          <FormError form={form} />
          <FooterActions>
            <SubmitButton form={form} label="Review changes" />
          </FooterActions>
        </>
      }
    >
      <Text color="secondary">{summary}</Text>
      {children}
    </Screen>
  );
}
