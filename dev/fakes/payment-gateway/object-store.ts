import { randomUUID } from 'node:crypto';
import type { Money } from '@domain-manager/core/money/currency';
import {
  GatewayRejectionError,
  type CheckoutRequest,
  type GatewayDispute,
  type GatewayEvent,
  type GatewayPayment,
  type GatewayRefund,
  type SavedCard,
  type SaveProfileRequest,
} from '@domain-manager/server/interfaces/payment-gateway';
import type { CardBehavior } from '../../fixtures/cards';
import type { FakeEnvironment } from '../fake-environment';

interface Session {
  status: 'open' | 'completed' | 'expired';
  card?: SavedCard;
}

interface ObjectData {
  card: Omit<SavedCard, 'paymentMethodRef'> & {
    status: 'attached' | 'detached';
    behavior: CardBehavior;
    /** A larger charge is declined with `insufficient_funds`. */
    limitMinor: number | null;
  };
  setup: Session & SaveProfileRequest;
  checkout: Session & CheckoutRequest & { paymentRef?: string };
  payment: Omit<GatewayPayment, 'paymentRef' | 'actionUrl'> & {
    behavior: CardBehavior | 'bank_transfer';
    returnUrl: string | null;
  };
  refund: Pick<GatewayRefund, 'status'> & Money & { paymentRef: string };
  dispute: Omit<GatewayDispute, 'disputeRef'>;
  payout_account: { status: 'onboarding' | 'enabled'; returnUrl?: string };
  payout: Money & { accountRef: string; sourcePaymentRef: string };
  reversal: Money & { payoutRef: string };
  event: Omit<GatewayEvent, 'eventRef'>;
}

type ObjectType = keyof ObjectData;
export type StoredObject<Type extends ObjectType> = ObjectData[Type] & {
  ref: string;
  idempotencyKey: string | null;
  createdAt: Date;
};

/** The stand-in's objects, as JSON documents in PostgreSQL. */
export class ObjectStore {
  private constructor(private readonly environment: FakeEnvironment) {}

  static async create(environment: FakeEnvironment): Promise<ObjectStore> {
    await environment.pool.query(`
      SELECT pg_advisory_xact_lock(hashtext('fakes.gateway_objects'));
      CREATE TABLE IF NOT EXISTS fakes.gateway_objects (
        ref text PRIMARY KEY,
        sequence_number bigint GENERATED ALWAYS AS IDENTITY,
        type text NOT NULL,
        idempotency_key text,
        data jsonb NOT NULL,
        created_at timestamptz NOT NULL,
        UNIQUE (type, idempotency_key)
      )`);
    return new ObjectStore(environment);
  }

  /** Returns the existing object if `idempotencyKey` was used before. */
  async insert<Type extends ObjectType>(
    type: Type,
    data: ObjectData[Type],
    idempotencyKey?: string,
  ): Promise<StoredObject<Type>> {
    const [object] = await this.query<Type>(
      `INSERT INTO fakes.gateway_objects (ref, type, idempotency_key, data, created_at)
       VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT (type, idempotency_key) DO UPDATE SET type = excluded.type RETURNING *`,
      [`${type}_${randomUUID()}`, type, idempotencyKey, data, this.environment.clock.now()],
    );
    if (!object) throw new Error(`Insert of a ${type} returned no row`);
    return object;
  }

  async get<Type extends ObjectType>(type: Type, ref: string): Promise<StoredObject<Type>> {
    const [object] = await this.query<Type>(
      'SELECT * FROM fakes.gateway_objects WHERE type = $1 AND ref = $2',
      [type, ref],
    );
    if (!object) throw new GatewayRejectionError(`No ${type} has ref ${ref}`);
    return object;
  }

  async findByKey<Type extends ObjectType>(
    type: Type,
    idempotencyKey: string,
  ): Promise<StoredObject<Type> | null> {
    const [object] = await this.query<Type>(
      'SELECT * FROM fakes.gateway_objects WHERE type = $1 AND idempotency_key = $2',
      [type, idempotencyKey],
    );
    return object ?? null;
  }

  list<Type extends ObjectType>(
    type: Type,
    filter: Partial<ObjectData[Type]> = {},
    since = new Date(0),
  ): Promise<StoredObject<Type>[]> {
    return this.query<Type>(
      `SELECT * FROM fakes.gateway_objects
       WHERE type = $1 AND data @> $2 AND created_at >= $3 ORDER BY sequence_number`,
      [type, filter, since],
    );
  }

  /** Applies `patch` atomically if the object matches `condition`, and returns whether it did. */
  async update<Type extends ObjectType>(
    type: Type,
    ref: string,
    condition: Partial<ObjectData[Type]>,
    patch: Partial<ObjectData[Type]>,
  ): Promise<boolean> {
    const objects = await this.query<Type>(
      `UPDATE fakes.gateway_objects SET data = data || $4
       WHERE type = $1 AND ref = $2 AND data @> $3 RETURNING *`,
      [type, ref, condition, patch],
    );
    return objects.length > 0;
  }

  getAgeMs(object: { createdAt: Date }): number {
    return this.environment.clock.now().getTime() - object.createdAt.getTime();
  }

  private async query<Type extends ObjectType>(
    text: string,
    values: unknown[],
  ): Promise<StoredObject<Type>[]> {
    const { rows } = await this.environment.pool.query<{
      ref: string;
      idempotency_key: string | null;
      data: ObjectData[Type];
      created_at: Date;
    }>(text, values);
    return rows.map((row) => ({
      ...row.data,
      ref: row.ref,
      idempotencyKey: row.idempotency_key,
      createdAt: new Date(row.created_at),
    }));
  }
}
