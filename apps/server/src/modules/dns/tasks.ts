import { defineTask } from '../../infrastructure/queue/tasks';

export interface DomainPayload {
  domainId: string;
}

/** Sends a stored zone to the provider that hosts it, after a change outside the pipeline. */
export const publishZoneTask = defineTask<DomainPayload>('publish_zone');

/** Copies the registry's DS records, for a name that arrived with an existing delegation. */
export const importDsRecordsTask = defineTask<DomainPayload>('import_ds_records');

/** Removes the previous holder's DS records, whose keys our nameservers do not have. */
export const clearDsRecordsTask = defineTask<DomainPayload>('clear_ds_records');
