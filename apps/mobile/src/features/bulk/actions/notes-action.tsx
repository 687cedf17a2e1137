import { notesSchema } from '@domain-manager/core/domains/domain-schemas';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { FormTextField } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { ActionForm } from '../action-form';
import { defineBulkAction, type BulkActionFormProps } from '../bulk-action';

function NotesForm({ initialParams, onSubmit }: BulkActionFormProps<{ notes: string }>): ReactNode {
  const form = useSchemaForm({
    schema: notesSchema,
    defaultValues: initialParams ?? { notes: '' },
    onSubmit,
  });
  return (
    <ActionForm form={form}>
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        hint="This replaces each name's notes. Leave it empty to remove them."
        multiline
        numberOfLines={6}
      />
    </ActionForm>
  );
}

export const notesBulkAction = defineBulkAction({
  name: 'set_notes',
  category: 'Organise',
  icon: StickyNote,
  title: 'Set notes',
  description: 'The same private note on every name',
  Form: NotesForm,
  describeParams: ({ notes }) => notes || 'No notes',
});
