import type { ReactNode } from 'react';
import { Text } from '@/ui/text';
import type { BulkAction } from './bulk-action';

export function ParamsText({
  action,
  params,
}: {
  action: BulkAction | undefined;
  params: unknown;
}): ReactNode {
  const text = params ? action?.describeParams(params) : undefined;
  if (!text) return null;
  return (
    <Text variant={action?.isMonospace ? 'mono' : 'base'} color="secondary" numberOfLines={4}>
      {text}
    </Text>
  );
}
