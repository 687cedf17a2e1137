import { defineTask } from '../../infrastructure/queue/tasks';
import type { ChangeRequest } from '../domains/changes/change-request';

/** Applies the registry's state to the transfers in of these names that await approval. */
export const syncTransfersInTask = defineTask<{ names: string[] }>('sync-transfers-in');

/** Handled by the sales module, which delivers any of these names that a buyer has paid for. */
export const deliverArrivedNamesTask = defineTask<{ names: string[] }>('deliver-arrived-names');

export interface ConfigureDomainsPayload {
  request: ChangeRequest;
  domainIds: string[];
  attemptCount: number;
}

/** Runs one action of the change pipeline on domains whose transfer in has completed. */
export const configureDomainsTask = defineTask<ConfigureDomainsPayload>(
  'configure-transferred-domains',
);
