import { defineTask } from '../../infrastructure/queue/tasks';

/** Sends an edited contact to the registry for each domain after `afterName` that uses it. */
export const publishContactTask = defineTask<{
  userId: string;
  contactId: string;
  afterName: string;
}>('publish-contact');
