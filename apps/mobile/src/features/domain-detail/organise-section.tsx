import { notesSchema } from '@domain-manager/core/domains/domain-schemas';
import { useState, type ReactNode } from 'react';
import {
  COLLECTION_KINDS,
  COLLECTION_TYPES,
  useCollectionsQuery,
  type CollectionKind,
} from '@/features/collections/collection-queries';
import { CollectionSheet } from '@/features/collections/collection-sheet';
import { useUpdateDomain, type Domain } from '@/features/domains/domain-queries';
import { useIsOffline } from '@/query/connectivity';
import { Button } from '@/ui/button';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { KeyValueRow } from '@/ui/key-value-row';
import { Section } from '@/ui/section';
import { Select } from '@/ui/select';
import { Text } from '@/ui/text';
import type { DomainViewProps } from './use-domain-detail';

const CREATE_OPTION = 'create';

export function OrganiseSection({ row, domain }: DomainViewProps): ReactNode {
  const [isEditingNotes, setIsEditingNotes] = useState(false);
  const isOffline = useIsOffline();
  return (
    <Section title="Organise" gap={0}>
      {COLLECTION_KINDS.map((kind) => (
        <CollectionRow key={kind} kind={kind} row={row} />
      ))}
      <KeyValueRow label="Notes">
        {isOffline && !domain ? (
          <Text color="secondary">Not saved on this device</Text>
        ) : (
          <Button
            variant="link"
            label={domain?.notes ? 'Edit notes' : 'Add notes'}
            requiresNetwork
            disabled={!domain}
            onPress={() => setIsEditingNotes(true)}
          />
        )}
      </KeyValueRow>
      {domain?.notes ? <Text selectable>{domain.notes}</Text> : null}
      {domain && isEditingNotes && (
        <NotesSheet domain={domain} onClose={() => setIsEditingNotes(false)} />
      )}
    </Section>
  );
}

function CollectionRow({
  kind,
  row,
}: Pick<DomainViewProps, 'row'> & { kind: CollectionKind }): ReactNode {
  const { field, label, noun } = COLLECTION_TYPES[kind];
  const collections = useCollectionsQuery(kind).data ?? [];
  const updateDomain = useUpdateDomain(row.name);
  const [isCreating, setIsCreating] = useState(false);
  const assignCollection = (id: string | null): void => updateDomain.mutate({ [field]: id });
  return (
    <KeyValueRow label={label}>
      <Select
        variant="inline"
        label={label}
        requiresNetwork
        value={updateDomain.isPending ? (updateDomain.variables[field] ?? null) : row[field]}
        options={[
          { value: null, label: 'None' },
          ...collections.map(({ id, name }) => ({ value: id, label: name })),
          { value: CREATE_OPTION, label: `New ${noun}…` },
        ]}
        onChange={(value) =>
          value === CREATE_OPTION ? setIsCreating(true) : assignCollection(value)
        }
      />
      {isCreating && (
        <CollectionSheet
          kind={kind}
          onSaved={({ id }) => assignCollection(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </KeyValueRow>
  );
}

function NotesSheet({ domain, onClose }: { domain: Domain; onClose: () => void }): ReactNode {
  const updateDomain = useUpdateDomain(domain.name, 'Notes saved');
  const form = useSchemaForm({
    schema: notesSchema,
    defaultValues: { notes: domain.notes },
    onSubmit: (changes) => updateDomain.mutateAsync(changes).then(onClose),
  });
  return (
    <FormSheet form={form} title="Edit notes" onClose={onClose}>
      <FormTextField
        form={form}
        name="notes"
        label="Notes"
        hint="Only you can see these."
        multiline
        numberOfLines={6}
        autoCapitalize="sentences"
        autoCorrect
        autoFocus
      />
    </FormSheet>
  );
}
