import { collectionSchema } from '@domain-manager/core/domains/domain-schemas';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { COLLECTION_TYPES, type Collection, type CollectionKind } from './collection-queries';

interface CollectionSheetProps {
  kind: CollectionKind;
  /** The collection to rename. Omit it to create one. */
  collection?: Collection;
  onSaved?: (collection: Collection) => void;
  onClose: () => void;
}

export function CollectionSheet({
  kind,
  collection,
  onSaved,
  onClose,
}: CollectionSheetProps): ReactNode {
  const { noun, label } = COLLECTION_TYPES[kind];
  const saveCollection = useApiMutation({
    mutationFn: (body: { name: string }) =>
      collection
        ? api.patch(`/v1/${kind}/{id}`, { params: { path: { id: collection.id } }, body })
        : api.post(`/v1/${kind}`, { body }),
    invalidates: [['domains', kind]],
    successMessage: `${label} ${collection ? 'renamed' : 'created'}`,
    onSuccess(savedCollection) {
      onSaved?.(savedCollection);
      onClose();
    },
  });
  const form = useSchemaForm({
    schema: collectionSchema,
    defaultValues: { name: collection?.name ?? '' },
    onSubmit: (body) => saveCollection.mutateAsync(body),
  });
  return (
    <FormSheet
      form={form}
      title={`${collection ? 'Rename' : 'New'} ${noun}`}
      submitLabel={collection ? 'Save' : 'Create'}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        label={`${label} name`}
        autoCapitalize="sentences"
        autoFocus
      />
    </FormSheet>
  );
}
