import { formatCount } from '@domain-manager/core/text/format-count';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import {
  COLLECTION_TYPES,
  useCollectionsQuery,
  type CollectionKind,
} from '@/features/collections/collection-queries';
import { CollectionSheet } from '@/features/collections/collection-sheet';
import { QueryBoundary } from '@/query/query-boundary';
import { Button } from '@/ui/button';
import { FormRadioList } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { ActionForm } from '../action-form';
import { defineBulkAction, type BulkActionFormProps } from '../bulk-action';

interface Params {
  groupId?: string | null;
  portfolioId?: string | null;
  label?: string;
}

const NO_COLLECTION = 'none';
const schema = z.object({ id: z.string().min(1, 'Choose one of the options.') });

function CollectionForm({
  kind,
  initialParams,
  onSubmit,
}: BulkActionFormProps<Params> & { kind: CollectionKind }): ReactNode {
  const { field, noun, label } = COLLECTION_TYPES[kind];
  const collectionsQuery = useCollectionsQuery(kind);
  const [isCreating, setIsCreating] = useState(false);
  const form = useSchemaForm({
    schema,
    defaultValues: { id: initialParams ? (initialParams[field] ?? NO_COLLECTION) : '' },
    onSubmit: ({ id }) =>
      onSubmit(
        id === NO_COLLECTION
          ? { [field]: null, label: `No ${noun}` }
          : { [field]: id, label: collectionsQuery.data?.find((item) => item.id === id)?.name },
      ),
  });
  return (
    <ActionForm form={form}>
      <QueryBoundary query={collectionsQuery}>
        {(collections) => (
          <FormRadioList
            form={form}
            name="id"
            label={label}
            options={[
              ...collections.map(({ id, name, domainCount }) => ({
                value: id,
                label: name,
                description: formatCount(domainCount, 'domain'),
              })),
              {
                value: NO_COLLECTION,
                label: `No ${noun}`,
                description: `Take the names out of their ${noun}`,
              },
            ]}
          />
        )}
      </QueryBoundary>
      <Row>
        <Button
          variant="link"
          icon={Plus}
          label={`New ${noun}`}
          requiresNetwork
          onPress={() => setIsCreating(true)}
        />
      </Row>
      {isCreating && (
        <CollectionSheet
          kind={kind}
          onSaved={({ id }) => form.api.setFieldValue('id', id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </ActionForm>
  );
}

export const collectionBulkActions = (['groups', 'portfolios'] as const).map((kind) => {
  const { noun, icon } = COLLECTION_TYPES[kind];
  return defineBulkAction<Params>({
    name: `assign_${noun}`,
    category: 'Organise',
    icon,
    title: `Assign ${noun}`,
    description: `Move names into or out of a ${noun}`,
    Form: (props) => <CollectionForm {...props} kind={kind} />,
    describeParams: ({ label }) => label ?? '',
  });
});
