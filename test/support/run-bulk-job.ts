import { vi } from 'vitest';
import { readBody } from './read-body';

export function waitForJob(owner, { id }) {
  return vi.waitUntil(
    async () => {
      const job = await readBody(owner.get(`/v1/bulk-jobs/${id}`));
      return job.finishedAt && job;
    },
    { timeout: 60_000, interval: 20 },
  );
}

export async function planBulkJob(owner, names, action, params) {
  return readBody(owner.post('/v1/bulk-plans', { selection: { names }, action, params }));
}

/** Returns the finished job, or null when the plan changes nothing. `planPatch` includes domains in use. */
export async function runBulkJob(owner, names, action, params, planPatch) {
  let plan = await planBulkJob(owner, names, action, params);
  if (planPatch) plan = await readBody(owner.patch(`/v1/bulk-plans/${plan.id}`, planPatch));
  if (plan.changeCount === 0) return null;
  return waitForJob(owner, await readBody(owner.post('/v1/bulk-jobs', { planId: plan.id })));
}

export async function revertBulkJob(owner, job) {
  return waitForJob(owner, await readBody(owner.post(`/v1/bulk-jobs/${job.id}/revert`, {})));
}
