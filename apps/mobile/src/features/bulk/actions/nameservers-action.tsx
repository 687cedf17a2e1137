import {
  areNameserversEqual,
  splitNameservers,
  summarizeNameservers,
} from '@domain-manager/core/names/nameservers';
import { nameserversSchema } from '@domain-manager/core/names/nameservers-schema';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { NameserverFields, trimNameservers } from '@/features/domain-detail/nameserver-fields';
import { useNameserverSetsQuery } from '@/features/domain-detail/nameserver-set-queries';
import { ErrorBanner } from '@/query/query-boundary';
import { Chip } from '@/ui/chip';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Row } from '@/ui/layout';
import { ActionForm } from '../action-form';
import { defineBulkAction, type BulkActionFormProps } from '../bulk-action';

const schema = z.object({ nameservers: nameserversSchema });
type Params = z.output<typeof schema>;

function NameserversForm({ initialParams, onSubmit }: BulkActionFormProps<Params>): ReactNode {
  const setsQuery = useNameserverSetsQuery();
  const form = useSchemaForm({
    schema,
    defaultValues: initialParams ?? { nameservers: ['', ''] },
    toInput: ({ nameservers }) => ({ nameservers: trimNameservers(nameservers) }),
    onSubmit,
  });
  const sets = setsQuery.data && [
    { id: 'default', name: 'Our nameservers', nameservers: setsQuery.data.defaultNameservers },
    ...setsQuery.data.items,
  ];
  return (
    <ActionForm form={form}>
      <ErrorBanner query={setsQuery} />
      <Row wrap>
        {sets?.map(({ id, name, nameservers }) => (
          <Chip
            key={id}
            label={name}
            selected={areNameserversEqual(nameservers, form.values.nameservers)}
            onPress={() => form.api.setFieldValue('nameservers', nameservers)}
          />
        ))}
      </Row>
      <NameserverFields form={form} name="nameservers" />
    </ActionForm>
  );
}

export const nameserversBulkAction = defineBulkAction<Params>({
  name: 'set_nameservers',
  category: 'Settings',
  icon: Server,
  title: 'Set nameservers',
  description: 'Point names to a host or parking service',
  Form: NameserversForm,
  describeParams: ({ nameservers }) => nameservers.join(', '),
  summarizeValue: (text) => summarizeNameservers(splitNameservers(text)),
  isMonospace: true,
});
