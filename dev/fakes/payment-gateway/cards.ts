import { randomUUID } from 'node:crypto';
import type { ProfileSetup, SavedCard } from '@domain-manager/server/interfaces/payment-gateway';
import { CARD_FIXTURES, type CardBehavior } from '../../fixtures/cards';
import { SESSION_LIFETIME_MS, type GatewayState } from './gateway-state';

export interface CardOptions {
  behavior?: CardBehavior;
  expiryMonth?: number;
  expiryYear?: number;
}

export async function createCard(
  { store }: GatewayState,
  { behavior = 'approve', expiryMonth = 12, expiryYear = 2049 }: CardOptions = {},
): Promise<SavedCard> {
  const { brand, number } = CARD_FIXTURES[behavior];
  const customerRef = `customer_${randomUUID()}`;
  const card = { customerRef, brand, last4: number.slice(-4), expiryMonth, expiryYear };
  const { ref } = await store.insert('card', {
    ...card,
    behavior,
    status: 'attached',
    limitMinor: null,
  });
  return { ...card, paymentMethodRef: ref };
}

export async function getProfileSetup(
  { store }: GatewayState,
  setupRef: string,
): Promise<ProfileSetup> {
  const setup = await store.get('setup', setupRef);
  if (setup.card) return { status: 'completed', card: setup.card };
  return { status: store.getAgeMs(setup) < SESSION_LIFETIME_MS ? 'open' : 'expired' };
}

export async function completeProfileSetup(
  state: GatewayState,
  setupRef: string,
  options?: CardOptions,
): Promise<void> {
  if ((await getProfileSetup(state, setupRef)).status !== 'open') return;
  const card = await createCard(state, options);
  await state.store.update('setup', setupRef, { status: 'open' }, { status: 'completed', card });
  await state.events.send('setup', setupRef);
}
