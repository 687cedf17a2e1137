import { sql } from 'kysely';
import type { Context } from '../../infrastructure/context';
import type { GatewayMovement } from '../../interfaces/payment-gateway';

/** Lists the gateway's charges, refunds and payouts since `since` that have no row in our tables. */
export async function findUnrecordedPayments(
  context: Context,
  since: Date,
): Promise<GatewayMovement[]> {
  const movements = await context.paymentGateway.listMovements(since);
  const keys = movements.map((movement) => movement.idempotencyKey);
  const { rows } = await context.database.runAsSystem((transaction) =>
    sql<{ key: string | null }>`
      SELECT unnest(${keys}::text[]) AS key
      INTERSECT (
        SELECT id::text FROM payments
        UNION ALL SELECT idempotency_key::text FROM refunds
        UNION ALL SELECT id::text FROM payouts)
    `.execute(transaction),
  );
  const recordedKeys = new Set(rows.map((row) => row.key));
  return movements.filter((movement) => !recordedKeys.has(movement.idempotencyKey));
}
