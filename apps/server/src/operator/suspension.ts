import { ConfigurationError } from '../infrastructure/configuration';
import type { Context } from '../infrastructure/context';
import { setAccountSuspended } from '../modules/accounts/suspend-account';
import { updateDomains } from '../modules/domains/update-domains';
import { findHeldDomainIds, findUserId, parseName } from './find-records';

/** `subject` is an account's e-mail address or a domain name. */
export function setSubjectSuspended(
  context: Context,
  subject: string,
  suspended: boolean,
): Promise<void> {
  return context.database.runAsSystem(async (transaction) => {
    if (subject.includes('@')) {
      return setAccountSuspended(
        context,
        transaction,
        await findUserId(transaction, subject),
        suspended,
      );
    }
    const [id] = (await findHeldDomainIds(transaction, [parseName(subject)])).values();
    if (!id) throw new ConfigurationError(`No account holds ${subject}.`);
    return updateDomains(context, transaction, [{ id, suspended }]);
  });
}
