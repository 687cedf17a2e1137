import { toDisplayName } from '@domain-manager/core/names/display-name';
import { formatCount } from '@domain-manager/core/text/format-count';
import type { ReactNode } from 'react';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';

const MAX_ROW_COUNT = 50;

export function NameIssues({ issues }: { issues: { name: string; message: string }[] }): ReactNode {
  if (issues.length === 0) return null;
  const omittedCount = issues.length - MAX_ROW_COUNT;
  return (
    <Card divided>
      {issues.slice(0, MAX_ROW_COUNT).map(({ name, message }, index) => (
        <ListRow key={index} title={toDisplayName(name)} subtitle={message} />
      ))}
      {omittedCount > 0 && <ListRow title={`And ${formatCount(omittedCount)} more`} />}
    </Card>
  );
}
