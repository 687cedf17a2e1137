import { expect, vi } from 'vitest';
import { waitForJob } from './run-bulk-job';

export const NAMESERVERS = ['ns1.example.net', 'ns2.example.net'];
export const OTHER_NAMESERVERS = ['ns1.example.org', 'ns2.example.org'];
export const SET_NAMESERVERS = { action: 'set_nameservers', params: { nameservers: NAMESERVERS } };
export const DISABLE_AUTO_RENEW = { action: 'set_auto_renew', params: { autoRenew: false } };

export async function createPlan(account, change, selection = { filter: {} }) {
  return (await account.post('/v1/bulk-plans', { selection, ...change })).body;
}

export async function startJob(account, change, selection) {
  const plan = await createPlan(account, change, selection);
  return (await account.post('/v1/bulk-jobs', { planId: plan.id })).body;
}

export const runJob = async (account, ...request) =>
  waitForJob(account, await startJob(account, ...request));
export const sendCommand = async (account, job, command) =>
  (await account.post(`/v1/bulk-jobs/${job.id}/${command}`, {})).body;
export const runCommand = async (account, ...request) =>
  waitForJob(account, await sendCommand(account, ...request));
export const countDomains = async (account, query) =>
  (await account.get(`/v1/domains?${query}`)).body.totalCount;
export const listFailures = async (account, job) =>
  (await account.get(`/v1/bulk-jobs/${job.id}/items?result=failed`)).body.items;

/** Starts a nameserver job whose registry calls wait until `resumeRegistry` is called. */
export async function startBlockedJob({ context }, account) {
  let resumeRegistry;
  const resumption = new Promise((resolve) => (resumeRegistry = resolve));
  const { updateNameservers } = context.registry;
  const spy = vi
    .spyOn(context.registry, 'updateNameservers')
    .mockImplementation(async (...parameters) => {
      await resumption;
      return updateNameservers(...parameters);
    });
  const job = await startJob(account, SET_NAMESERVERS);
  await expect.poll(() => spy.mock.calls.length).toBeGreaterThan(0);
  return { job, resumeRegistry };
}
