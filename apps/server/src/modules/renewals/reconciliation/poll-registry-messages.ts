import type { Context } from '../../../infrastructure/context';
import { BACKGROUND_CALL } from '../../../interfaces/registry';
import { syncTransfersInTask } from '../../transfers/tasks';
import { reconcileNamesTask } from '../tasks';

/** A message only says which name to read again, so duplicated or reordered ones do no harm. */
export async function pollRegistryMessages({ registry, database, logger }: Context): Promise<void> {
  for (;;) {
    const result = await registry.pollMessages(BACKGROUND_CALL);
    if (!result.ok) return logger.warn({ code: result.error.code }, 'pollMessages failed');
    if (result.messages.length === 0) return;

    const incomingNames = new Set<string>();
    const heldNames = new Set<string>();
    for (const message of result.messages) {
      if (message.kind === 'notice')
        logger.warn({ text: message.text }, 'Notice from the registry');
      else if (message.kind === 'transfer' && message.transfer.direction === 'in')
        incomingNames.add(message.name);
      else heldNames.add(message.name);
    }
    await database.runAsSystem(async (transaction) => {
      if (incomingNames.size > 0)
        await syncTransfersInTask.enqueue(transaction, { names: [...incomingNames] });
      if (heldNames.size > 0)
        await reconcileNamesTask.enqueue(transaction, { names: [...heldNames] });
    });
    const acknowledgements = await Promise.all(
      result.messages.map(({ id }) => registry.acknowledgeMessage(id, BACKGROUND_CALL)),
    );
    if (acknowledgements.some(({ ok }) => !ok)) return;
  }
}
