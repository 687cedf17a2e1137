import type { ComponentProps, ReactNode } from 'react';
import { FormTextField } from '@/ui/form/form-fields';

/** A multiline field for prose, with the keyboard's capitalisation and corrections. */
export function MessageField<Values>(
  props: ComponentProps<typeof FormTextField<Values>>,
): ReactNode {
  return (
    <FormTextField multiline autoCorrect autoCapitalize="sentences" numberOfLines={3} {...props} />
  );
}
