import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { ItemPreview } from '@/features/bulk/item-preview';
import { Button } from '@/ui/button';
import { DomainName } from '@/ui/domain-name';
import { formatCount } from '@/ui/format-count';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useExportFailures, useJobCommand, useJobFailures, type Job } from './job-queries';

export function JobFailures({ job }: { job: Job }): ReactNode {
  const failuresQuery = useJobFailures(job.id);
  const exportFailures = useExportFailures(job.id);
  const retryJob = useJobCommand(job.id, 'retry');
  return (
    <Column gap={12}>
      <ItemPreview
        title="Failures"
        query={failuresQuery}
        renderItem={({ name, error }) => (
          <ListRow
            leading={<Icon icon={CircleX} color="danger" />}
            title={<DomainName name={name} />}
            subtitle={error}
            onPress={() => router.push(`/domains/${name}`)}
          />
        )}
      />
      <Row>
        <Button
          fill
          icon={Download}
          label="Export failures"
          requiresNetwork
          loading={exportFailures.isPending}
          onPress={() => exportFailures.mutate()}
        />
        {job.retryJobId === null ? (
          <Button
            fill
            icon={RotateCw}
            label={`Retry ${formatCount(job.failedCount)}`}
            requiresNetwork
            disabled={job.finishedAt === null}
            loading={retryJob.isPending}
            onPress={() => retryJob.mutate()}
          />
        ) : (
          <Button
            fill
            label="View retry"
            onPress={() => router.push(`/bulk-jobs/${job.retryJobId}`)}
          />
        )}
      </Row>
    </Column>
  );
}
