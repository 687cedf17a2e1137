import { formatCount } from '@domain-manager/core/text/format-count';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { findBulkAction } from '@/features/bulk/bulk-actions';
import { ParamsText } from '@/features/bulk/params-text';
import { QueryBoundary } from '@/query/query-boundary';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { getJobBadge, getJobTitle } from './describe-job';
import { JobControls } from './job-controls';
import { JobFailures } from './job-failures';
import { JobProgress } from './job-progress';
import { useJobQuery, type Job } from './job-queries';

export function JobScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useJobQuery(id);
  const job = query.data;
  return (
    <Screen
      title={job ? getJobTitle(job) : 'Bulk update'}
      backHref="/bulk-jobs"
      actions={<Row role="status">{job && <Badge {...getJobBadge(job)} />}</Row>}
      footer={job && <JobControls key={job.id} job={job} />}
    >
      <QueryBoundary query={query}>{(loadedJob) => <JobDetails job={loadedJob} />}</QueryBoundary>
    </Screen>
  );
}

function JobDetails({ job }: { job: Job }): ReactNode {
  return (
    <>
      {!job.isInverse && <ParamsText action={findBulkAction(job.action)} params={job.params} />}
      <JobProgress job={job} />
      {job.finishedAt === null && <Notice message="The update continues if you close the app." />}
      {job.pendingCount > 0 && (
        <Notice
          tone="warning"
          message={`The registry has not answered for ${formatCount(job.pendingCount, 'name')} yet. We keep checking.`}
        />
      )}
      {job.undoJobId !== null && (
        <Notice
          message="You undid this update."
          action={
            <Button
              variant="link"
              label="View undo"
              onPress={() => router.push(`/bulk-jobs/${job.undoJobId}`)}
            />
          }
        />
      )}
      {job.failedCount > 0 && <JobFailures job={job} />}
    </>
  );
}
