import { defineTask } from '../../infrastructure/queue/tasks';
import type { ChangeRequest, ChangeTarget } from './changes/change-request';

export const publishMovedDomainsTask = defineTask<{ domainIds: string[] }>('publish-moved-domains');

export interface ResumeChangePayload {
  request: ChangeRequest;
  target: ChangeTarget;
  attemptCount: number;
}

/** Finishes a single edit whose registry call timed out or whose process died. */
export const resumeChangeTask = defineTask<ResumeChangePayload>('resume-domain-change');
