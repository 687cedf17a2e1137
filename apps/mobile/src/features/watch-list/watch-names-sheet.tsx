import { parseNameList } from '@domain-manager/core/names/parse-name-list';
import { formatCount } from '@domain-manager/core/text/format-count';
import { MAX_WATCHED_NAME_COUNT } from '@domain-manager/core/watch-list/watched-name-schema';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { api } from '@/api/client';
import { NameIssues } from '@/features/external-domains/name-issues';
import { runForEach } from '@/features/item-actions/run-for-each';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Notice } from '@/ui/notice';

function findListProblem(list: ReturnType<typeof parseNameList>): string | undefined {
  if (!list.ok) return list.message;
  if (list.inferredColumnNumber !== undefined) return 'Put one name on each line.';
  const [invalidEntry] = list.invalidEntries;
  if (invalidEntry) return `${invalidEntry.input}: ${invalidEntry.message}`;
  if (list.names.length === 0) return 'Enter at least one name.';
  return list.names.length > MAX_WATCHED_NAME_COUNT
    ? `You can watch up to ${MAX_WATCHED_NAME_COUNT} names.`
    : undefined;
}

const schema = z.object({
  names: z.string().transform((text, context) => {
    const list = parseNameList(text);
    const message = findListProblem(list);
    if (message) context.addIssue({ code: 'custom', message });
    return list.ok ? list.names : z.NEVER;
  }),
});

export function WatchNamesSheet({ onClose }: { onClose: () => void }): ReactNode {
  const watchNames = useApiMutation({
    mutationFn: (names: string[]) =>
      runForEach(names, (name) => api.post('/v1/watched-names', { body: { name } })),
    invalidates: [['watch-list']],
    onSuccess: ({ failures }) => failures.length === 0 && onClose(),
  });
  const form = useSchemaForm({
    schema,
    defaultValues: { names: '' },
    onSubmit: ({ names }) => watchNames.mutateAsync(names),
  });
  const { succeededItems = [], failures = [] } = watchNames.data ?? {};
  return (
    <FormSheet form={form} title="Watch names" submitLabel="Watch" onClose={onClose}>
      <FormTextField
        form={form}
        name="names"
        label="Domain names"
        placeholder="example.com"
        hint="One name, or a pasted list."
        multiline
        numberOfLines={4}
        autoFocus
      />
      {failures.length > 0 && (
        <Notice
          tone="warning"
          message={
            succeededItems.length === 0
              ? 'No name was added.'
              : `${formatCount(succeededItems.length, 'name')} added. The others were not.`
          }
        />
      )}
      <NameIssues issues={failures.map(({ item, message }) => ({ name: item, message }))} />
    </FormSheet>
  );
}
