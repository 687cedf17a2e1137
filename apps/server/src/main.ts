import { Argument, program } from 'commander';
import { migrateDatabase } from './infrastructure/database/migrate-database';
import { startMetricsServer } from './infrastructure/metrics';
import { runProcess } from './infrastructure/run-process';
import {
  createProductionServer,
  MIGRATIONS_DIRECTORY,
  processSettings,
} from './create-production-server';

const [role] = program
  .description('Runs the API and a worker, or only one of them.')
  .addArgument(new Argument('[role]').choices(['api', 'worker']))
  .parse().args;

await runProcess(async () => {
  const server = await createProductionServer(process.env);
  await migrateDatabase(server.context.configuration.databaseUrl, MIGRATIONS_DIRECTORY);
  const { METRICS_PORT } = processSettings.parse(process.env);
  if (METRICS_PORT) await startMetricsServer(server.context, METRICS_PORT);
  if (role !== 'api') await server.startWorker();
  if (role !== 'worker') await server.startApi();
  server.context.logger.info({ role }, 'Process started');
  return server.stop;
});
