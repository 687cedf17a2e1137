import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Card } from '@/ui/card';
import { DomainName } from '@/ui/domain-name';
import { Text } from '@/ui/text';

const SAMPLE_NAME_COUNT = 8;

export function NameSample({ names }: { names: readonly string[] }): ReactNode {
  const remainingCount = names.length - SAMPLE_NAME_COUNT;
  return (
    <Card>
      {names.length === 0 && <Text color="secondary">No names match. Remove a filter.</Text>}
      {names.slice(0, SAMPLE_NAME_COUNT).map((name) => (
        <DomainName key={name} name={name} />
      ))}
      {remainingCount > 0 && <Text color="secondary">and {formatCount(remainingCount)} more</Text>}
    </Card>
  );
}
