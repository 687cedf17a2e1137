import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { createServer } from '@domain-manager/server/create-server';
import { serverSettings } from '@domain-manager/server/infrastructure/configuration';
import { createFakes } from '../../../dev/create-fakes';
import { createRandom } from '../create-random';

// One API or worker process of the cluster. The parent controls it through the IPC channel.

const WRITE_METHOD_PATTERN =
  /^(register$|renew|set|update|regenerate|transfer|(approve|reject)Transfer$|charge|capture|void|refund|(create|reverse)Payout$|(create|expire)Checkout)/;

const [role, streamName, providerDatabaseUrl] = process.argv.slice(2);
const random = createRandom(streamName);
const sendMessage = promisify(process.send.bind(process));
// The stand-ins' connections are never cut, because real providers do not share our database.
const fakes = await createFakes({
  ...serverSettings.parse(process.env),
  databaseUrl: providerDatabaseUrl,
});
let settings = { replyLossRate: 0, omitsIdempotencyKeys: false };

function addReplyLoss(provider, faultKind) {
  const writeMethods = Object.keys(provider)
    .filter((method) => WRITE_METHOD_PATTERN.test(method))
    .map((method) => [
      method,
      (...parameters) => {
        if (random.getFraction() < settings.replyLossRate) {
          provider.injectFault({ method, kind: 'timeout_after', count: 1 });
          process.send({ faultKind });
        }
        return provider[method](...parameters);
      },
    ]);
  return { ...provider, ...Object.fromEntries(writeMethods) };
}

const paymentGateway = addReplyLoss(fakes.paymentGateway, 'lost gateway reply');
fakes.registry.configure({ latencyMs: 5 });

const server = await createServer({
  environment: process.env,
  errorReporter: {
    captureError: (error) => process.send({ errorMessage: String(error) }),
    flushEvents: async () => undefined,
  },
  providers: {
    ...fakes,
    registry: addReplyLoss(fakes.registry, 'lost registry reply'),
    paymentGateway: {
      ...paymentGateway,
      charge: (request) =>
        paymentGateway.charge(
          settings.omitsIdempotencyKeys ? { ...request, idempotencyKey: randomUUID() } : request,
        ),
    },
    mailer: {
      async sendMail({ text }) {
        const claimToken = text.match(/\/claim\/(\S+)/)?.[1];
        if (claimToken) await sendMessage({ claimToken });
        return 'accepted';
      },
    },
  },
});

process.on('disconnect', () => process.exit());
process.on('message', async (newSettings) => {
  settings = newSettings;
  await fakes.clock.setTime(new Date(Date.now() + newSettings.clockOffsetMs));
});
await (role === 'api' ? server.startApi() : server.startWorker());
process.send({ isReady: true });
