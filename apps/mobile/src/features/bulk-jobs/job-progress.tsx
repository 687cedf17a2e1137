import { formatCount } from '@domain-manager/core/text/format-count';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { formatDateTime } from '@/ui/format-date';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { StatTiles } from '@/ui/stat-tiles';
import { Text } from '@/ui/text';
import { describeJobTime } from './describe-job';
import type { Job } from './job-queries';

export function JobProgress({ job }: { job: Job }): ReactNode {
  const { totalCount, processedCount, succeededCount, failedCount } = job;
  const percentage = totalCount === 0 ? 100 : Math.floor((100 * processedCount) / totalCount);
  const totalText = `of ${formatCount(totalCount)} processed`;
  return (
    <>
      <Column gap={12}>
        <Row align="baseline">
          <Row
            fill
            wrap
            accessible
            role="group"
            aria-label={`${formatCount(processedCount)} ${totalText}`}
            align="baseline"
          >
            <Text variant="display">{formatCount(processedCount)}</Text>
            <Text color="secondary">{totalText}</Text>
          </Row>
          <Text weight="semibold">{percentage}%</Text>
        </Row>
        <ProgressBar
          label="Progress"
          value={processedCount}
          max={totalCount}
          failedValue={failedCount}
        />
        <Row wrap justify="space-between">
          <Row gap={6}>
            <Icon icon={Clock} size={14} />
            <Text variant="base" weight="medium">
              {describeJobTime(job)}
            </Text>
          </Row>
          <Text variant="base" color="secondary">
            {formatDateTime(job.createdAt)}
          </Text>
        </Row>
      </Column>
      <StatTiles
        tiles={[
          {
            label: 'succeeded',
            value: formatCount(succeededCount),
            color: succeededCount > 0 ? 'success' : 'text',
          },
          {
            label: 'failed',
            value: formatCount(failedCount),
            color: failedCount > 0 ? 'danger' : 'text',
          },
          {
            label: job.status === 'cancelled' ? 'not started' : 'remaining',
            value: formatCount(totalCount - processedCount),
          },
        ]}
      />
    </>
  );
}
