import { accountDeletionHooks } from '../accounts/delete-account';

export const ordersDeletionHook = accountDeletionHooks.provide({
  async findBlocker(transaction, userId) {
    const order = await transaction
      .selectFrom('orders')
      .select('number')
      .where('userId', '=', userId)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    return order && `Order ${order.number} is still in progress.`;
  },
});
