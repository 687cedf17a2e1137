import type { ServerModule } from '../../infrastructure/server-module';
import { domainTransitionHooks } from '../domains/domain-transitions';
import { processExportBatch, processExportTask } from './process-export';
import { pruneAuthCodes } from './prune-auth-codes';
import { handleDomainDepartures, rotateAuthCodes, rotateAuthCodesTask } from './rotate-auth-codes';
import { registerAuthCodeRoutes } from './routes';

export const authCodesModule: ServerModule = {
  routes: [registerAuthCodeRoutes],
  tasks: [
    processExportTask.createHandler(processExportBatch),
    rotateAuthCodesTask.createHandler(rotateAuthCodes),
  ],
  schedules: [pruneAuthCodes],
  extensions: [domainTransitionHooks.provide(handleDomainDepartures)],
};
