import type { ReactNode } from 'react';
import { Sheet, type SheetProps } from '../sheet';
import { FormError, SubmitButton } from './form-fields';
import type { SchemaForm } from './use-schema-form';

interface FormSheetProps<Values> extends Omit<SheetProps, 'hasUnsavedChanges'> {
  form: SchemaForm<Values>;
  submitLabel?: string;
}

/** A sheet with the form's error and submit button, followed by `footer`. It asks before discarding input. */
export function FormSheet<Values>({
  form,
  submitLabel = 'Save',
  footer,
  ...props
}: FormSheetProps<Values>): ReactNode {
  return (
    <Sheet
      {...props}
      hasUnsavedChanges={form.isDirty}
      footer={
        <>
          <FormError form={form} />
          <SubmitButton form={form} label={submitLabel} />
          {footer}
        </>
      }
    />
  );
}
