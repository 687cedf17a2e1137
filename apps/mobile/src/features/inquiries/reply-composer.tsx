import { replySchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { useApiMutation } from '@/query/use-api-mutation';
import { FormError } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { UnsavedChangesGuard } from '@/ui/unsaved-changes-guard';
import { SavedRepliesSheet } from './saved-replies-sheet';
import { MessageField } from './message-field';

export function ReplyComposer({ inquiryId }: { inquiryId: string }): ReactNode {
  const [isChoosingReply, setIsChoosingReply] = useState(false);
  const sendReply = useApiMutation({
    mutationFn: (body: { message: string }) =>
      api.post('/v1/inquiries/{id}/messages', { params: { path: { id: inquiryId } }, body }),
    invalidates: [['inquiries']],
  });
  const form = useSchemaForm({
    schema: replySchema,
    defaultValues: { message: '' },
    async onSubmit(body): Promise<void> {
      await sendReply.mutateAsync(body);
      form.api.reset();
    },
  });
  // A browser's text area does not grow with its content.
  const isLong = /\n|.{24}/.test(form.values.message);

  function insertText(text: string): void {
    form.api.setFieldValue('message', (message) => `${message}\n\n${text}`.trimStart());
    setIsChoosingReply(false);
  }

  return (
    <>
      <FormError form={form} />
      <Row align="flex-end">
        <IconButton
          variant="secondary"
          icon={MessageSquareQuote}
          label="Saved replies"
          requiresNetwork
          onPress={() => setIsChoosingReply(true)}
        />
        <MessageField
          form={form}
          name="message"
          label="Reply"
          placeholder="Write a reply"
          hideLabel
          fill
          numberOfLines={isLong ? 4 : 1}
          requiresNetwork
        />
        <IconButton
          variant={form.isDirty ? 'primary' : 'secondary'}
          icon={Send}
          label="Send reply"
          disabled={!form.isDirty || form.isSubmitting}
          requiresNetwork
          onPress={form.submit}
        />
      </Row>
      <UnsavedChangesGuard enabled={form.isDirty} />
      {isChoosingReply && (
        <SavedRepliesSheet
          draftText={form.values.message}
          onSelect={insertText}
          onClose={() => setIsChoosingReply(false)}
        />
      )}
    </>
  );
}
