import { toDisplayName } from '@domain-manager/core/names/display-name';
import { describeNames } from '@domain-manager/core/orders/describe-names';
import { formatCount } from '@domain-manager/core/text/format-count';
import { pushRecipientSchema } from '@domain-manager/core/transfers/transfer-schemas';
import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import type { BulkSelection } from '@/features/bulk/open-bulk-update';
import { VerifyEmailNotice } from '@/features/security/verify-email-notice';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { FooterActions } from '@/ui/footer-actions';
import { FormError, FormTextField, SubmitButton } from '@/ui/form/form-fields';
import { useSchemaForm } from '@/ui/form/use-schema-form';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { VirtualList } from '@/ui/virtual-list';
import { usePushRequest } from './open-push';

const TITLE = 'Move to another account';
const PUSHES_HREF = '/transfers?tab=accounts';

function PartialResult({ push }: { push: ApiResponse<'post', '/v1/domain-pushes'> }): ReactNode {
  return (
    <Screen
      title={TITLE}
      backHref="/domains"
      scroll={false}
      footer={
        <FooterActions>
          <Button variant="primary" label="Done" onPress={() => router.replace(PUSHES_HREF)} />
        </FooterActions>
      }
    >
      <Column padding={16}>
        <Notice
          tone="warning"
          title={`${formatCount(push.domainCount, 'name')} offered to ${push.recipientEmail}`}
          message={`${formatCount(push.rejectedItems.length, 'name was', 'names were')} left out.`}
        />
      </Column>
      <VirtualList
        data={push.rejectedItems}
        renderItem={({ item }) => (
          <ListRow bordered title={toDisplayName(item.name)} subtitle={item.message} />
        )}
      />
    </Screen>
  );
}

function PushForm({
  selection,
  domainCount,
}: {
  selection: BulkSelection;
  domainCount: number;
}): ReactNode {
  const createPush = useApiMutation({
    mutationFn: ({ recipientEmail }: { recipientEmail: string }) =>
      api.post('/v1/domain-pushes', { body: { recipientEmail, selection } }),
    invalidates: [['transfers']],
    successMessage: 'Offer sent',
  });
  const form = useSchemaForm({
    schema: pushRecipientSchema,
    defaultValues: { recipientEmail: '' },
    onSubmit: (body) => createPush.mutateAsync(body),
  });
  if (createPush.data) {
    return createPush.data.rejectedItems.length > 0 ? (
      <PartialResult push={createPush.data} />
    ) : (
      <Redirect href={PUSHES_HREF} />
    );
  }

  const firstDomainName = 'names' in selection ? selection.names[0] : undefined;
  return (
    <Screen
      title={TITLE}
      backHref="/domains"
      footer={
        <>
          <FormError form={form} />
          <FooterActions>
            <SubmitButton form={form} label={`Offer ${formatCount(domainCount, 'name')}`} />
          </FooterActions>
        </>
      }
    >
      <VerifyEmailNotice />
      <Text variant="title">
        {firstDomainName
          ? describeNames(firstDomainName, domainCount)
          : formatCount(domainCount, 'name')}
      </Text>
      <FormTextField
        form={form}
        name="recipientEmail"
        label="Recipient's e-mail"
        hint="The address with which they sign in here."
        inputMode="email"
      />
      <Notice
        tone="warning"
        title="The recipient becomes the owner"
        message="The move is free, and DNS records and forwarding go along. You can cancel it until they accept. After that, only they can move it back."
      />
    </Screen>
  );
}

export function CreatePushScreen(): ReactNode {
  const { selection, domainCount } = usePushRequest();
  return selection ? (
    <PushForm selection={selection} domainCount={domainCount} />
  ) : (
    <Redirect href="/domains" />
  );
}
