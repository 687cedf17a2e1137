import {
  isMailRequired,
  type NotificationCategory,
} from '@domain-manager/core/notifications/notification-categories';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { CATEGORY_DETAILS } from './category-details';
import { PushPermissionPrompt } from './push-permission-prompt';
import { usePushPermissionQuery } from './use-push-notifications';

interface Channels {
  mailEnabled: boolean;
  pushEnabled: boolean;
}

const channelColumnStyle = { width: 52 };

function ChannelColumns({ mail, push }: { mail: ReactNode; push: ReactNode }): ReactNode {
  return (
    <Row gap={4}>
      <Column align="center" style={channelColumnStyle}>
        {mail}
      </Column>
      <Column align="center" style={channelColumnStyle}>
        {push}
      </Column>
    </Row>
  );
}

function PreferenceRow({
  category,
  ...savedChannels
}: Channels & { category: NotificationCategory }): ReactNode {
  const savePreference = useApiMutation({
    mutationFn: (body: Channels) =>
      api.put('/v1/notification-preferences/{category}', { params: { path: { category } }, body }),
    invalidates: [['notification-preferences']],
  });
  const channels = savePreference.isPending ? savePreference.variables : savedChannels;
  const { label, description } = CATEGORY_DETAILS[category];
  return (
    <ListRow
      title={label}
      subtitle={description}
      actions={
        <ChannelColumns
          mail={
            isMailRequired(category) ? (
              <Text variant="compact" color="secondary">
                Always
              </Text>
            ) : (
              <Switch
                hideLabel
                requiresNetwork
                label={`${label} by e-mail`}
                value={channels.mailEnabled}
                onChange={(mailEnabled) => savePreference.mutate({ ...channels, mailEnabled })}
              />
            )
          }
          push={
            <Switch
              hideLabel
              requiresNetwork
              label={`${label} by push`}
              value={channels.pushEnabled}
              onChange={(pushEnabled) => savePreference.mutate({ ...channels, pushEnabled })}
            />
          }
        />
      }
    />
  );
}

export function NotificationSettingsScreen(): ReactNode {
  const { data: permission } = usePushPermissionQuery();
  const query = useQuery({
    queryKey: ['notification-preferences'],
    queryFn: ({ signal }) => api.get('/v1/notification-preferences', { signal }),
  });
  return (
    <Screen
      title="Notification settings"
      backHref="/notifications"
      toolbar={<PushPermissionPrompt />}
    >
      {permission === 'denied' && (
        <Notice
          title="Push is off on this device"
          message="You still get notifications and the unread badge inside the app."
        >
          <ButtonRow>
            <Button label="Open device settings" onPress={() => void Linking.openSettings()} />
          </ButtonRow>
        </Notice>
      )}
      <QueryBoundary query={query}>
        {({ items }) => (
          <Card divided>
            <ListRow
              title={
                <Text variant="base" color="secondary">
                  Tell me about
                </Text>
              }
              actions={
                <ChannelColumns
                  mail={
                    <Text variant="compact" color="secondary">
                      E-mail
                    </Text>
                  }
                  push={
                    <Text variant="compact" color="secondary">
                      Push
                    </Text>
                  }
                />
              }
            />
            {items.map((preference) => (
              <PreferenceRow key={preference.category} {...preference} />
            ))}
          </Card>
        )}
      </QueryBoundary>
      <Text variant="base" color="secondary">
        Push goes to the phones on which you are signed in. E-mails that protect your names are
        always sent.
      </Text>
    </Screen>
  );
}
