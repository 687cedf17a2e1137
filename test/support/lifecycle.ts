import { enqueueDueDeliveries } from '@domain-manager/server/modules/notifications/deliver-notifications';
import { addMinutes } from 'date-fns';
import { seedDomains } from '../../dev/seed/seed-domains';

/** Creates an account with one domain per entry of `fieldsByName`. `expiresAt` is an ISO string. */
export async function createOwner(server, fieldsByName) {
  const account = await server.createAccount();
  const fields = Object.values(fieldsByName);
  await seedDomains(server.context, server.fakes, account.userId, {
    names: Object.keys(fieldsByName),
    getFields: (index) => ({
      ...fields[index],
      ...(fields[index].expiresAt && { expiresAt: new Date(fields[index].expiresAt) }),
    }),
  });
  return account;
}

/** Moves the clock past the digests' debounce period and runs only their schedule. */
export async function deliverDigests({ context, fakes, waitForTasks }) {
  await fakes.clock.setTime(addMinutes(context.clock.now(), 1));
  await enqueueDueDeliveries(context);
  await waitForTasks();
}

/** Runs the schedules at `time`, and mails the resulting digests. */
export async function advanceClockTo(server, time) {
  await server.advanceClock({ seconds: (new Date(time) - server.context.clock.now()) / 1000 });
  await deliverDigests(server);
}

/** Returns and forgets the mail that the account has received. */
export function takeMail({ sentMail }, { email }) {
  const messages = sentMail.filter(({ to }) => to === email);
  for (const message of messages) sentMail.splice(sentMail.indexOf(message), 1);
  return messages;
}

export function takeSubjects(server, account) {
  return takeMail(server, account)
    .map(({ subject }) => subject)
    .sort();
}

export async function readDomain(account, name) {
  return (await account.get(`/v1/domains/${name}`)).body;
}

export function listRegistryCalls(server, method, name) {
  return server.fakes.registry.calls.filter((call) => call.method === method && call.name === name);
}

/** Returns a function that gives the amounts that the gateway has moved since its previous call. */
export async function watchPayments({ fakes }) {
  let previousRecord = await fakes.paymentGateway.getRecord();
  return async () => {
    const record = await fakes.paymentGateway.getRecord();
    const getNewAmounts = (key) =>
      record[key].slice(previousRecord[key].length).map(({ amountMinor }) => amountMinor);
    const amounts = { charges: getNewAmounts('charges'), refunds: getNewAmounts('refunds') };
    previousRecord = record;
    return amounts;
  };
}
