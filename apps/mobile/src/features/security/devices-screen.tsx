import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { ApiResponse } from '@/api/api-response';
import { api } from '@/api/client';
import { QueryBoundary } from '@/query/query-boundary';
import { useApiMutation } from '@/query/use-api-mutation';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { formatAge } from '@/ui/format-date';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { SECURITY_KEY } from './security-queries';

type Device = ApiResponse<'get', '/v1/security/devices'>['items'][number];

export function DevicesScreen(): ReactNode {
  const [target, setTarget] = useState<Device | 'others'>();
  const query = useQuery({
    queryKey: [...SECURITY_KEY, 'devices'],
    queryFn: ({ signal }) => api.get('/v1/security/devices', { signal }),
    meta: { refetchOn: ['sessions'] },
  });
  const revokeDevices = useApiMutation({
    mutationFn: (device: Device | 'others') =>
      device === 'others'
        ? api.post('/v1/security/devices/revoke-others')
        : api.delete('/v1/security/devices/{id}', { params: { path: { id: device.id } } }),
    invalidates: [SECURITY_KEY],
    successMessage: (_data, device) =>
      device === 'others' ? 'Other devices removed' : 'Device removed',
    onSuccess: () => setTarget(undefined),
  });
  const otherDevices = query.data?.items.filter((device) => !device.isCurrent) ?? [];
  const removesBiometrics = (target === 'others' ? otherDevices : [target]).some(
    (device) => device?.hasBiometrics,
  );

  return (
    <Screen title="Devices" backHref="/security">
      <Text color="secondary">
        Remove any device that you don&apos;t recognise or no longer have.
      </Text>
      <QueryBoundary query={query}>
        {({ items }) => (
          <Card divided>
            {items.map((device) => (
              <DeviceRow key={device.id} device={device} onRemove={() => setTarget(device)} />
            ))}
          </Card>
        )}
      </QueryBoundary>
      {otherDevices.length > 0 && (
        <Row>
          <Button
            label="Remove all other devices"
            requiresNetwork
            onPress={() => setTarget('others')}
          />
        </Row>
      )}
      {target && (
        <ConfirmDialog
          title={target === 'others' ? 'Remove all other devices?' : `Remove ${target.name}?`}
          message={`A removed device is signed out at once.${removesBiometrics ? ' Its biometrics stop working too, so keep your recovery codes at hand.' : ''}`}
          confirmLabel="Remove"
          destructive
          loading={revokeDevices.isPending}
          onConfirm={() => revokeDevices.mutate(target)}
          onClose={() => setTarget(undefined)}
        />
      )}
    </Screen>
  );
}

function DeviceRow({ device, onRemove }: { device: Device; onRemove: () => void }): ReactNode {
  const lastUse = device.isCurrent ? 'In use now' : `Last used ${formatAge(device.lastUsedAt)}`;
  return (
    <ListRow
      title={
        <Row gap={6} wrap>
          <Text weight="medium">{device.name}</Text>
          {device.isCurrent && <Badge tone="accent" label="This device" />}
          {device.hasBiometrics && <Badge tone="success" label="Biometrics" />}
          {!device.isSignedIn && <Badge label="Signed out" />}
        </Row>
      }
      subtitle={`${lastUse} · ${device.lastAddress}`}
      actions={
        !device.isCurrent && (
          <Button
            variant="link"
            label="Remove"
            accessibilityLabel={`Remove ${device.name}`}
            requiresNetwork
            onPress={onRemove}
          />
        )
      }
    />
  );
}
