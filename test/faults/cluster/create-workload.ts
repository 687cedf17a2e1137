import { createRandom } from '../create-random';
import {
  editDomain,
  registerNames,
  renewNames,
  runBulkJob,
  transferNameOut,
  transferNamesIn,
} from './domain-operations';
import { disputePayment, leaseName, sellName } from './market-operations';
import { RefusalError } from './send-request';

/** Each operation with its share of the workload, in percent. */
const OPERATIONS = [
  [registerNames, 20],
  [renewNames, 15],
  [editDomain, 20],
  [runBulkJob, 15],
  [sellName, 10],
  [transferNamesIn, 5],
  [transferNameOut, 5],
  [leaseName, 5],
  [disputePayment, 5],
].flatMap(([operation, percentage]) => Array(percentage).fill(operation));

/** An operation is one complete action of a user, a bank or another registrar. */
export function createWorkload(cluster) {
  const acknowledged = { orderIds: [], jobIds: [] };
  const disputes = { paymentRefs: new Set(), openRefs: [] };
  return {
    acknowledged,
    /** Returns the operation's name, followed by the error code if it was refused. */
    async runOperation(id, account, otherAccount, requestedOperation = undefined) {
      const random = createRandom(`operation ${id}`);
      const operation = requestedOperation ?? random.pickItem(OPERATIONS);
      try {
        await operation({ cluster, acknowledged, disputes, id, account, otherAccount, random });
        return operation.name;
      } catch (error) {
        if (!(error instanceof RefusalError)) throw error;
        return `${operation.name} refused: ${error.message}`;
      }
    },
  };
}
