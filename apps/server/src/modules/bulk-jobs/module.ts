import type { ServerModule } from '../../infrastructure/server-module';
import { registerJobRoutes } from './job-routes';
import { deleteExpiredPlans } from './plan';
import { registerPlanRoutes } from './plan-routes';
import { runJob } from './run-job';
import { runJobTask } from './tasks';

export const bulkJobsModule: ServerModule = {
  routes: [registerPlanRoutes, registerJobRoutes],
  tasks: [runJobTask.createHandler(runJob)],
  schedules: [{ name: 'delete-expired-bulk-plans', cron: '17 * * * *', run: deleteExpiredPlans }],
};
