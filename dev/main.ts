import { parseArgs } from 'node:util';
import { runProcess } from '@domain-manager/server/infrastructure/run-process';
import { DEMO_CREDENTIALS, seedDemoAccount } from './demo/seed-demo-account';
import { startDevServer } from './start-dev-server';
import { EXPO_URL, startExpo } from './start-expo';

const { values: flags } = parseArgs({ options: { app: { type: 'boolean' } } });

await runProcess(async () => {
  const server = await startDevServer(flags.app ? { APP_URL: EXPO_URL } : {});
  const { publicUrl } = server.context.configuration;
  if (flags.app) await seedDemoAccount(server.context, server.fakes);
  console.log(`
  API         ${publicUrl}
  Stand-ins   ${publicUrl}/dev
  Mail inbox  ${server.inboxUrl}`);
  if (!flags.app) return server.stop;

  console.log(`  App         ${EXPO_URL}
  Demo user   ${DEMO_CREDENTIALS.email}, password ${DEMO_CREDENTIALS.password}
`);
  const stopExpo = startExpo(publicUrl);
  return () => {
    stopExpo();
    return server.stop();
  };
});
