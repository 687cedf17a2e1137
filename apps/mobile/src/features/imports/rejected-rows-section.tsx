import { formatCount } from '@domain-manager/core/text/format-count';
import { formatCsv } from '@domain-manager/core/text/format-csv';
import type { ReactNode } from 'react';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import type { ImportResult } from './import-requests';

const VISIBLE_ROW_COUNT = 5;

interface RejectedRowsSectionProps {
  rejections: Pick<ImportResult, 'rejectedCount' | 'rejectedRows'>;
  description: string;
}

export function RejectedRowsSection({
  rejections: { rejectedCount, rejectedRows: rows },
  description,
}: RejectedRowsSectionProps): ReactNode {
  const { files } = usePlatform();
  const saveReport = useApiMutation({
    mutationFn: () =>
      files.saveFile({
        name: 'import-problems.csv',
        mimeType: 'text/csv',
        content: formatCsv(
          ['Line', 'Problem'],
          rows.map(({ line, reason }) => [line, reason]),
        ),
      }),
  });
  if (rows.length === 0) return null;
  return (
    <Section
      title={`${formatCount(rejectedCount, 'row')} to fix`}
      description={description}
      action={
        rows.length > VISIBLE_ROW_COUNT && (
          <Button
            variant="link"
            label={
              rows.length < rejectedCount
                ? `Save the first ${formatCount(rows.length, 'row')}`
                : 'Save the full list'
            }
            onPress={() => saveReport.mutate()}
          />
        )
      }
    >
      <Card divided>
        {rows.slice(0, VISIBLE_ROW_COUNT).map(({ line, reason }, index) => (
          <ListRow
            key={index}
            title={`Line ${line}`}
            subtitle={
              <Text variant="base" color="secondary">
                {reason}
              </Text>
            }
          />
        ))}
      </Card>
    </Section>
  );
}
