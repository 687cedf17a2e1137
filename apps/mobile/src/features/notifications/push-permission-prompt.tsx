import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { usePushPermissionQuery } from './use-push-notifications';

export function PushPermissionPrompt(): ReactNode {
  const { push } = usePlatform();
  const { data: permission } = usePushPermissionQuery();
  const requestPermission = useApiMutation({
    mutationFn: () => push.requestPermission(),
    invalidates: [['push-permission']],
  });
  if (permission !== 'undetermined') return null;
  return (
    <Column padding={12}>
      <Notice
        tone="accent"
        icon={BellRing}
        title="Get alerts on this device"
        action={<Button label="Turn on" onPress={() => requestPermission.mutate()} />}
      />
    </Column>
  );
}
