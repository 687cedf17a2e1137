import { formatCount } from '@domain-manager/core/text/format-count';
import { findBulkAction } from '@/features/bulk/bulk-actions';
import { formatDuration } from '@/features/bulk/format-duration';
import type { Tone } from '@/ui/tokens';
import type { Job } from './job-queries';

export function getJobTitle(job: Job): string {
  const title = findBulkAction(job.action)?.title ?? 'Bulk update';
  if (job.isInverse) return `Undo: ${title}`;
  return { update: title, retry: `Retry: ${title}`, undo: `Redo: ${title}` }[job.kind];
}

export function getJobBadge(job: Job): { label: string; tone: Tone } {
  if (job.status === 'cancelled') return { label: 'Cancelled', tone: 'neutral' };
  if (job.status === 'finished') {
    return job.failedCount > 0
      ? { label: `${formatCount(job.failedCount)} failed`, tone: 'danger' }
      : { label: 'Finished', tone: 'success' };
  }
  if (job.isCancelRequested) return { label: 'Stopping', tone: 'warning' };
  return job.status === 'queued'
    ? { label: 'Queued', tone: 'neutral' }
    : { label: 'Running', tone: 'accent' };
}

export function describeJobTime({
  status,
  startedAt,
  finishedAt,
  estimatedSecondsLeft,
}: Job): string {
  if (startedAt === null) return status === 'queued' ? 'Waiting to start' : 'Never started';
  if (finishedAt === null) {
    return estimatedSecondsLeft === null
      ? 'Estimating time left'
      : `About ${formatDuration(estimatedSecondsLeft)} left`;
  }
  const seconds = Math.max(1, Math.round((Date.parse(finishedAt) - Date.parse(startedAt)) / 1000));
  const duration = seconds < 60 ? formatCount(seconds, 'second') : formatDuration(seconds);
  return `${status === 'cancelled' ? 'Stopped after' : 'Took'} ${duration}`;
}
