import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { ItemPreview } from '@/features/bulk/item-preview';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Checkbox } from '@/ui/checkbox';
import { DomainName } from '@/ui/domain-name';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { useExportFailures, useJobCommand, useJobFailuresQuery, type Job } from './job-queries';

export function JobFailures({ job }: { job: Job }): ReactNode {
  const failuresQuery = useJobFailuresQuery(job.id);
  const exportFailures = useExportFailures(job.id);
  const [includeInUse, setIncludeInUse] = useState(false);
  const retryJob = useJobCommand(job.id, 'retry', includeInUse);
  const hasNamesInUse = failuresQuery.data?.items.some(
    ({ errorCode }) => errorCode === 'domain_in_use',
  );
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
      {hasNamesInUse && job.retryJobId === null && (
        <Checkbox
          label="Include names in use when retrying"
          description="Their website or mail could stop."
          value={includeInUse}
          onChange={setIncludeInUse}
        />
      )}
      <ButtonRow>
        <Button
          icon={Download}
          label="Export failures"
          requiresNetwork
          loading={exportFailures.isPending}
          onPress={() => exportFailures.mutate()}
        />
        {job.retryJobId === null ? (
          <Button
            icon={RotateCw}
            label={`Retry ${formatCount(job.failedCount)}`}
            requiresNetwork
            disabled={job.finishedAt === null}
            loading={retryJob.isPending}
            onPress={() => retryJob.mutate()}
          />
        ) : (
          <Button label="View retry" onPress={() => router.push(`/bulk-jobs/${job.retryJobId}`)} />
        )}
      </ButtonRow>
    </Column>
  );
}
