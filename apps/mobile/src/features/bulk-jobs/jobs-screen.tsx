import { formatCount } from '@domain-manager/core/text/format-count';
import { router } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { findBulkAction } from '@/features/bulk/bulk-actions';
import { openBulkUpdate } from '@/features/bulk/open-bulk-update';
import { PagedList } from '@/query/paged-list';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatDateTime } from '@/ui/format-date';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { getJobBadge, getJobTitle } from './describe-job';
import { useJobsQuery, type Job } from './job-queries';

function JobRow({ job }: { job: Job }): ReactNode {
  const progress =
    job.processedCount < job.totalCount ? `${formatCount(job.processedCount)} of ` : '';
  const time = formatDateTime(job.createdAt).replaceAll(' ', '\u00a0');
  return (
    <ListRow
      bordered
      icon={findBulkAction(job.action)?.icon ?? ListChecks}
      title={getJobTitle(job)}
      subtitle={`${progress}${formatCount(job.totalCount, 'domain')} · ${time}`}
      trailing={<Badge {...getJobBadge(job)} />}
      onPress={() => router.push(`/bulk-jobs/${job.id}`)}
    />
  );
}

export function JobsScreen(): ReactNode {
  const query = useJobsQuery();
  return (
    <Screen
      title="Bulk jobs"
      backHref="/account"
      scroll={false}
      actions={
        <Button
          variant="link"
          icon={Plus}
          label="New update"
          requiresNetwork
          onPress={() => openBulkUpdate()}
        />
      }
    >
      <PagedList
        query={query}
        renderItem={(job) => <JobRow job={job} />}
        emptyState={
          <EmptyState
            icon={ListChecks}
            title="No bulk updates yet"
            message="Change up to 10,000 domains at once. You review every update first and can undo it afterwards."
          >
            <Button
              variant="primary"
              label="Start a bulk update"
              requiresNetwork
              onPress={() => openBulkUpdate()}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
