import { program } from 'commander';
import { offerSchema } from '@domain-manager/core/inquiries/inquiry-schemas';
import { formatMoney } from '@domain-manager/core/money/format-money';
import { ConfigurationError } from '../infrastructure/configuration';
import type { Context } from '../infrastructure/context';
import { migrateDatabase } from '../infrastructure/database/migrate-database';
import { reencryptSecrets } from '../infrastructure/reencrypt-secrets';
import { releaseRestoreHold } from '../infrastructure/restore-hold';
import { exitWithError } from '../infrastructure/run-process';
import { refundOrder } from '../modules/orders/refund-order-items';
import { verifyLedger } from '../modules/payments/verify-ledger';
import { correctBuyerEmail } from '../modules/sales/correct-buyer-email';
import { refundSaleByName } from '../modules/sales/refund-sale';
import { refreshPrices } from '../modules/tlds/refresh-prices';
import { createProductionServer, MIGRATIONS_DIRECTORY } from '../create-production-server';
import { assignDomains, findUnassignedNames } from './assign-domains';
import { parseName } from './find-records';
import { reconcileProviders } from './reconcile-providers';
import { listStuckOperations } from './stuck-operations';
import { setSubjectSuspended } from './suspension';

let context: Context;

function throwIfFailed(failures: string[]): void {
  if (failures.length > 0) throw new ConfigurationError(failures.join('\n'));
}

program.name('npm run operator --').hook('preAction', async () => {
  ({ context } = await createProductionServer({ ...process.env, LOG_LEVEL: 'warn' }));
});

program
  .command('migrate')
  .description('apply pending database migrations')
  .action(async () => {
    await migrateDatabase(context.configuration.databaseUrl, MIGRATIONS_DIRECTORY);
    console.log('The database is up to date.');
  });

program
  .command('check-credentials')
  .description('sign in to each registry provider and the payment gateway')
  .action(async () => {
    const { error } = await context.registry.verifyCredentials();
    const failures = error ? [`Registry: ${error.message}`] : [];
    await context.paymentGateway
      .checkCredentials()
      .catch(({ message }: Error) => failures.push(`Payment gateway: ${message}`));
    throwIfFailed(failures);
    console.log('Every provider accepts its credentials.');
  });

program
  .command('refresh-prices')
  .description("store the providers' prices, with the markup")
  .action(async () => {
    const refreshes = await refreshPrices(context);
    for (const { provider, updatedCount } of refreshes)
      console.log(`Extensions priced by ${provider}: ${updatedCount}`);
    throwIfFailed(
      refreshes.flatMap(({ provider, error }) => (error ? `${provider}: ${error.message}` : [])),
    );
  });

program
  .command('list-stuck')
  .description('list failed or long-waiting tasks, failed refunds and overdue custody renewals')
  .action(async () => {
    const operations = await listStuckOperations(context);
    for (const { id, description } of operations) console.log(`${id}\t${description}`);
    console.log(`Stuck operations: ${operations.length}`);
  });

program
  .command('retry-stuck [ids...]')
  .description('retry these stuck operations, or all of them')
  .action(async (ids: string[]) => {
    const operations = (await listStuckOperations(context)).filter(
      ({ id }) => ids.length === 0 || ids.includes(id),
    );
    for (const operation of operations) await operation.retry();
    console.log(`Operations queued again: ${operations.length}`);
  });

program
  .command('refund-order')
  .description('refund an order, or only these names of it')
  .argument('<order-number>', 'the number on the receipt', Number)
  .argument('[names...]')
  .requiredOption('--reason <text>', 'shown to the customer')
  .action(async (orderNumber: number, inputs: string[], { reason }: { reason: string }) => {
    if (!Number.isSafeInteger(orderNumber))
      throw new ConfigurationError('order-number must be an integer.');
    const names = inputs.length > 0 ? inputs.map(parseName) : undefined;
    const { amountMinor, currency } = await refundOrder(context, { orderNumber, names, reason });
    console.log(`Refund queued: ${formatMoney(amountMinor, currency)}`);
  });

program
  .command('refund-sale <name>')
  .description('refund the buyer and return the name to the seller')
  .action(async (name: string) => {
    const { amountMinor, currency } = await refundSaleByName(context, parseName(name));
    console.log(`Refund queued: ${formatMoney(amountMinor, currency)}`);
  });

program
  .command('correct-buyer-email <name> <email>')
  .description("send an unclaimed purchase's links to another address, and revoke the old ones")
  .requiredOption('--payment <id>', "the gateway's id of the payment, once the payer has proven it")
  .action(async (name: string, email: string, { payment }: { payment: string }) => {
    const { data: buyerEmail } = offerSchema.shape.email.safeParse(email);
    if (!buyerEmail) throw new ConfigurationError(`${email} is not an e-mail address.`);
    await correctBuyerEmail(context, { name: parseName(name), paymentRef: payment, buyerEmail });
    console.log(`The buyer's links now go to ${buyerEmail}.`);
  });

program
  .command('suspend <name-or-email>')
  .description('stop serving a name, or lock an account out')
  .action(async (subject: string) => {
    await setSubjectSuspended(context, subject, true);
    console.log(`Suspended ${subject}.`);
  });

program
  .command('reinstate <name-or-email>')
  .description('end a suspension')
  .action(async (subject: string) => {
    await setSubjectSuspended(context, subject, false);
    console.log(`Reinstated ${subject}.`);
  });

program
  .command('list-unassigned')
  .description("list the providers' names that no account holds")
  .action(async () => {
    const names = await findUnassignedNames(context);
    if (!names) throw new ConfigurationError("EPP cannot list names. Use the registry's report.");
    console.log(names.join('\n'));
  });

program
  .command('assign <email> <names...>')
  .description("put names from the provider's account into a user's account")
  .action(async (email: string, names: string[]) => {
    throwIfFailed(await assignDomains(context, email, names));
    console.log(`Assigned every name to ${email}.`);
  });

program
  .command('rotate-key')
  .description('encrypt every stored secret under the first of ENCRYPTION_KEYS')
  .action(async () => {
    console.log(`Secrets encrypted again: ${await reencryptSecrets(context)}`);
  });

program
  .command('verify-ledger')
  .description('check the ledger against payments, refunds, payouts and disputes')
  .action(async () => {
    const discrepancies = await context.database.runAsSystem(verifyLedger);
    throwIfFailed(discrepancies.map((discrepancy) => JSON.stringify(discrepancy)));
    console.log('The ledger balances.');
  });

program
  .command('reconcile')
  .description('compare with the gateway and the registries, and resume work after a restore')
  .option('--accept-differences', 'resume although differences remain')
  .action(async ({ acceptDifferences }: { acceptDifferences?: boolean }) => {
    const differences = await reconcileProviders(context);
    for (const difference of differences) console.log(difference);
    if (differences.length > 0 && !acceptDifferences) {
      throw new ConfigurationError(
        'Settle these differences, then run reconcile --accept-differences.',
      );
    }
    await releaseRestoreHold(context);
    console.log('Reconciled. Writes and tasks can run.');
  });

await program.parseAsync().catch(exitWithError);
// Provider connections would keep the process alive.
process.stdout.write('', () => process.exit());
