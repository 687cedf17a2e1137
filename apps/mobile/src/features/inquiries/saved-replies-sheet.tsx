import { savedReplySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { useQuery } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { FormTextField } from '@/ui/form/form-fields';
import { FormSheet } from '@/ui/form/form-sheet';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { MessageField } from './message-field';

const queryKey = ['saved-replies'];

function NewReplySheet({
  initialBody,
  onClose,
}: {
  initialBody: string;
  onClose: () => void;
}): ReactNode {
  const saveReply = useApiMutation({
    mutationFn: (body: { title: string; body: string }) => api.post('/v1/saved-replies', { body }),
    invalidates: [queryKey],
    onSuccess: onClose,
  });
  const form = useSchemaForm({
    schema: savedReplySchema,
    defaultValues: { title: '', body: initialBody },
    onSubmit: (body) => saveReply.mutateAsync(body),
  });
  return (
    <FormSheet form={form} title="New saved reply" onClose={onClose}>
      <FormTextField form={form} name="title" label="Title" placeholder="Price is firm" autoFocus />
      <MessageField form={form} name="body" label="Text" />
    </FormSheet>
  );
}

interface SavedRepliesSheetProps {
  /** The text that is being written, offered as the next saved reply. */
  draftText: string;
  onSelect: (text: string) => void;
  onClose: () => void;
}

export function SavedRepliesSheet({
  draftText,
  onSelect,
  onClose,
}: SavedRepliesSheetProps): ReactNode {
  const [isAdding, setIsAdding] = useState(false);
  const [replyToDelete, setReplyToDelete] = useState<{ id: string; title: string }>();
  const query = useQuery({
    queryKey,
    queryFn: ({ signal }) => api.get('/v1/saved-replies', { signal }),
  });
  const deleteReply = useApiMutation({
    mutationFn: (id: string) => api.delete('/v1/saved-replies/{id}', { params: { path: { id } } }),
    invalidates: [queryKey],
    onSuccess: () => setReplyToDelete(undefined),
  });

  return (
    <Sheet
      title="Saved replies"
      onClose={onClose}
      footer={<Button label="New saved reply" requiresNetwork onPress={() => setIsAdding(true)} />}
    >
      <QueryBoundary query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="secondary">
              Save the answers you send often, and insert them with one tap.
            </Text>
          ) : (
            <Card divided>
              {items.map((reply) => (
                <ListRow
                  key={reply.id}
                  title={reply.title}
                  subtitle={
                    <Text variant="base" color="secondary" numberOfLines={2}>
                      {reply.body}
                    </Text>
                  }
                  onPress={() => onSelect(reply.body)}
                  actions={
                    <IconButton
                      icon={Trash}
                      label={`Delete ${reply.title}`}
                      requiresNetwork
                      onPress={() => setReplyToDelete(reply)}
                    />
                  }
                />
              ))}
            </Card>
          )
        }
      </QueryBoundary>
      {isAdding && <NewReplySheet initialBody={draftText} onClose={() => setIsAdding(false)} />}
      {replyToDelete && (
        <ConfirmDialog
          destructive
          title={`Delete "${replyToDelete.title}"?`}
          confirmLabel="Delete"
          loading={deleteReply.isPending}
          onConfirm={() => deleteReply.mutate(replyToDelete.id)}
          onClose={() => setReplyToDelete(undefined)}
        />
      )}
    </Sheet>
  );
}
