import { savedFilterSchema } from '@domain-manager/core/domains/domain-schemas';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { z } from 'zod';
import { api } from '@/api/client';
import { ErrorBanner } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Card } from '@/ui/card';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { useListState } from '../list/list-store';
import { useSavedFiltersQuery } from './saved-filter-queries';

/** Saves the list's current filter and sort under a name, and deletes saved ones. */
export function SavedFiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const filter = useListState((state) => state.filter);
  const sort = useListState((state) => state.sort);
  const expiresWithinDays = useListState((state) => state.expiresWithinDays);
  const query = useSavedFiltersQuery();
  const saveFilter = useApiMutation({
    mutationFn: (body: z.output<typeof savedFilterSchema>) =>
      api.post('/v1/saved-filters', { body }),
    invalidates: [['saved-filters']],
    successMessage: 'Filter saved',
    onSuccess: onClose,
  });
  const deleteFilter = useApiMutation({
    mutationFn: (id: string) => api.delete('/v1/saved-filters/{id}', { params: { path: { id } } }),
    invalidates: [['saved-filters']],
    successMessage: 'Saved filter deleted',
  });
  const form = useSchemaForm({
    schema: savedFilterSchema,
    defaultValues: { name: '' },
    toInput: ({ name }) => ({ name, filter, sort, expiresWithinDays }),
    onSubmit: (body) => saveFilter.mutateAsync(body),
  });
  return (
    <FormSheet form={form} title="Save this filter" onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label="Filter name"
        hint="It appears above the list, on all your devices."
        autoCapitalize="sentences"
        autoFocus
      />
      <ErrorBanner query={query} />
      {query.data && query.data.length > 0 && (
        <Section title="Saved filters">
          <Card divided>
            {query.data.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                actions={
                  <IconButton
                    icon={Trash2}
                    label={`Delete ${name}`}
                    color="secondary"
                    requiresNetwork
                    disabled={deleteFilter.isPending}
                    onPress={() => deleteFilter.mutate(id)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </FormSheet>
  );
}
